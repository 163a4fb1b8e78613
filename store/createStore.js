import { combineSlices, configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { omit } from "es-toolkit";
import { accountSlice } from "./accountSlice";
import { sessionEnded } from "./actions";
import { api } from "./api";
import { clockSlice } from "./clockSlice";
import { connectivitySlice } from "./connectivitySlice";
import { deckSlice } from "./deckSlice";
import { deletionSlice } from "./deletionSlice";
import { outboxSlice } from "./outboxSlice";
import { preferencesSlice } from "./preferencesSlice";

const USER_SLICES = [accountSlice, deckSlice, deletionSlice, outboxSlice];
const USER_SLICE_NAMES = USER_SLICES.map((slice) => slice.name);

const combinedReducer = combineSlices(
  api,
  clockSlice,
  connectivitySlice,
  preferencesSlice,
  ...USER_SLICES,
);

function rootReducer(state, action) {
  return combinedReducer(
    sessionEnded.match(action) ? omit(state, USER_SLICE_NAMES) : state,
    action,
  );
}

/** Thunks, listeners and endpoints receive services as their extra argument. */
export function createStore(services) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse the deck pool on each action, which drops frames during development.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({ extra: services }).middleware)
        .concat(api.middleware),
  });
}
