import { getPosterCenter } from "@backrow/domain/gameSequence";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from "react-native-reanimated";
import { radius } from "../../theme";
import { CINEMA_COLORS } from "../../theme/polls";
import { Text } from "../common/Text";

const DURATION_MS = 700;
const RISE_DISTANCE = 44;
const SIZE = 72;

const COLORS = {
  regular: CINEMA_COLORS.light,
  golden: CINEMA_COLORS.gold,
  spoiler: CINEMA_COLORS.penalty,
};

export const ScorePopup = memo(function ScorePopup({ hit, elapsedMs, scale }) {
  const motionFactor = useReducedMotion() ? 0 : 1;
  const color = COLORS[hit.poster.kind];
  const centerY = getPosterCenter(hit.poster, hit.elapsedMs) * scale;
  const progress = useDerivedValue(() =>
    interpolate(elapsedMs.get() - hit.elapsedMs, [0, DURATION_MS], [0, 1], "clamp"),
  );
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5], [0.9, 0], "clamp"),
    transform: [{ scale: 0.9 + 1.6 * motionFactor * progress.get() }],
  }));
  const pointsStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.6, 1], [1, 0], "clamp"),
    transform: [{ translateY: -RISE_DISTANCE * motionFactor * progress.get() }],
  }));

  return (
    <View aria-hidden style={[styles.popup, { top: centerY - SIZE / 2 }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.ring, { borderColor: color }, ringStyle]}
      />
      <Animated.View style={pointsStyle}>
        <Text variant="title" color={color} allowFontScaling={false}>
          {hit.points > 0 ? `+${hit.points}` : hit.points}
        </Text>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  popup: {
    position: "absolute",
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  ring: { borderRadius: radius.pill, borderWidth: 3 },
});
