import { range } from "es-toolkit";
import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { CINEMA_COLORS } from "../../theme/polls";

const FIRST_ROW_SEAT_COUNT = 8;
const MIN_ROW_SEAT_COUNT = 4;
const ROW_SPACING = 44;

/** The first row rises this far into the field, so posters disappear behind it. */
const FIELD_OVERLAP = 14;

export const CinemaBackdrop = memo(function CinemaBackdrop() {
  const wallId = useId();
  const beamId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={wallId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={CINEMA_COLORS.top} />
            <Stop offset="1" stopColor={CINEMA_COLORS.bottom} />
          </LinearGradient>
          <LinearGradient id={beamId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={CINEMA_COLORS.light} stopOpacity={0.14} />
            <Stop offset="1" stopColor={CINEMA_COLORS.light} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${wallId})`} />
        <Path d="M44 0 H56 L112 90 H-12Z" fill={`url(#${beamId})`} />
        <Path d="M47 0 H53 L78 90 H22Z" fill={`url(#${beamId})`} />
      </Svg>
    </View>
  );
});

function SeatRow({ rowIndex, width, fill }) {
  const seatCount = Math.max(MIN_ROW_SEAT_COUNT, FIRST_ROW_SEAT_COUNT - rowIndex);
  const seatWidth = width / seatCount;
  const y = rowIndex * ROW_SPACING;
  return (
    <G>
      <Rect
        y={y + FIELD_OVERLAP}
        width={width}
        height={2 * ROW_SPACING}
        fill={CINEMA_COLORS.bottom}
        opacity={0.6}
      />
      {range(seatCount).map((seatIndex) => (
        <Rect
          key={seatIndex}
          x={seatIndex * seatWidth + 2}
          y={y}
          width={seatWidth - 4}
          height={1.5 * ROW_SPACING}
          rx={seatWidth / 4}
          fill={fill}
        />
      ))}
    </G>
  );
}

/** Covers the bottom coveredHeight points of its parent with rows of seats. */
export const CinemaSeats = memo(function CinemaSeats({ width, coveredHeight }) {
  const gradientId = useId();
  const height = coveredHeight + FIELD_OVERLAP;
  return (
    <View aria-hidden style={styles.seats}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={CINEMA_COLORS.seatHighlight} />
            <Stop offset="0.1" stopColor={CINEMA_COLORS.seat} />
            <Stop offset="0.85" stopColor={CINEMA_COLORS.bottom} />
          </LinearGradient>
        </Defs>
        {range(Math.ceil(height / ROW_SPACING)).map((rowIndex) => (
          <SeatRow key={rowIndex} rowIndex={rowIndex} width={width} fill={`url(#${gradientId})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  seats: { position: "absolute", bottom: 0, left: 0, pointerEvents: "none" },
});
