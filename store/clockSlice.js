import { createSlice } from "@reduxjs/toolkit";

/** The time that selectors use, so that quota resets and Pro expiry reach the screens. */
export const clockSlice = createSlice({
  name: "clock",
  initialState: () => ({ now: Date.now() }),
  reducers: {
    clockTicked(state, { payload: now }) {
      state.now = now;
    },
  },
  selectors: { selectNow: (state) => state.now },
});

export const { clockTicked } = clockSlice.actions;
export const { selectNow } = clockSlice.selectors;
