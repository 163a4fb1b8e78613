import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The tab navigator provides the tab bar's extent. A container that clears it provides 0. */
export const BottomClearanceContext = createContext(null);

/** Returns the height at the bottom of the screen that the tab bar or the home bar covers. */
export function useBottomClearance() {
  const insets = useSafeAreaInsets();
  return useContext(BottomClearanceContext) ?? insets.bottom;
}
