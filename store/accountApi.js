import { isUsernameAvailable, updateAccountDocument } from "../services/account";
import { callFunction } from "../services/callFunction";
import { api } from "./api";

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUsernameAvailability: build.query({
      query:
        (username) =>
        ({ firebase }) =>
          isUsernameAvailable(firebase, username),
      keepUnusedDataFor: 0,
    }),
    completeOnboarding: build.mutation({
      query:
        (input) =>
        ({ firebase }) =>
          callFunction(firebase, "completeOnboarding", input),
    }),
    updateTimeZone: build.mutation({
      query:
        (timeZone) =>
        ({ firebase }) =>
          callFunction(firebase, "updateTimeZone", { timeZone }),
    }),
    updateUser: build.mutation({
      query:
        (fields) =>
        ({ firebase, userId }) =>
          updateAccountDocument(firebase, { userId, name: "user" }, fields),
    }),
    updateProfile: build.mutation({
      query:
        (fields) =>
        ({ firebase, userId }) =>
          updateAccountDocument(firebase, { userId, name: "profile" }, fields),
    }),
  }),
});

export const {
  useCompleteOnboardingMutation,
  useGetUsernameAvailabilityQuery,
  useUpdateProfileMutation,
  useUpdateUserMutation,
} = accountApi;
