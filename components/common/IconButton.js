import { useTranslation } from "react-i18next";
import {
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  createStyles,
  getTint,
  radius,
  withAlpha,
} from "../../theme";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";

const SIZE = 40;
const ICON_COLORS = { card: "text", plain: "textSecondary", filled: "onFill", overlay: "onImage" };

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  color,
  variant = "card",
  isSelected,
  isDisabled = false,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-valuetext={badgeCount > 0 ? t("badgeCount", { count: badgeCount }) : undefined}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={(MIN_TARGET_SIZE - SIZE) / 2}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color ?? (isSelected ? "accent" : ICON_COLORS[variant])} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.accentFill },
  overlay: { backgroundColor: withAlpha(colors.imageScrim, 0.55) },
  selected: { backgroundColor: getTint(colors.accent), borderColor: colors.accent },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { position: "absolute", top: -5, right: -5 },
}));
