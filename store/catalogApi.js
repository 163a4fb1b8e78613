import { subscribeToAvailability, subscribeToTitle } from "../services/catalog";
import { api } from "./api";
import { createLiveQuery } from "./liveQuery";

export const catalogApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTitle: build.query(
      createLiveQuery({
        subscribe: ({ firebase }, titleId, onData, onError) =>
          subscribeToTitle(firebase, titleId, onData, onError),
        getCacheKey: (titleId) => `title/${titleId}`,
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

export const { useGetAvailabilityQuery, useGetTitleQuery } = catalogApi;
