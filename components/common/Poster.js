import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { POSTER_ASPECT_RATIO, durations, radius } from "../../theme";
import { GradientFill } from "./GradientFill";

export function Poster({ title, width, borderRadius, blurRadius, style }) {
  return (
    <View
      aria-hidden
      style={[styles.poster, { width, borderRadius: borderRadius ?? radius.poster }, style]}
    >
      <GradientFill gradient="night" />
      {Boolean(title.posterUrl) && (
        <Image
          source={title.posterUrl}
          recyclingKey={title.id}
          blurRadius={blurRadius}
          transition={durations.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { aspectRatio: POSTER_ASPECT_RATIO, overflow: "hidden", pointerEvents: "none" },
});
