import { useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle, Defs, LinearGradient, Stop } from "react-native-svg";
import { useTheme } from "../../theme";
import { Text } from "../common/Text";

const SIZE = 84;
const STROKE_WIDTH = 8;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const FILL_DURATION_MS = 800;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function MatchRing({ percent, label }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const progress = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withTiming(percent / 100, { duration: FILL_DURATION_MS }));
  }, [percent, progress]);

  return (
    <View accessible accessibilityRole="image" accessibilityLabel={label} style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Defs>
            <LinearGradient id={gradientId} x1="1" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.favorite} />
              <Stop offset="0.5" stopColor={colors.pro} />
              <Stop offset="1" stopColor={colors.accent} />
            </LinearGradient>
          </Defs>
          <Circle {...CIRCLE} stroke={colors.skeleton} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={`url(#${gradientId})`}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="heading" allowFontScaling={false}>
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
