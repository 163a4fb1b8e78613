import { useState } from "react";
import { useGetListItemsQuery } from "../store/libraryApi";

const DEFAULT_PAGE_SIZE = 60;
const NO_ITEMS = [];

function selectItems({ data, isLoading }) {
  return { items: data ?? NO_ITEMS, isLoading };
}

/** Pages through one of the user's lists. Each row has `titleId` and `title`. */
export function useListItems(
  listId,
  { search = "", sort = "position", pageSize = DEFAULT_PAGE_SIZE } = {},
) {
  const [limit, setLimit] = useState(pageSize);
  const { items, isLoading } = useGetListItemsQuery(
    { listId, search, sort, limit },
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
