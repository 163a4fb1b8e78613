import { useEffect } from "react";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { durations } from "../theme";

const PULSE_SCALE = 1.2;

/** Returns an animated style that enlarges its view briefly whenever value changes. */
export function usePulseStyle(value) {
  const scale = useSharedValue(1);

  useEffect(() => {
    scale.set(PULSE_SCALE);
    scale.set(withTiming(1, { duration: durations.bar }));
  }, [scale, value]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
