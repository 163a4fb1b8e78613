import { createStyles, getTint, radius } from "../../theme";
import { Icon } from "./Icon";
import { Row } from "./Row";

const SELECTED_ICONS = { radio: "radio-button-on", checkbox: "checkmark-circle" };

export function OptionRow({ isSelected = false, role = "radio", style, ...rowProps }) {
  const styles = useStyles();
  return (
    <Row
      accessibilityRole={role}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected, style]}
      {...rowProps}
    >
      <Icon
        name={isSelected ? SELECTED_ICONS[role] : "ellipse-outline"}
        size={24}
        color={isSelected ? "accent" : "placeholder"}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    borderRadius: radius.poster,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
}));
