import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";
import { runAccountDeletion } from "../services/accountDeletion";
import { serializeError } from "../services/errors";
import { sessionStarted } from "./actions";

const initialState = { isRunning: false, error: null };

/** Outlives the screen that starts it, which unmounts as soon as the user document is deleted. */
export const deleteAccount = createAsyncThunk(
  "deletion/deleteAccount",
  ({ password }, { extra: services }) => runAccountDeletion(services, { password }),
  { serializeError },
);

export const deletionSlice = createSlice({
  name: "deletion",
  initialState,
  reducers: {
    deletionErrorDismissed(state) {
      state.error = null;
    },
  },
  extraReducers: (builder) =>
    builder
      // A failure that ends the session arrives after sessionEnded has reset this slice.
      .addCase(sessionStarted, () => initialState)
      .addCase(deleteAccount.pending, () => ({ isRunning: true, error: null }))
      .addCase(deleteAccount.fulfilled, () => initialState)
      .addCase(deleteAccount.rejected, (state, { error }) => ({ isRunning: false, error })),
});

export const { deletionErrorDismissed } = deletionSlice.actions;
export const selectDeletion = deletionSlice.selectSlice;
