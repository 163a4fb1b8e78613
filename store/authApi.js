import {
  sendPasswordReset,
  signInWithEmail,
  signInWithProvider,
  signUpWithEmail,
} from "../services/auth";
import { api } from "./api";

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    signInWithEmail: build.mutation({
      query:
        (credentials) =>
        ({ firebase }) =>
          signInWithEmail(firebase, credentials),
    }),
    signUpWithEmail: build.mutation({
      query:
        (credentials) =>
        ({ firebase }) =>
          signUpWithEmail(firebase, credentials),
    }),
    signInWithProvider: build.mutation({
      query:
        (method) =>
        ({ firebase, signInProviders }) =>
          signInWithProvider(firebase, signInProviders, method),
    }),
    sendPasswordReset: build.mutation({
      query:
        (email) =>
        ({ firebase }) =>
          sendPasswordReset(firebase, email),
    }),
  }),
});

export const {
  useSendPasswordResetMutation,
  useSignInWithEmailMutation,
  useSignInWithProviderMutation,
  useSignUpWithEmailMutation,
} = authApi;
