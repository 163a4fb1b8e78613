import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Text } from "../common/Text";

export function FilterSection({ title, summary, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text accessibilityRole="header" variant="overline" color="textSecondary">
          {title}
        </Text>
        {Boolean(summary) && (
          <Text variant="small" weight="semiBold" color="accent">
            {summary}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.xs },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
