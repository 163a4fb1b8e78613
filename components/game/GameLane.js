import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { FallingPoster } from "./FallingPoster";
import { ScorePopup } from "./ScorePopup";

/** The UI thread times the touch, so a busy JavaScript thread cannot turn a hit into a miss. */
function createTapGesture(lane, scale, onTap) {
  return Gesture.Tap()
    .withTestId(`lane-${lane}`)
    .onBegin(({ y }) => scheduleOnRN(onTap, { lane, y: y / scale, at: Date.now() }));
}

/** Each lane has its own gesture, so two thumbs work at once. */
export function GameLane({ lane, posters, hits, elapsedMs, scale, onTap }) {
  const tapGesture = useMemo(() => createTapGesture(lane, scale, onTap), [lane, onTap, scale]);

  return (
    <GestureDetector gesture={tapGesture}>
      <View collapsable={false} style={styles.lane}>
        {posters.map((poster) => (
          <FallingPoster key={poster.index} poster={poster} elapsedMs={elapsedMs} scale={scale} />
        ))}
        {hits.map((hit) => (
          <ScorePopup key={hit.poster.index} hit={hit} elapsedMs={elapsedMs} scale={scale} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  lane: { flex: 1, alignItems: "center" },
});
