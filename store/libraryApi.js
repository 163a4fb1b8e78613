import { readListItems, readLists } from "../services/library/lists";
import { readTitleStatus } from "../services/library/titleStatus";
import { api } from "./api";
import { createLibraryQuery } from "./liveQuery";

export const libraryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTitleStatus: build.query(
      createLibraryQuery({
        collectionIds: ["items", "watchEntries", "reviews"],
        read: ({ database, userId }, titleId) => readTitleStatus(database, { userId, titleId }),
      }),
    ),
    getLists: build.query(
      createLibraryQuery({
        collectionIds: ["lists", "items", "watchEntries"],
        read: ({ database, userId }) => readLists(database, userId),
      }),
    ),
    getListItems: build.query(
      createLibraryQuery({
        collectionIds: ["lists", "items", "watchEntries"],
        read: ({ database, userId }, options) => readListItems(database, { ...options, userId }),
      }),
    ),
  }),
});

export const { useGetListItemsQuery, useGetListsQuery, useGetTitleStatusQuery } = libraryApi;
