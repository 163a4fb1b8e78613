import { View } from "react-native";
import { MAX_COMPACT_FONT_SCALE, createStyles, spacing } from "../../theme";
import { Card } from "./Card";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** Shows facts, each `{ icon, color, value, label }`, in equal columns. */
export function FactCard({ facts }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {facts.map(({ icon, color, value, label }, index) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          style={[styles.fact, index > 0 && styles.divider]}
        >
          <IconTile icon={icon} color={color} size={30} style={styles.icon} />
          <Text
            variant="bodyStrong"
            weight="extraBold"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {value}
          </Text>
          <Text
            variant="caption"
            weight="medium"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: "row", paddingHorizontal: 0, paddingVertical: 14 },
  fact: { flex: 1, alignItems: "center" },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  icon: { marginBottom: spacing.sm },
}));
