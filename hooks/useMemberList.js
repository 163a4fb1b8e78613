import { compact } from "es-toolkit";
import { useMirrorListItemsQuery, useShuffleListMutation } from "../store/listsApi";
import { useAccount } from "./useAccount";
import { useListFilter } from "./useListFilter";
import { useListItems } from "./useListItems";
import { useProfiles } from "./useProfiles";

/**
 * Returns the filtered rows of a list of which the user is a member. authorsById is null when only
 * the user has added to it. listState holds VirtualList's loading, error and paging props.
 */
export function useMemberList(list) {
  const { userId } = useAccount();
  const listFilter = useListFilter();
  // The user's own lists are always replicated; another user's is while it is open.
  const mirror = useMirrorListItemsQuery(list.id, { skip: list.ownerId === userId });
  const { items, isLoading, loadMore } = useListItems(list.id, listFilter.filter);
  const [shuffleList] = useShuffleListMutation();

  const authorIds = compact(items.map((item) => item.addedBy));
  const isShared = list.visibility === "collaborative" || authorIds.some((id) => id !== userId);
  const { profilesById } = useProfiles(authorIds);
  const mirrorError =
    items.length === 0 && list.itemCount > 0 && !listFilter.isFiltered ? mirror.error : undefined;

  return {
    items,
    authorsById: isShared ? profilesById : null,
    listFilter,
    listState: {
      isLoading: isLoading || listFilter.isLoading || mirror.isLoading,
      error: listFilter.error ?? mirrorError,
      onRetry: listFilter.error ? listFilter.retry : mirror.refetch,
      onEndReached: loadMore,
    },
    getShuffledTitles: () => shuffleList({ listId: list.id, ...listFilter.filter }).unwrap(),
  };
}
