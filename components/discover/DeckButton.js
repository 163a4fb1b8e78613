import { View } from "react-native";
import {
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  createStyles,
  getTint,
  radius,
  spacing,
  useColor,
  withAlpha,
} from "../../theme";
import { Icon } from "../common/Icon";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";

const LARGE_SIZE = 54;
export const SMALL_SIZE = 40;

/** A round, labeled button of the action bar. children are drawn over the circle. */
export function DeckButton({
  icon,
  label,
  color,
  isSmall = false,
  isDisabled = false,
  children,
  ...pressableProps
}) {
  const styles = useStyles();
  const colorValue = useColor(color);
  const tintStyle = {
    borderColor: withAlpha(colorValue, 0.6),
    backgroundColor: getTint(colorValue),
  };

  return (
    <PressableScale
      accessibilityLabel={label}
      disabled={isDisabled}
      style={[styles.button, !isSmall && styles.largeButton, isDisabled && styles.disabled]}
      {...pressableProps}
    >
      <View style={isSmall ? styles.small : styles.large}>
        <View style={[styles.circle, !isSmall && tintStyle]}>
          <Icon name={icon} size={isSmall ? 19 : 26} color={color} />
        </View>
        {children}
      </View>
      <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { minWidth: MIN_TARGET_SIZE, alignItems: "center", gap: spacing.xs },
  largeButton: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  large: { width: LARGE_SIZE, height: LARGE_SIZE },
  small: { width: SMALL_SIZE, height: SMALL_SIZE, marginVertical: (LARGE_SIZE - SMALL_SIZE) / 2 },
  circle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
