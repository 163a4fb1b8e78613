import { StyleSheet, View } from "react-native";
import { MAX_COMPACT_FONT_SCALE, getTint, radius, useColor } from "../../theme";
import { Icon } from "../common/Icon";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";

/** One column of the action card. Its tile is filled with `color` while isActive. */
export function ActionButton({ icon, color, label, isActive, ...pressableProps }) {
  const activeColor = useColor(color);
  const backgroundColor = isActive ? activeColor : getTint(activeColor);

  return (
    <PressableScale
      accessibilityLabel={label}
      aria-selected={isActive}
      style={styles.button}
      {...pressableProps}
    >
      <View style={[styles.tile, { backgroundColor }]}>
        <Icon
          name={isActive ? icon : `${icon}-outline`}
          size={23}
          color={isActive ? "card" : color}
        />
      </View>
      <Text
        variant="caption"
        color={isActive ? "text" : "textSecondary"}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", gap: 6 },
  tile: {
    width: 46,
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.poster,
  },
});
