import { loadNextPage } from "../store/pagedQuery";
import { useIsOnline } from "./useIsOnline";

const NO_ROWS = [];

/** Takes the result of a paged query's hook. `listProps` holds the state props of a VirtualList. */
export function usePages({ currentData, error, refetch }) {
  const isOnline = useIsOnline();
  const { rows = NO_ROWS, hasMore = false, isLoadingMore = false, pagerId } = currentData ?? {};
  const loadMore = () => loadNextPage(pagerId);

  return {
    rows,
    hasMore,
    loadMore,
    listProps: {
      isLoading: !currentData && !error,
      isLoadingMore: isLoadingMore && isOnline,
      error,
      onRetry: refetch,
      onEndReached: loadMore,
    },
  };
}
