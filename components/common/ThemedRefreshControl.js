import { RefreshControl } from "react-native";
import { useTheme } from "../../theme";

export function ThemedRefreshControl(refreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...refreshControlProps}
    />
  );
}
