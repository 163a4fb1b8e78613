import { StyleSheet, View } from "react-native";
import { GENRE_STYLES, spacing } from "../../theme";
import { IconTile } from "../common/IconTile";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";

/** fraction, from 0 to 1, is the length of the bar. */
export function GenreBar({ genre, fraction, valueText, barColor = GENRE_STYLES[genre].color }) {
  return (
    <View accessible accessibilityLabel={`${genre}: ${valueText}`} style={styles.row}>
      <IconTile {...GENRE_STYLES[genre]} size={36} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{genre}</Text>
          <Text variant="small" weight="semiBold" color="textSecondary">
            {valueText}
          </Text>
        </View>
        <ProgressBar progress={fraction} color={barColor} height={6} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  content: { flex: 1, gap: 6 },
  texts: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
});
