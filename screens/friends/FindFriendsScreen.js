import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "../../components/common/EmptyState";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { SearchField } from "../../components/common/SearchField";
import { SectionHeader } from "../../components/common/SectionHeader";
import { SkeletonRows } from "../../components/common/Skeleton";
import { VirtualList } from "../../components/common/VirtualList";
import { FollowButton } from "../../components/friends/FollowButton";
import { ShareUsernameCard } from "../../components/friends/ShareUsernameCard";
import { UserRow, UserRowById } from "../../components/friends/UserRow";
import { useBlockedIds } from "../../hooks/useBlockedIds";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useGetSuggestedUsersQuery } from "../../store/followsApi";
import { useSearchProfilesQuery } from "../../store/profilesApi";
import { spacing } from "../../theme";
import { USER_SEARCH_DELAY_MS, getUsernamePrefix } from "../../utils/userSearch";

/** Lists the users in a query's result, without the blocked ones. */
function UserList({ result: { data = [], error, isFetching, refetch }, ...listProps }) {
  const blockedIds = useBlockedIds();
  return (
    <VirtualList
      data={error ? [] : data.filter((user) => !blockedIds.includes(user.id))}
      gap={spacing.sm}
      keyExtractor={(user) => user.id}
      isLoading={isFetching}
      skeleton={<SkeletonRows variant="user" count={3} />}
      error={error}
      onRetry={refetch}
      {...listProps}
    />
  );
}

function SearchResults({ prefix }) {
  const { t } = useTranslation("friends");
  const result = useSearchProfilesQuery(prefix);
  return (
    <UserList
      result={result}
      renderItem={({ item: user }) => <UserRow user={user} Action={FollowButton} />}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={t("find.noMatchTitle")}
          message={t("find.noMatchMessage", { prefix })}
        />
      }
    />
  );
}

function SuggestedUsers() {
  const { t } = useTranslation("friends");
  const result = useGetSuggestedUsersQuery();
  return (
    <UserList
      result={result}
      renderItem={({ item: { id, isFollower, mutualCount } }) => (
        <UserRowById
          userId={id}
          note={isFollower ? t("find.followsYou") : t("find.mutual", { count: mutualCount })}
          Action={FollowButton}
        />
      )}
      header={
        <View style={styles.suggestionsHeader}>
          <ShareUsernameCard />
          {result.data?.length > 0 && <SectionHeader title={t("find.suggested")} />}
        </View>
      }
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t("find.startTitle")}
          message={t("find.startMessage")}
        />
      }
    />
  );
}

export function FindFriendsScreen() {
  const { t } = useTranslation("friends");
  const [searchText, setSearchText] = useState("");
  const prefix = useDebouncedValue(getUsernamePrefix(searchText), USER_SEARCH_DELAY_MS);

  return (
    <Screen hasGutter={false} header={<Header hasBackButton title={t("find.title")} />}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("find.placeholder")}
        maxLength={40}
        style={styles.search}
      />
      {prefix ? <SearchResults prefix={prefix} /> : <SuggestedUsers />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  suggestionsHeader: { gap: spacing.xl, marginBottom: spacing.xs },
});
