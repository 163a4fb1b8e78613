import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";
import { useSelector } from "react-redux";
import { selectThemeName } from "../../store/preferencesSlice";
import { THEMES, ThemeContext } from "../../theme";

const NATIVE_COLOR_SCHEMES = { navy: "dark", light: "light", system: "unspecified" };

export function ThemeProvider({ children }) {
  const themeName = useSelector(selectThemeName);
  const systemTheme = useColorScheme() === "light" ? THEMES.light : THEMES.navy;
  const theme = themeName === "system" ? systemTheme : THEMES[themeName];

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  // Native dialogs, such as the date picker and the share sheet, follow the app's color scheme.
  useEffect(() => {
    // react-native-web has no setColorScheme.
    Appearance.setColorScheme?.(NATIVE_COLOR_SCHEMES[themeName]);
  }, [themeName]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
