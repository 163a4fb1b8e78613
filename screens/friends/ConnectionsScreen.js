import { difference } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "../../components/common/EmptyState";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { SegmentedControl } from "../../components/common/SegmentedControl";
import { SkeletonRows } from "../../components/common/Skeleton";
import { VirtualList } from "../../components/common/VirtualList";
import { FollowButton } from "../../components/friends/FollowButton";
import { UserRowById } from "../../components/friends/UserRow";
import { useAccount } from "../../hooks/useAccount";
import { useBlockedIds } from "../../hooks/useBlockedIds";
import { usePages } from "../../hooks/usePages";
import { useProfile } from "../../hooks/useProfiles";
import { useGetConnectionsQuery } from "../../store/followsApi";
import { spacing } from "../../theme";

/** The field of a follow that holds the listed user. */
const LISTED_FIELDS = { followers: "followerId", following: "followeeId" };

export function ConnectionsScreen({ navigation, route }) {
  const { t } = useTranslation("friends");
  const { userId, kind } = route.params;
  const isOwn = useAccount().userId === userId;
  const { profile } = useProfile(userId);
  const blockedIds = useBlockedIds();
  const { rows: follows, listProps } = usePages(useGetConnectionsQuery({ userId, kind }));
  const listedIds = follows.map((follow) => follow[LISTED_FIELDS[kind]]);

  return (
    <Screen
      hasGutter={false}
      header={
        <Header
          hasBackButton
          title={profile?.displayName}
          subtitle={profile && t("handle", { username: profile.username })}
        />
      }
    >
      <SegmentedControl
        options={Object.keys(LISTED_FIELDS).map((value) => ({
          value,
          label: t(`connections.${value}.title`),
        }))}
        value={kind}
        onChange={(newKind) => navigation.setParams({ kind: newKind })}
        style={styles.tabs}
      />
      <VirtualList
        key={kind}
        {...listProps}
        data={difference(listedIds, blockedIds)}
        gap={spacing.sm}
        keyExtractor={(listedId) => listedId}
        renderItem={({ item: listedId }) => <UserRowById userId={listedId} Action={FollowButton} />}
        skeleton={<SkeletonRows variant="user" />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t(`connections.${kind}.emptyTitle`)}
            message={t(`connections.${kind}.${isOwn ? "ownEmptyMessage" : "emptyMessage"}`)}
            actionLabel={isOwn && t("find.title")}
            onAction={() => navigation.navigate("FindFriends")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
