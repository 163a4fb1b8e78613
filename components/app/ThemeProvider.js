import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";
import { selectThemeName } from "../../store/preferencesSlice";
import { THEMES, ThemeContext } from "../../theme";

export function ThemeProvider({ children }) {
  const themeName = useSelector(selectThemeName);
  const systemTheme = useColorScheme() === "light" ? THEMES.light : THEMES.navy;
  const theme = themeName === "system" ? systemTheme : THEMES[themeName];

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
