import { StyleSheet, View } from "react-native";
import { Poster } from "./Poster";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

/** `overlay` is drawn over the poster, from its top left corner. */
export function PosterTile({
  title,
  width,
  caption,
  overlay,
  hasName = true,
  style,
  ...pressableProps
}) {
  return (
    <PressableScale accessibilityLabel={title.name} style={[{ width }, style]} {...pressableProps}>
      <View>
        <Poster title={title} width={width} />
        {overlay && <View style={[StyleSheet.absoluteFill, styles.overlay]}>{overlay}</View>}
      </View>
      {hasName && (
        <Text variant="small" weight="semiBold" numberOfLines={1} style={styles.name}>
          {title.name}
        </Text>
      )}
      {Boolean(caption) && (
        <Text variant="caption" weight="medium" color="textSecondary" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "flex-start", padding: 6 },
  name: { marginTop: 6 },
});
