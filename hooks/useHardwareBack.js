import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles Android's back button for a screen that is outside a navigator. */
export function useHardwareBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
