import { View } from "react-native";
import { createStyles, radius, spacing } from "../../theme";
import { PressableScale } from "./PressableScale";

export function Card({ onPress, style, ...viewProps }) {
  const styles = useStyles();
  if (!onPress) {
    return <View style={[styles.card, style]} {...viewProps} />;
  }
  return (
    <PressableScale
      onPress={onPress}
      pressedScale={0.98}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
