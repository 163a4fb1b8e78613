import { FIELD_SIZE, LANE_COUNT } from "@backrow/domain/gameSequence";
import { range } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius } from "../../theme";
import { CINEMA_COLORS } from "../../theme/polls";
import { CinemaBackdrop, CinemaSeats } from "./CinemaScenery";
import { GameLane } from "./GameLane";

/** Scales the field uniformly to fit. Seats fill the height that a taller screen has left over. */
export function GameField({ round, elapsedMs, onTap, children }) {
  const { t } = useTranslation("game");
  const [size, setSize] = useState(FIELD_SIZE);
  const scale = Math.min(size.width / FIELD_SIZE.width, size.height / FIELD_SIZE.height);
  const fieldSize = { width: FIELD_SIZE.width * scale, height: FIELD_SIZE.height * scale };

  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.container}>
      <CinemaBackdrop />
      <View accessible accessibilityLabel={t("round.field")} style={[styles.field, fieldSize]}>
        {range(LANE_COUNT).map((lane) => (
          <GameLane
            key={lane}
            lane={lane}
            round={round}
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
