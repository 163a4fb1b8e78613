import { subscribeToAvailability, subscribeToTitle } from "../services/catalog";
import { readTitleSummary } from "../services/library/titleSummary";
import { api } from "./api";
import { createLibraryQuery, createLiveQuery } from "./liveQuery";

export const catalogApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTitle: build.query(
      createLiveQuery({
        subscribe: ({ firebase }, titleId, onData, onError) =>
          subscribeToTitle(firebase, titleId, onData, onError),
        getCacheKey: (titleId) => `title/${titleId}`,
      }),
    ),
    getLibraryTitle: build.query(
      createLibraryQuery({
        // Read once, so that an open screen keeps its title after the user removes it from the library.
        collectionIds: [],
        read: ({ database }, titleId) => readTitleSummary(database, titleId),
      }),
    ),
    getAvailability: build.query(
      createLiveQuery({
        subscribe: ({ firebase }, options, onData, onError) =>
          subscribeToAvailability(firebase, options, onData, onError),
        getCacheKey: ({ titleIds, country }) => `availability/${country}/${titleIds.join()}`,
      }),
    ),
  }),
});

export const { useGetAvailabilityQuery, useGetLibraryTitleQuery, useGetTitleQuery } = catalogApi;
