import { StyleSheet, View } from "react-native";
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { createStyles, radius, withAlpha } from "../../theme";
import {
  CARD_DEPTH_COLOR,
  CARD_SHADOW,
  MAX_STACK_DEPTH,
  STACK_OFFSET,
  STACK_SCALE_STEP,
} from "../../theme/discover";

const TINT_OPACITY_STEP = 0.4;

/** A card's outline, which is lower, smaller and paler the further position is from topPosition. */
export function CardFrame({ position, topPosition, children }) {
  const styles = useStyles();
  const depth = useDerivedValue(() => Math.max(0, position - topPosition.get()));
  const depthStyle = useAnimatedStyle(() => ({
    opacity: clamp(MAX_STACK_DEPTH + 1 - depth.get(), 0, 1),
    transform: [
      { translateY: Math.min(depth.get(), MAX_STACK_DEPTH) * STACK_OFFSET },
      { scale: 1 - depth.get() * STACK_SCALE_STEP },
    ],
  }));
  const tintStyle = useAnimatedStyle(() => ({
    opacity: Math.min(depth.get(), MAX_STACK_DEPTH) * TINT_OPACITY_STEP,
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.frame, depthStyle]}>
      <View style={styles.content}>
        {children}
        <Animated.View style={[StyleSheet.absoluteFill, styles.tint, tintStyle]} />
        <View style={[StyleSheet.absoluteFill, styles.border]} />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { borderRadius: radius.sheet, boxShadow: CARD_SHADOW, transformOrigin: "bottom" },
  content: {
    flex: 1,
    borderRadius: radius.sheet,
    backgroundColor: colors.imageScrim,
    overflow: "hidden",
  },
  tint: { backgroundColor: CARD_DEPTH_COLOR, pointerEvents: "none" },
  border: {
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: withAlpha(colors.onImage, 0.14),
    pointerEvents: "none",
  },
}));
