import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";

/** Buttons side by side, or stacked when their labels do not fit on one line. */
export function ButtonRow({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: "44%", maxWidth: "100%" },
});
