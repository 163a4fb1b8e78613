import { xor } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { playHaptic } from "../../services/haptics";
import { PressableScale } from "../common/PressableScale";

/** Two columns of checkboxes. `value` holds the ids of the selected options. */
export function TileGrid({ options, value, onChange, renderTile }) {
  function toggleOption(id) {
    playHaptic("selection");
    onChange(xor(value, [id]));
  }

  return (
    <View style={styles.grid}>
      {options.map((option) => {
        const isSelected = value.includes(option.id);
        return (
          <PressableScale
            key={option.id}
            accessibilityRole="checkbox"
            accessibilityLabel={option.name}
            aria-checked={isSelected}
            onPress={() => toggleOption(option.id)}
            style={styles.cell}
          >
            {renderTile(option, isSelected)}
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  cell: { flexBasis: "40%", flexGrow: 1 },
});
