import { ActivityIndicator } from "react-native";
import { DISABLED_OPACITY, createStyles, radius, spacing, useColor } from "../../theme";
import { GradientFill } from "./GradientFill";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

const VARIANTS = {
  primary: { color: "onFill", gradient: "primary" },
  pro: { color: "onFill", gradient: "proFill" },
  secondary: { color: "text" },
  ghost: { color: "accent" },
  danger: { color: "onFill" },
  inverse: { color: "onInverse" },
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) {
  const styles = useStyles();
  const { color, gradient } = VARIANTS[variant];
  const spinnerColor = useColor(color);
  const isSmall = size === "small";

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isSmall ? spacing.xs : 0}
      onPress={onPress}
      pressedScale={isSmall ? 0.94 : 0.97}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {gradient && <GradientFill gradient={gradient} />}
      {isLoading && <ActivityIndicator color={spinnerColor} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 16 : 19} color={color} />}
      <Text
        variant={isSmall ? "small" : "bodyStrong"}
        weight="bold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.lg, gap: spacing.sm },
  small: { minHeight: 36, paddingHorizontal: spacing.md, gap: 6 },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.dangerFill },
  inverse: { backgroundColor: colors.inverse },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
