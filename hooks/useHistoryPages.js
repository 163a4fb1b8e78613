import { useState } from "react";

const FIRST_PAGE_SIZE = 50;

/** Pages through the diary or the reviews. `listProps` holds the state props of a VirtualList. */
export function useHistoryPages(useQuery) {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const { data, error, refetch } = useQuery({ limit });

  function loadMore() {
    if (data?.rows.length === limit) {
      // Each read starts at the first row, so doubling keeps the total cost linear in the rows shown.
      setLimit(limit * 2);
    }
  }

  return {
    data,
    listProps: { isLoading: !data && !error, error, onRetry: refetch, onEndReached: loadMore },
  };
}
