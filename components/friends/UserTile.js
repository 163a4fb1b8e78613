import { StyleSheet, View } from "react-native";
import { DISABLED_OPACITY, MAX_COMPACT_FONT_SCALE, spacing } from "../../theme";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";

/** A round picture, given as children, above a caption. */
export function UserTile({ caption, captionLineCount = 1, children, style, ...pressableProps }) {
  return (
    <PressableScale
      style={[styles.tile, pressableProps.disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <View>{children}</View>
      <Text
        variant="caption"
        align="center"
        numberOfLines={captionLineCount}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {caption}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: 6, paddingHorizontal: spacing.xs / 2 },
  disabled: { opacity: DISABLED_OPACITY },
});
