import { shuffle, uniqBy } from "es-toolkit";
import {
  useGetAllPublicListRowsQuery,
  useGetPublicListRowsQuery,
  useLazyGetAllPublicListRowsQuery,
} from "../store/listsApi";
import { applyListFilter } from "../utils/listFilter";
import { useListFilter } from "./useListFilter";
import { usePages } from "./usePages";

/** Bounds the documents that one search, sort or random pick reads. */
export const MAX_FILTERED_ROW_COUNT = 1000;

/** The rows of a Watched list are watch entries, so they can repeat a title. */
function getTitles(rows = []) {
  return uniqBy(rows, (row) => row.titleId).map((row) => row.title);
}

/**
 * Returns the filtered titles of another user's public list. Browsing reads it page by page.
 * Firestore cannot search text, so a filter or a sort fetches the rows at once and runs here.
 */
export function usePublicList({ id: listId, kind, ownerId }) {
  const listFilter = useListFilter();
  const { filter } = listFilter;
  const pages = usePages(useGetPublicListRowsQuery({ listId, kind, ownerId }));
  const allRowsArg = { listId, kind, ownerId, maxCount: MAX_FILTERED_ROW_COUNT };
  const needsAllRows = pages.hasMore && (listFilter.isFiltered || filter.sort !== "position");
  const allRows = useGetAllPublicListRowsQuery(allRowsArg, { skip: !needsAllRows });
  const [fetchAllRows] = useLazyGetAllPublicListRowsQuery();

  function getListState() {
    if (listFilter.isLoading || listFilter.error) {
      return {
        isLoading: listFilter.isLoading,
        error: listFilter.error,
        onRetry: listFilter.retry,
      };
    }
    return needsAllRows
      ? { isLoading: allRows.isFetching, error: allRows.error, onRetry: allRows.refetch }
      : pages.listProps;
  }

  async function getShuffledTitles() {
    const prefersCache = true;
    const rows = pages.hasMore ? await fetchAllRows(allRowsArg, prefersCache).unwrap() : pages.rows;
    return shuffle(applyListFilter(getTitles(rows), filter));
  }

  return {
    titles: applyListFilter(getTitles(needsAllRows ? allRows.currentData : pages.rows), filter),
    coverTitles: getTitles(pages.rows),
    isTruncated: allRows.currentData?.length === MAX_FILTERED_ROW_COUNT,
    listFilter,
    listState: getListState(),
    getShuffledTitles,
  };
}
