import { setupListeners } from "@reduxjs/toolkit/query";
import { setNetworkEnabled } from "../services/firestore";
import { clockTicked } from "./clockSlice";
import { connectivityChanged, selectIsOnline } from "./connectivitySlice";
import { loadPreferences } from "./preferencesSlice";
import { startSessions } from "./session";

const CLOCK_INTERVAL_MS = 10_000;

function startConnectivity(dispatch, getState, { connectivity, firebase }) {
  return setupListeners(dispatch, (_, { onOffline, onOnline }) =>
    connectivity.subscribe((isOnline) => {
      if (isOnline !== selectIsOnline(getState())) {
        setNetworkEnabled(firebase, isOnline);
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      }
    }),
  );
}

/** Starts everything that runs for the lifetime of the app. Returns a stop function. */
export function startApp() {
  return (dispatch) => {
    dispatch(loadPreferences());
    const clockInterval = setInterval(() => dispatch(clockTicked(Date.now())), CLOCK_INTERVAL_MS);
    const stopConnectivity = dispatch(startConnectivity);
    const stopSessions = dispatch(startSessions());
    return () => {
      clearInterval(clockInterval);
      stopConnectivity();
      stopSessions();
    };
  };
}
