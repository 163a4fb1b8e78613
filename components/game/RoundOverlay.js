import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { usePulseStyle } from "../../hooks/usePulseStyle";
import { playHaptic } from "../../services/haptics";
import { radius, spacing, withAlpha } from "../../theme";
import { CINEMA_COLORS } from "../../theme/polls";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

const DIAL_SIZE = 168;
const LINE_COLOR = withAlpha(CINEMA_COLORS.light, 0.25);

/** A film leader's dial, which shows count before the round and a flag after it. */
export function RoundOverlay({ count, message }) {
  const pulseStyle = usePulseStyle(count);

  useEffect(() => {
    playHaptic("selection");
    AccessibilityInfo.announceForAccessibility(String(count ?? message));
  }, [count, message]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.dial, pulseStyle]}>
        <View style={styles.horizontalLine} />
        <View style={styles.verticalLine} />
        <View style={styles.innerRing} />
        {count ? (
          <Text
            variant="display"
            color={CINEMA_COLORS.light}
            allowFontScaling={false}
            style={styles.count}
          >
            {count}
          </Text>
        ) : (
          <Icon name="flag" size={76} color={CINEMA_COLORS.light} />
        )}
      </Animated.View>
      <Text variant="heading" color="onImage">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    pointerEvents: "none",
  },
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
