import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { usePages } from "../../hooks/usePages";
import { useRefresh } from "../../hooks/useRefresh";
import { useGetProfileHighlightsQuery, useGetProfileListsQuery } from "../../store/profilesApi";
import { refreshFriendProfile } from "../../store/refreshThunks";
import { spacing } from "../../theme";
import { SectionHeader } from "../common/SectionHeader";
import { SectionPlaceholder } from "../common/SectionPlaceholder";
import { SkeletonGrid } from "../common/Skeleton";
import { VirtualList } from "../common/VirtualList";
import { ListCard } from "../lists/ListCard";
import { TasteMatchCard } from "../polls/TasteMatchCard";
import { FriendHighlights } from "./FriendHighlights";
import { FriendSummary } from "./FriendSummary";

/** Favorites and Watched have rails of their own. */
const GRID_LIST_KINDS = ["want", "custom"];

/** Everything that a user has made public, ending in a grid of their lists. */
export function FriendProfile({ user }) {
  const { t } = useTranslation("friends");
  const { userId } = useAccount();
  const { currentData: highlights, error, refetch } = useGetProfileHighlightsQuery(user.id);
  const { rows: lists, listProps } = usePages(useGetProfileListsQuery(user.id));
  const refreshProps = useRefresh(refreshFriendProfile(user.id));

  function refetchProfile() {
    refetch();
    listProps.onRetry();
  }

  return (
    <VirtualList
      {...listProps}
      {...refreshProps}
      data={highlights ? lists.filter((list) => GRID_LIST_KINDS.includes(list.kind)) : []}
      numColumns={2}
      keyExtractor={(list) => list.id}
      renderItem={({ item: list }) => <ListCard list={list} />}
      isLoading={!error && (!highlights || listProps.isLoading)}
      skeleton={<SkeletonGrid count={3} />}
      error={highlights ? listProps.error : error}
      onRetry={refetchProfile}

      emptyState={<SectionPlaceholder icon="albums-outline" message={t("profile.lists.empty")} />}
      header={
        <View style={styles.header}>
          <FriendSummary user={user} coverTitles={highlights?.favorites ?? []} />
          {user.id !== userId && (highlights || !error) && <TasteMatchCard userId={user.id} />}
          {highlights && (
            <>
              <FriendHighlights user={user} highlights={highlights} />
              <SectionHeader
                icon="albums"
                title={t("profile.lists.title")}
                style={styles.listsHeading}
              />
            </>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  listsHeading: { marginTop: spacing.md },
});
