import { MAX_GENRE_WEIGHT } from "@backrow/domain/taste";
import { StyleSheet, View } from "react-native";
import { GenreBar } from "./GenreBar";

/** weights is an array of `{ genre, weight }`. A full bar is the highest possible weight. */
export function WeightBars({ weights }) {
  return (
    <View style={styles.bars}>
      {weights.map(({ genre, weight }) => (
        <GenreBar
          key={genre}
          genre={genre}
          fraction={Math.abs(weight) / MAX_GENRE_WEIGHT}
          valueText={weight > 0 ? `+${weight}` : `−${-weight}`}
          barColor={weight > 0 ? undefined : "textSecondary"}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 14 },
});
