import { FlatList, StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { PosterTile } from "./PosterTile";

/** A horizontal row of posters that extends through the screen's gutter. */
export function PosterRail({ titles, onPressTitle, posterWidth = 104, style }) {
  return (
    <FlatList
      horizontal
      data={titles}
      initialNumToRender={5}
      windowSize={3}
      renderItem={({ item }) => (
        <PosterTile title={item} width={posterWidth} onPress={() => onPressTitle(item)} />
      )}
      showsHorizontalScrollIndicator={false}
      style={[styles.rail, style]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
