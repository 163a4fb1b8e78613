import { Pressable, View } from "react-native";
import { DISABLED_OPACITY, createStyles, getTint, spacing } from "../../theme";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** The layout that SettingsRow, SwitchRow and OptionRow share. `children` go at the end. */
export function Row({
  icon,
  color,
  leading,
  label,
  labelColor,
  description,
  isDisabled = false,
  onPress,
  children,
  style,
  ...accessibilityProps
}) {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={color} size={36} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={labelColor}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityHint={description || undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  pressed: { backgroundColor: getTint(colors.textSecondary) },
  disabled: { opacity: DISABLED_OPACITY },
}));
