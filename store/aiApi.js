import { subscribeToRecentAiRequests } from "../services/ai";
import { callFunction } from "../services/callFunction";
import { api } from "./api";
import { createLiveQuery } from "./liveQuery";

export const aiApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The server answers a repeated requestId from the stored request, so a refetch is not charged.
    getAiPicks: build.query({
      query:
        ({ prompt, requestId }) =>
        ({ firebase }) =>
          callFunction(firebase, "askAi", { prompt, requestId }),
      transformResponse: (response) => response.picks,
    }),
    getRecentAiRequests: build.query(
      createLiveQuery({
        subscribe: ({ firebase, userId }, _, onData, onError) =>
          subscribeToRecentAiRequests(firebase, userId, onData, onError),
        getCacheKey: () => "aiRequests",
      }),
    ),
  }),
});

export const { useGetAiPicksQuery, useGetRecentAiRequestsQuery } = aiApi;
