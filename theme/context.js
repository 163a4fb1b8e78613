import { memoize } from "es-toolkit";
import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { THEMES } from "./colors";

export const ThemeContext = createContext(THEMES.navy);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves color, which is a token name or already a color value. */
export function useColor(color) {
  return useTheme().colors[color] ?? color;
}

/** Returns a hook that gives the StyleSheet of `getStyles(theme)`, created once per theme. */
export function createStyles(getStyles) {
  const getStyleSheet = memoize((theme) => StyleSheet.create(getStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
