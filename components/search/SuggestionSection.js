import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { PosterTile } from "../common/PosterTile";
import { SectionHeader } from "../common/SectionHeader";
import { SelectionMark } from "./SelectionMark";

export function SuggestionSection({ titles, selectedTitleIds, onPressTitle, ...headerProps }) {
  if (titles.length === 0) return null;

  function renderTitle(title) {
    const isSelected = selectedTitleIds?.includes(title.id);
    return (
      <View key={title.id} style={styles.cell}>
        <PosterTile
          title={title}
          onPress={() => onPressTitle(title)}
          aria-selected={isSelected}
          overlay={selectedTitleIds && <SelectionMark isSelected={isSelected} />}
        />
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      <View style={styles.grid}>{titles.map(renderTitle)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    marginHorizontal: -spacing.md / 2,
  },
  cell: { width: "33.33%", paddingHorizontal: spacing.md / 2 },
});
