import { range } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useColor, withAlpha } from "../../theme";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";

const MAX_SEGMENT_COUNT = 10;
const BAR_HEIGHT = 6;

function SegmentedBar({ count, limit, color }) {
  const fillColor = useColor(color);
  return (
    <View style={styles.segments}>
      {range(limit).map((index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: withAlpha(fillColor, index < count ? 1 : 0.24) },
          ]}
        />
      ))}
    </View>
  );
}

/** Draws count out of limit, as one segment per unit when limit is small. */
export function UsageMeter({ count, limit, label, caption, color = "pro", textColor = "text" }) {
  return (
    <View accessible style={styles.meter}>
      <View style={styles.texts}>
        <Text variant="small" weight="bold" color={textColor}>
          {label}
        </Text>
        <Text variant="small" color={textColor}>
          {caption}
        </Text>
      </View>
      {limit > MAX_SEGMENT_COUNT ? (
        <ProgressBar progress={count / limit} color={color} height={BAR_HEIGHT} />
      ) : (
        <SegmentedBar count={count} limit={limit} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  segments: { flexDirection: "row", gap: spacing.xs },
  segment: { flex: 1, height: BAR_HEIGHT, borderRadius: radius.pill },
});
