import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { playHaptic } from "../../services/haptics";
import { durations, radius, spacing, withAlpha } from "../../theme";
import { CINEMA_COLORS } from "../../theme/polls";
import { Text } from "../common/Text";

const DIAL_SIZE = 168;
const LINE_COLOR = withAlpha(CINEMA_COLORS.light, 0.25);

/** Counts down in the style of a film leader. */
export function GameCountdown({ count }) {
  const { t } = useTranslation("game");
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    playHaptic("selection");
    scale.set(1.2);
    scale.set(withTiming(1, { duration: durations.bar }));
  }, [count, scale]);

  return (
    <View
      accessible
      accessibilityLiveRegion="assertive"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Animated.View style={[styles.dial, scaleStyle]}>
        <View style={styles.horizontalLine} />
        <View style={styles.verticalLine} />
        <View style={styles.innerRing} />
        <Text
          variant="display"
          color={CINEMA_COLORS.light}
          allowFontScaling={false}
          style={styles.count}
        >
          {count}
        </Text>
      </Animated.View>
      <Text variant="section" color="onImage">
        {t("round.ready")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", gap: spacing.xl },
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: CINEMA_COLORS.light,
    backgroundColor: withAlpha(CINEMA_COLORS.bottom, 0.55),
  },
  innerRing: {
    position: "absolute",
    inset: 10,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: LINE_COLOR,
  },
  horizontalLine: { position: "absolute", width: "100%", height: 2, backgroundColor: LINE_COLOR },
  verticalLine: { position: "absolute", width: 2, height: "100%", backgroundColor: LINE_COLOR },
  count: { fontSize: 96, lineHeight: 112 },
});
