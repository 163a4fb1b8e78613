import { searchTitles } from "../services/catalog";
import { readSavedSuggestions, searchLibraryTitles } from "../services/library/titleSearch";
import {
  addRecentSearch,
  clearRecentSearches,
  readRecentSearches,
} from "../services/recentSearches";
import { api } from "./api";
import { createLibraryQuery } from "./liveQuery";

export const searchApi = api.enhanceEndpoints({ addTagTypes: ["RecentSearches"] }).injectEndpoints({
  endpoints: (build) => ({
    searchTitles: build.query({
      query:
        (input) =>
        ({ firebase }) =>
          searchTitles(firebase, input),
    }),
    searchLibraryTitles: build.query(
      createLibraryQuery({
        collectionIds: ["items", "watchEntries", "reviews"],
        read: ({ database }, query) => searchLibraryTitles(database, query),
      }),
    ),
    getSavedSuggestions: build.query({
      query:
        () =>
        ({ database, userId }) =>
          readSavedSuggestions(database, userId),
      extraOptions: { worksOffline: true },
      // Read once per visit, so that adding a title does not move the posters under the finger.
      keepUnusedDataFor: 0,
    }),
    getRecentSearches: build.query({
      query:
        () =>
        ({ database }) =>
          readRecentSearches(database),
      extraOptions: { worksOffline: true },
      providesTags: ["RecentSearches"],
    }),
    addRecentSearch: build.mutation({
      query:
        (query) =>
        ({ database }) =>
          addRecentSearch(database, query),
      extraOptions: { worksOffline: true },
      invalidatesTags: ["RecentSearches"],
    }),
    clearRecentSearches: build.mutation({
      query:
        () =>
        ({ database }) =>
          clearRecentSearches(database),
      extraOptions: { worksOffline: true },
      invalidatesTags: ["RecentSearches"],
    }),
  }),
});

export const {
  useAddRecentSearchMutation,
  useClearRecentSearchesMutation,
  useGetRecentSearchesQuery,
  useGetSavedSuggestionsQuery,
  useSearchLibraryTitlesQuery,
  useSearchTitlesQuery,
} = searchApi;
