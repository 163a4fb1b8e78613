import { range } from "es-toolkit";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { CONFETTI_COLORS } from "../../theme/polls";

const BURST_DURATION_MS = 1400;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Pieces land at least this far to either side, clear of the poster or score in the centre. */
const CLEARANCE = 78;

// The golden angle spreads the pieces evenly without a random number generator.
const PIECES = range(34).map((index) => {
  const distance = 16 * Math.sqrt(index + 1);
  const x = Math.cos(index * GOLDEN_ANGLE) * distance;
  return {
    index,
    x: x + Math.sign(x) * CLEARANCE,
    y: Math.sin(index * GOLDEN_ANGLE) * distance * 0.85,
    degrees: 360 + index * 47,
    shape: {
      width: 6,
      height: index % 3 === 0 ? 6 : 12,
      borderRadius: index % 3 === 0 ? 3 : 1.5,
      backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
    },
  };
});

function ConfettiPiece({ piece: { x, y, degrees, shape }, progress }) {
  const burstStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${degrees * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, shape, burstStyle]} />;
}

/** Bursts once from the centre of its parent and stays where it lands. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View aria-hidden style={styles.origin}>
      {PIECES.map((piece) => (
        <ConfettiPiece key={piece.index} piece={piece} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: "absolute", top: "50%", left: "50%", pointerEvents: "none" },
  piece: { position: "absolute" },
});
