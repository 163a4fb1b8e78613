import {
  createPublicListsQuery,
  fetchProfile,
  fetchProfileHighlights,
  searchConnectedProfiles,
  searchProfiles,
} from "../services/profiles";
import { api } from "./api";
import { createPagedQuery } from "./pagedQuery";

export const profilesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUserSummary: build.query({
      query: (userId) => (context) => fetchProfile(context, userId),
      extraOptions: { worksOffline: true },
    }),
    searchProfiles: build.query({
      query: (prefix) => (context) => searchProfiles(context.firebase, prefix),
    }),
    searchConnectedProfiles: build.query({
      query:
        (prefix) =>
        ({ firebase, userId }) =>
          searchConnectedProfiles(firebase, { userId, prefix }),
      keepUnusedDataFor: 0,
    }),
    getProfileHighlights: build.query({
      query: (userId) => (context) => fetchProfileHighlights(context.firebase, userId),
      keepUnusedDataFor: 0,
    }),
    getProfileLists: build.query(
      createPagedQuery({
        createQuery: ({ firebase }, userId) => createPublicListsQuery(firebase, userId),
      }),
    ),
  }),
});

export const {
  useGetProfileHighlightsQuery,
  useGetProfileListsQuery,
  useSearchConnectedProfilesQuery,
  useSearchProfilesQuery,
} = profilesApi;
