import { View } from "react-native";
import { createStyles, radius } from "../../theme";
import { Icon } from "../common/Icon";

export function SelectionMark({ isSelected }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      <Icon
        name={isSelected ? "checkmark" : "add"}
        size={18}
        color={isSelected ? "onFill" : "text"}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
