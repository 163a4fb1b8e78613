import NetInfo from "@react-native-community/netinfo";

export function createConnectivity() {
  // Only isConnected is used, so the reachability probe to a third-party host stays off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls `onChange(isOnline)` now and on each change. An unknown state counts as online. */
    subscribe: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
