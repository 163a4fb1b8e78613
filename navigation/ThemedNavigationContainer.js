import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";
import { useTheme } from "../theme";

export function ThemedNavigationContainer(containerProps) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const { accent, background, card, text, border, danger } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary: accent, background, card, text, border, notification: danger },
    };
  }, [colors, isDark]);

  return <NavigationContainer theme={navigationTheme} {...containerProps} />;
}
