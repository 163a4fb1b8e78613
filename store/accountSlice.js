import { createSlice } from "@reduxjs/toolkit";
import { batchAcknowledged, sessionEnded, sessionStarted } from "./actions";

const initialState = {
  isSessionKnown: false,
  userId: null,
  clientId: null,
  acknowledgedSequence: 0,
  // user, profile, usage and taste. Each is undefined until known, and null when it does not exist.
  documents: {},
  loadError: null,
};

/** Returns the sequence of this client's last mutation that a usage or taste document includes. */
export function getAppliedSequence(document, clientId) {
  return document?.appliedSequences[clientId]?.sequence ?? 0;
}

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    accountDocumentsReceived(state, { payload: documents }) {
      for (const [name, document] of Object.entries(documents)) {
        const precedesResponse =
          document?.appliedSequences &&
          getAppliedSequence(document, state.clientId) < state.acknowledgedSequence;
        // A deleted profile is kept, so the status stays "deleting" until the Auth user is gone too.
        const isProfileDeletion = name === "profile" && !document && state.documents.profile;
        if (!precedesResponse && !isProfileDeletion) {
          state.documents[name] = document;
        }
      }
      state.loadError = null;
    },
    accountLoadFailed(state, { payload: error }) {
      state.loadError = error;
    },
    accountLoadRetried(state) {
      state.loadError = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { userId, clientId, documents } }) => ({
        ...initialState,
        isSessionKnown: true,
        userId,
        clientId,
        documents,
      }))
      .addCase(sessionEnded, () => ({ ...initialState, isSessionKnown: true }))
      .addCase(batchAcknowledged, (state, { payload }) => {
        const sequence = getAppliedSequence(payload.usage, state.clientId);
        state.acknowledgedSequence = sequence;
        for (const name of ["usage", "taste"]) {
          if (getAppliedSequence(state.documents[name], state.clientId) < sequence) {
            state.documents[name] = payload[name];
          }
        }
      }),
  selectors: {
    selectUserId: (state) => state.userId,
    selectClientId: (state) => state.clientId,
    selectAccountDocuments: (state) => state.documents,
    selectUser: (state) => state.documents.user,
    selectProfile: (state) => state.documents.profile,
    selectUsage: (state) => state.documents.usage,
    selectTaste: (state) => state.documents.taste,
    selectAccountLoadError: (state) => state.loadError,
    selectSessionStatus({ isSessionKnown, userId, documents: { user, profile, usage, taste } }) {
      if (isSessionKnown && userId === null) return "signedOut";
      if (user === null && profile === null) return "onboarding";
      // Account deletion removes the user document first and the profile last.
      if (user === null && profile) return "deleting";
      return user && profile && usage && taste ? "ready" : "loading";
    },
  },
});

export const { accountDocumentsReceived, accountLoadFailed, accountLoadRetried } =
  accountSlice.actions;
export const {
  selectAccountDocuments,
  selectAccountLoadError,
  selectClientId,
  selectProfile,
  selectSessionStatus,
  selectTaste,
  selectUsage,
  selectUser,
  selectUserId,
} = accountSlice.selectors;
