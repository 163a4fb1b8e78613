import { skipToken } from "@reduxjs/toolkit/query";
import { union, unionBy } from "es-toolkit";
import { useGetConnectionsQuery } from "../store/followsApi";
import { useSearchConnectedProfilesQuery } from "../store/profilesApi";
import { USER_SEARCH_DELAY_MS, getUsernamePrefix, matchesUser } from "../utils/userSearch";
import { useAccount } from "./useAccount";
import { useDebouncedValue } from "./useDebouncedValue";
import { usePages } from "./usePages";
import { useProfiles } from "./useProfiles";

/**
 * Pages through the user's followees and followers. searchText filters the loaded ones, and finds
 * the others by username.
 */
export function useInvitableUsers(searchText) {
  const { userId } = useAccount();
  const following = usePages(useGetConnectionsQuery({ userId, kind: "following" }));
  const followers = usePages(useGetConnectionsQuery({ userId, kind: "followers" }));
  const loadedIds = union(
    following.rows.map((follow) => follow.followeeId),
    followers.rows.map((follow) => follow.followerId),
  );
  const profiles = useProfiles(loadedIds);
  const loadedUsers = loadedIds.map((id) => profiles.profilesById[id]).filter(Boolean);
  const hasMore = following.hasMore || followers.hasMore;

  const prefix = getUsernamePrefix(searchText);
  const debouncedPrefix = useDebouncedValue(prefix, USER_SEARCH_DELAY_MS);
  const search = useSearchConnectedProfilesQuery(
    hasMore && debouncedPrefix ? debouncedPrefix : skipToken,
  );
  const isSearching = hasMore && (prefix !== debouncedPrefix || search.isFetching);
  const sources = [following.listProps, followers.listProps, profiles];

  return {
    users: unionBy(loadedUsers, search.currentData ?? [], (user) => user.id).filter((user) =>
      matchesUser(user, prefix),
    ),
    loadedCount: loadedIds.length,
    hasMore,
    isLoading: isSearching || sources.some((source) => source.isLoading),
    error: sources.find((source) => source.error)?.error,
    loadMore() {
      following.loadMore();
      followers.loadMore();
    },
    refetch() {
      following.listProps.onRetry();
      followers.listProps.onRetry();
      profiles.refetch();
    },
  };
}
