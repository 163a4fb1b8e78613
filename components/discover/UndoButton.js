import { UNDO_WINDOW_MS } from "@backrow/domain/mutations/schema";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { useColor } from "../../theme";
import { DeckButton, SMALL_SIZE } from "./DeckButton";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 2.5;
const RING_RADIUS = (SMALL_SIZE - STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

// The ring reports the time left to act, so it also runs under reduced motion.
const COUNTDOWN_TIMING = {
  duration: UNDO_WINDOW_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

function CountdownRing() {
  const color = useColor("accent");
  const dashOffset = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  useEffect(() => dashOffset.set(withTiming(RING_LENGTH, COUNTDOWN_TIMING)), [dashOffset]);

  return (
    <View style={styles.ring}>
      <Svg width={SMALL_SIZE} height={SMALL_SIZE}>
        <AnimatedCircle
          cx={SMALL_SIZE / 2}
          cy={SMALL_SIZE / 2}
          r={RING_RADIUS}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={RING_LENGTH}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

export function UndoButton({ undoableSwipe, onPress }) {
  const { t } = useTranslation();
  return (
    <DeckButton
      isSmall
      icon="arrow-undo"
      label={t("undo")}
      color="text"
      isDisabled={!undoableSwipe}
      onPress={onPress}
    >
      {undoableSwipe && <CountdownRing key={undoableSwipe.mutationId} />}
    </DeckButton>
  );
}

const styles = StyleSheet.create({
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }], pointerEvents: "none" },
});
