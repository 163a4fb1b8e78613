import { FIELD_SIZE, LANE_COUNT } from "@backrow/domain/gameSequence";
import { range } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius } from "../../theme";
import { CINEMA_COLORS } from "../../theme/polls";
import { CinemaBackdrop, CinemaSeats } from "./CinemaScenery";
import { GameLane } from "./GameLane";

/** A mounted poster is updated on every frame, so each is mounted only shortly before it falls. */
const PRELOAD_SECONDS = 3;
const MAX_POPUP_COUNT = 5;

/** Scales the field uniformly to fit. Seats fill the height that a taller screen has left over. */
export function GameField({ round, elapsedMs, elapsedSeconds, onTap, onAssistedTap, children }) {
  const { t } = useTranslation("game");
  const [size, setSize] = useState(FIELD_SIZE);
  const scale = Math.min(size.width / FIELD_SIZE.width, size.height / FIELD_SIZE.height);
  const fieldSize = { width: FIELD_SIZE.width * scale, height: FIELD_SIZE.height * scale };
  const posters = round.posters.filter(
    ({ startMs }) => startMs / 1000 < elapsedSeconds + PRELOAD_SECONDS,
  );
  const recentHits = round.hits.slice(-MAX_POPUP_COUNT);

  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.container}>
      <CinemaBackdrop />
      {/* TalkBack activates with onAccessibilityAction, and VoiceOver with onAccessibilityTap. */}
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={t("round.field")}
        accessibilityHint={t("round.fieldHint")}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onAssistedTap}
        onAccessibilityTap={onAssistedTap}
        style={[styles.field, fieldSize]}
      >
        {range(LANE_COUNT).map((lane) => (
          <GameLane
            key={lane}
            lane={lane}
            posters={posters.filter((poster) => poster.lane === lane)}
            hits={recentHits.filter((hit) => hit.poster.lane === lane)}
            elapsedMs={elapsedMs}
            scale={scale}
            onTap={onTap}
          />
        ))}
      </View>
      <CinemaSeats width={size.width} coveredHeight={size.height - fieldSize.height} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    borderRadius: radius.sheet,
    backgroundColor: CINEMA_COLORS.bottom,
    overflow: "hidden",
  },
  field: { position: "absolute", top: 0, flexDirection: "row", overflow: "hidden" },
});
