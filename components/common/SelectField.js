import { createStyles, radius, spacing } from "../../theme";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

/** A form field that shows valueText and opens a picker when pressed. */
export function SelectField({
  label,
  valueText,
  leading,
  error,
  hint,
  isExpanded,
  onPress,
  children,
  style,
}) {
  const styles = useStyles();
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <PressableScale
        accessibilityLabel={label}
        aria-valuetext={valueText}
        aria-expanded={isExpanded}
        pressedScale={0.98}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        {leading}
        <Text variant="bodyStrong" style={styles.value}>
          {valueText}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
      </PressableScale>
      {children}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.field,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
