import { clamp } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { MIN_TARGET_SIZE, createStyles, radius } from "../../theme";

const THUMB_SIZE = 26;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function Thumb({ label, value, offset, stepWidth, isRaised = false, onChange }) {
  const styles = useStyles();
  const startValue = useSharedValue(value);
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onBegin(() => startValue.set(value))
    .onUpdate(({ translationX }) =>
      onChange(startValue.get() + Math.round(translationX / stepWidth)),
    );

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        aria-valuetext={String(value)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(value + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        style={[styles.target, isRaised && styles.raised, { left: offset }]}
      >
        <View style={styles.thumb} />
      </View>
    </GestureDetector>
  );
}

/** Selects the integers `[low, high]` between min and max. labels name the two thumbs. */
export function RangeSlider({ min, max, value: [low, high], labels, onChange }) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const stepWidth = trackWidth / (max - min);
  const getOffset = (value) => (value - min) * stepWidth;

  return (
    <View
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - MIN_TARGET_SIZE)}
      style={styles.slider}
    >
      <View style={styles.track}>
        <View
          style={[styles.selection, { left: getOffset(low), width: (high - low) * stepWidth }]}
        />
      </View>
      <Thumb
        label={labels[0]}
        value={low}
        offset={getOffset(low)}
        stepWidth={stepWidth}
        // Where the thumbs overlap, the one with more room to move is on top.
        isRaised={low > (min + max) / 2}
        onChange={(newLow) => onChange([clamp(newLow, min, high), high])}
      />
      <Thumb
        label={labels[1]}
        value={high}
        offset={getOffset(high)}
        stepWidth={stepWidth}
        onChange={(newHigh) => onChange([low, clamp(newHigh, low, max)])}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: { height: MIN_TARGET_SIZE, justifyContent: "center" },
  track: {
    height: 6,
    marginHorizontal: MIN_TARGET_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  selection: { height: "100%", backgroundColor: colors.accent },
  target: {
    position: "absolute",
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  raised: { zIndex: 1 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.onFill,
  },
}));
