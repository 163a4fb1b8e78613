import { Children } from "react";
import { View } from "react-native";
import { createStyles, spacing } from "../../theme";
import { Card } from "./Card";
import { Text } from "./Text";

export function RowGroup({ title, footer, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {Boolean(title) && (
        <Text
          accessibilityRole="header"
          variant="overline"
          color="textSecondary"
          style={styles.note}
        >
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
      {Boolean(footer) && (
        <Text variant="small" color="textSecondary" style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  card: { padding: 0, overflow: "hidden" },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  note: { paddingHorizontal: spacing.xs },
}));
