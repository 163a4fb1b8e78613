import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { selectAccountLoadError, selectSessionStatus } from "../../store/accountSlice";
import { FONT_ASSETS } from "../../theme/fontAssets";

SplashScreen.preventAutoHideAsync();

/** Keeps the native splash screen up until the fonts and the stored session have loaded or failed. */
export function SplashGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isSessionKnown = useSelector(selectSessionStatus) !== "loading";
  const sessionError = useSelector(selectAccountLoadError);
  const [hasStarted, setHasStarted] = useState(false);

  // After a font error the app starts with the system font.
  if (!hasStarted && (isSessionKnown || sessionError) && (areFontsLoaded || fontError)) {
    setHasStarted(true);
  }

  useEffect(() => {
    if (hasStarted) {
      SplashScreen.hide();
    }
  }, [hasStarted]);

  return hasStarted ? children : null;
}
