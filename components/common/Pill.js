import { View } from "react-native";
import { createStyles, getTint, radius, spacing, useColor, useTheme, withAlpha } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Pill({ label, icon, color, variant = "tint", style, ...viewProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOverlay = variant === "overlay";
  const iconColor = color ?? (isOverlay ? "onImage" : "accent");
  const backgroundColor = getTint(useColor(iconColor));
  // Only theme tokens have a variant that is readable as text.
  const tintedLabelColor = iconColor in colors ? iconColor : "text";

  return (
    <View
      style={[styles.pill, isOverlay ? styles.overlay : { backgroundColor }, style]}
      {...viewProps}
    >
      {icon && <Icon name={icon} size={12} color={iconColor} />}
      <Text
        variant="caption"
        color={isOverlay ? "onImage" : tintedLabelColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  overlay: {
    backgroundColor: withAlpha(colors.imageScrim, 0.62),
    borderWidth: 1,
    borderColor: withAlpha(colors.onImage, 0.18),
  },
  label: { flexShrink: 1 },
}));
