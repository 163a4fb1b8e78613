import { callFunction } from "../services/callFunction";
import { readListItems, readListTitleIds } from "../services/library/lists";
import { mirrorListItems } from "../services/library/mirrors";
import { createPublicListQuery, fetchPublicListRows, subscribeToList } from "../services/lists";
import { api } from "./api";
import { createLibraryQuery, createLiveQuery } from "./liveQuery";
import { createPagedQuery } from "./pagedQuery";

const SHUFFLED_TITLE_COUNT = 50;

const listsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPublicList: build.query(
      createLiveQuery({
        subscribe: ({ firebase }, listId, onData, onError) =>
          subscribeToList(firebase, listId, onData, onError),
      }),
    ),
    getPublicListRows: build.query(
      createPagedQuery({
        createQuery: ({ firebase }, list) => createPublicListQuery(firebase, list),
      }),
    ),
    getAllPublicListRows: build.query({
      query: (options) => (context) => fetchPublicListRows(context.firebase, options),
    }),
    getListTitleIds: build.query(
      createLibraryQuery({
        collectionIds: ["items", "watchEntries"],
        read: ({ database, userId }, listId) => readListTitleIds(database, { userId, listId }),
      }),
    ),
    // Holds true once the items are in SQLite, from which screens read them.
    mirrorListItems: build.query(
      createLiveQuery({
        subscribe: (services, listId, onData, onError) =>
          mirrorListItems(services, listId, { onStored: () => onData(true), onError }),
      }),
    ),
    // The server reads the country and services from the account; the argument is the cache key.
    getStreamableTitleIds: build.query({
      query:
        () =>
        ({ firebase }) =>
          callFunction(firebase, "getStreamableTitleIds"),
    }),
    shuffleList: build.mutation({
      query:
        (options) =>
        async ({ database, userId }) => {
          const rows = await readListItems(database, {
            ...options,
            userId,
            sort: "random",
            limit: SHUFFLED_TITLE_COUNT,
          });
          return rows.map((row) => row.title);
        },
      extraOptions: { worksOffline: true },
    }),
  }),
});

export const {
  useGetAllPublicListRowsQuery,
  useGetListTitleIdsQuery,
  useGetPublicListRowsQuery,
  useGetPublicListQuery,
  useGetStreamableTitleIdsQuery,
  useLazyGetAllPublicListRowsQuery,
  useMirrorListItemsQuery,
  useShuffleListMutation,
} = listsApi;
