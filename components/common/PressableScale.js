import { Pressable } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { durations } from "../../theme";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function PressableScale({
  pressedScale = 0.94,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePressIn(event) {
    scale.set(withTiming(pressedScale, { duration: durations.fast }));
    onPressIn?.(event);
  }

  function handlePressOut(event) {
    scale.set(withTiming(1, { duration: durations.fast }));
    onPressOut?.(event);
  }

  return (
    <AnimatedPressable
      accessibilityRole="button"
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
