import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { spacing, useColor, withAlpha } from "../../theme";
import { Text } from "../common/Text";

const MIN_BAR_HEIGHT = 4;
const COUNT_LABEL_HEIGHT = 18;

/** Draws bars, each `{ key, count, label, accessibilityLabel }`. height is the tallest bar's. */
export function BarChart({ bars, height, color, labelColor = "textSecondary" }) {
  const barColor = useColor(color);
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));

  return (
    <View style={styles.chart}>
      {bars.map(({ key, count, label, accessibilityLabel }) => (
        <View key={key} accessible accessibilityLabel={accessibilityLabel} style={styles.column}>
          <View style={[styles.plot, { height: height + COUNT_LABEL_HEIGHT }]}>
            {count > 0 && (
              <Text
                variant="caption"
                color={labelColor}
                align="center"
                allowFontScaling={false}
                style={styles.count}
              >
                {count}
              </Text>
            )}
            <LinearGradient
              colors={[barColor, withAlpha(barColor, 0.55)]}
              style={[
                styles.bar,
                count === 0 && styles.emptyBar,
                { height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * height) },
              ]}
            />
          </View>
          <Text variant="caption" color={labelColor} align="center" allowFontScaling={false}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  column: { flex: 1, gap: 6 },
  plot: { justifyContent: "flex-end" },
  // A count of four digits is wider than its column.
  count: { height: COUNT_LABEL_HEIGHT, marginHorizontal: -spacing.sm, fontSize: 11 },
  bar: { marginHorizontal: spacing.xs, borderRadius: 6 },
  emptyBar: { opacity: 0.3 },
});
