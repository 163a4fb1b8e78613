import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../theme";

/** Wraps its chips, or with isScrollable puts them in one row that extends through the gutter. */
export function ChipGroup({ children, isScrollable = false, style }) {
  if (!isScrollable) {
    return <View style={[styles.wrapped, style]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
