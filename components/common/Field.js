import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing } from "../../theme";
import { Text } from "./Text";

/** Lays out the label above a form control, and its error or hint and its counter below. */
export function Field({ label, error, hint, counter, children, style }) {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="small" weight="semiBold" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.notes}>
          <Text
            accessibilityRole={error ? "alert" : "text"}
            accessibilityLiveRegion="polite"
            variant="small"
            color={error ? "danger" : "textSecondary"}
            style={styles.message}
          >
            {error || hint}
          </Text>
          {counter && (
            <Text variant="small" color="textSecondary">
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  notes: { flexDirection: "row", gap: spacing.md },
  message: { flex: 1 },
});
