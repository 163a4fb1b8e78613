import { callFunction } from "../services/callFunction";
import { api } from "./api";

export const similarTitlesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSimilarTitles: build.query({
      query:
        (titleId) =>
        ({ firebase }) =>
          callFunction(firebase, "getSimilarTitles", { titleId }),
    }),
  }),
});

export const { useGetSimilarTitlesQuery } = similarTitlesApi;
