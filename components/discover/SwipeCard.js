import { SWIPE_ACTIONS } from "@backrow/domain/taste";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useCardMotion } from "../../hooks/useCardMotion";
import { MAX_TILT_DEGREES } from "../../theme/discover";
import { CardFace } from "./CardFace";
import { CardFrame } from "./CardFrame";
import { describeCard } from "./cardText";
import { SwipeStamp } from "./SwipeStamp";

const MAX_TILT_WIDTH_FRACTION = 0.7;
const MAX_PRESS_PROGRESS = 0.1;

export function SwipeCard({ card, topPosition, children, ...motionProps }) {
  const { position, isTop, onSwipe } = motionProps;
  const { t } = useTranslation("discover");
  const navigation = useNavigation();
  const { motion, panGesture, cardWidth } = useCardMotion(motionProps);

  const motionStyle = useAnimatedStyle(() => {
    const { x, y, exitProgress } = motion.get();
    const tilt = clamp(x / (MAX_TILT_WIDTH_FRACTION * cardWidth), -1, 1) * MAX_TILT_DEGREES;
    return {
      opacity: interpolate(exitProgress, [0.6, 1], [1, 0], "clamp"),
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${tilt}deg` }],
    };
  });

  function handlePress() {
    // The release of a drag is not a tap.
    if (motion.get().progress < MAX_PRESS_PROGRESS) {
      navigation.navigate("TitleDetail", { titleId: card.id });
    }
  }

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        aria-hidden={!isTop}
        style={[StyleSheet.absoluteFill, !isTop && styles.inactive, motionStyle]}
      >
        <CardFrame position={position} topPosition={topPosition}>
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={describeCard(card, t)}
            accessibilityHint={t("card.hint")}
            accessibilityActions={SWIPE_ACTIONS.map((name) => ({
              name,
              label: t(`actions.${name}`),
            }))}
            onAccessibilityAction={({ nativeEvent }) => onSwipe(nativeEvent.actionName)}
            onPress={handlePress}
            style={styles.pressable}
          >
            <CardFace card={card} />
          </Pressable>
          {children}
          {SWIPE_ACTIONS.map((action) => (
            <SwipeStamp key={action} action={action} motion={motion} />
          ))}
        </CardFrame>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: "none" },
  pressable: { flex: 1 },
});
