import { StyleSheet, View } from "react-native";
import { DISABLED_OPACITY, spacing } from "../../theme";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";

/** A round picture, given as children, above a one-line caption. */
export function UserTile({ caption, children, style, ...pressableProps }) {
  return (
    <PressableScale
      style={[styles.tile, pressableProps.disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <View>{children}</View>
      <Text variant="caption" numberOfLines={1}>
        {caption}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: 6, paddingHorizontal: spacing.xs / 2 },
  disabled: { opacity: DISABLED_OPACITY },
});
