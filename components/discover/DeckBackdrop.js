import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { GENRE_STYLES, durations, useTheme, withAlpha } from "../../theme";

const COVER_OPACITIES = [0.94, 0.7, 1];
const COVER_LOCATIONS = [0, 0.35, 0.82];

/** A glow behind the stack, in the color of the top card's first genre. */
export function DeckBackdrop({ card }) {
  const { colors } = useTheme();
  const glowColor = GENRE_STYLES[card?.genres[0]]?.color ?? colors.background;
  const glowStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(glowColor, { duration: durations.bar }),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, glowStyle]}>
      <LinearGradient
        colors={COVER_OPACITIES.map((opacity) => withAlpha(colors.background, opacity))}
        locations={COVER_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
