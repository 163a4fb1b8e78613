import { clamp } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { durations, radius, useColor, withAlpha } from "../../theme";

/** progress is a fraction from 0 to 1. `label` names the bar for screen readers. */
export function ProgressBar({ progress, color = "accent", height = 8, label, style }) {
  const fillColor = useColor(color);
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durations.bar }),
  }));

  return (
    <View
      accessible={Boolean(label)}
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      accessibilityValue={{ min: 0, max: 100, now: percent }}
      style={[styles.track, { height, backgroundColor: withAlpha(fillColor, 0.2) }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fillColor }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radius.pill },
});
