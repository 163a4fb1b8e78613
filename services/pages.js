import { uniqBy } from "es-toolkit";
import { endAt, limit, query, startAfter } from "firebase/firestore";
import { getDocument, subscribeToServerSnapshots } from "./firestore";

export const PAGE_SIZE = 20;

/**
 * Listens to an ordered query with one listener per page, and calls onData with
 * `{ rows, hasMore, isLoadingMore }`. Returns `{ loadMore, stop }`.
 *
 * An insertion would push a row out of a limited page and into the gap before the next one. So the
 * first change to a page that has a successor replaces its limit with the successor's cursor.
 */
export function subscribeToPages(orderedQuery, onData, onError) {
  const pages = [];

  function hasMore() {
    return pages.at(-1).rows?.length === PAGE_SIZE;
  }

  function publishRows() {
    const rows = pages.flatMap((page) => page.rows ?? []);
    // A row that moves between pages is in both until each listener has reported.
    const uniqueRows = uniqBy(rows, (row) => row.id);
    onData({ rows: uniqueRows, hasMore: hasMore(), isLoadingMore: pages.at(-1).rows === null });
  }

  function setSnapshot(page, { docs }) {
    page.rows = docs.map(getDocument);
    page.lastDocument = docs.at(-1);
    publishRows();
  }

  function subscribeToRange(page) {
    page.stop();
    page.stop = subscribeToServerSnapshots(
      query(page.startQuery, endAt(page.lastDocument)),
      (snapshot) => setSnapshot(page, snapshot),
      onError,
    );
  }

  function addPage(startQuery) {
    const page = { startQuery, rows: null };
    pages.push(page);
    page.stop = subscribeToServerSnapshots(
      query(startQuery, limit(PAGE_SIZE)),
      (snapshot) => (page === pages.at(-1) ? setSnapshot(page, snapshot) : subscribeToRange(page)),
      onError,
    );
  }

  addPage(orderedQuery);
  return {
    loadMore() {
      if (hasMore()) {
        addPage(query(orderedQuery, startAfter(pages.at(-1).lastDocument)));
        publishRows();
      }
    },
    stop() {
      pages.forEach((page) => page.stop());
    },
  };
}
