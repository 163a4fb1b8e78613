import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

/** Calls `onChange(isOnline)` now and on each change. An unknown state counts as online. */
function subscribe(onChange) {
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
  // iOS reports no change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      NetInfo.refresh();
    }
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

export function createConnectivity() {
  // Only isConnected is used, so the reachability probe to a third-party host stays off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe };
}
