import { POSTER_SIZE, getPosterTop } from "@backrow/domain/gameSequence";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { radius } from "../../theme";
import { CINEMA_COLORS } from "../../theme/polls";
import { GamePosterArtwork } from "./GamePosterArtwork";

const MAX_TILT_DEGREES = 7;

/** The fall, in field units, that advances the tilt's oscillation by one radian. */
const TILT_DISTANCE = 110;

export const FallingPoster = memo(function FallingPoster({ poster, elapsedMs, scale }) {
  const maxTiltDegrees = useReducedMotion() ? 0 : MAX_TILT_DEGREES;
  const fallStyle = useAnimatedStyle(() => {
    const top = getPosterTop(poster, elapsedMs.get());
    const tiltDegrees = maxTiltDegrees * Math.sin(poster.index + top / TILT_DISTANCE);
    return {
      opacity: elapsedMs.get() > poster.startMs ? 1 : 0,
      transform: [{ translateY: top * scale }, { rotate: `${tiltDegrees}deg` }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.poster, poster.kind === "golden" && styles.glow, fallStyle]}
    >
      <GamePosterArtwork
        kind={poster.kind}
        index={poster.index}
        width={POSTER_SIZE.width * scale}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  poster: { position: "absolute", top: 0, pointerEvents: "none" },
  glow: { borderRadius: radius.control, boxShadow: `0 0 22px ${CINEMA_COLORS.gold}` },
});
