import { DISABLED_OPACITY, createStyles, radius, spacing } from "../../theme";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

export function Chip({
  label,
  icon,
  isSelected = false,
  onPress,
  color = "textSecondary",
  isDisabled = false,
  role = "button",
  accessibilityLabel = label,
  style,
}) {
  const styles = useStyles();
  const stateProps =
    role === "button" ? { "aria-selected": isSelected } : { "aria-checked": isSelected };
  return (
    <PressableScale
      accessibilityRole={role}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled, style]}
      {...stateProps}
    >
      {icon && <Icon name={icon} size={15} color={isSelected ? "onFill" : color} />}
      <Text
        variant="small"
        weight="semiBold"
        color={isSelected ? "onFill" : "text"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: 36,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
