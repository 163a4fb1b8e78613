import { useState } from "react";
import { useGetListItemsQuery } from "../store/libraryApi";

export const DEFAULT_PAGE_SIZE = 60;
const NO_ITEMS = [];

function selectItems({ data, isLoading }) {
  return { items: data ?? NO_ITEMS, isLoading };
}

/** Pages through one of the user's lists. filter holds the search, titleIds and sort of readListItems. */
export function useListItems(listId, { pageSize = DEFAULT_PAGE_SIZE, ...filter } = {}) {
  const [limit, setLimit] = useState(pageSize);
  const { items, isLoading } = useGetListItemsQuery(
    { listId, ...filter, limit },
    { selectFromResult: selectItems },
  );
  const hasMore = items.length === limit;

  function loadMore() {
    if (hasMore) {
      setLimit(limit + pageSize);
    }
  }

  return { items, isLoading, hasMore, loadMore };
}
