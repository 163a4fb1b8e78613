import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useAccount } from "../../hooks/useAccount";
import { useQuota } from "../../hooks/useQuota";
import { durations } from "../../theme";
import { AdSlot } from "../pro/AdSlot";

const CARDS_PER_AD = 10;
const MAX_SLOT_HEIGHT = 90;

/** Opens a banner above the stack after every tenth swipe of the day, until the next swipe. */
export function DeckAd() {
  const { limits } = useAccount();
  const { usedCount } = useQuota("swipes");
  const isVisible = limits.ads && usedCount > 0 && usedCount % CARDS_PER_AD === 0;
  const heightStyle = useAnimatedStyle(() => ({
    maxHeight: withTiming(isVisible ? MAX_SLOT_HEIGHT : 0, { duration: durations.sheet }),
  }));

  return (
    <Animated.View aria-hidden={!isVisible} style={[styles.slot, heightStyle]}>
      <AdSlot style={styles.banner} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { overflow: "hidden" },
  banner: { marginBottom: 10 },
});
