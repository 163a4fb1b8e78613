import { subscribeToPages } from "../services/pages";
import { createLiveQuery } from "./liveQuery";

const pagersById = new Map();

/**
 * Returns an endpoint definition that listens to `createQuery(context, arg)` page by page. Its data
 * is `{ rows, hasMore, isLoadingMore, pagerId }`.
 */
export function createPagedQuery({ createQuery, getCacheKey }) {
  return createLiveQuery({
    getCacheKey,
    subscribe(context, arg, onData, onError) {
      const pagerId = context.createId();
      const pager = subscribeToPages(
        createQuery(context, arg),
        (data) => onData({ ...data, pagerId }),
        onError,
      );
      pagersById.set(pagerId, pager);
      return () => {
        pager.stop();
        pagersById.delete(pagerId);
      };
    },
  });
}

/** Does nothing for data served from SQLite, whose pager has stopped. */
export function loadNextPage(pagerId) {
  pagersById.get(pagerId)?.loadMore();
}
