import { useCallback, useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { playHaptic } from "../services/haptics";
import { spacing } from "../theme";
import { CARD_EXIT_DURATION_MS, CARD_SPRING } from "../theme/discover";
import {
  SWIPE_DIRECTIONS,
  getDragAction,
  getDragProgress,
  getReleaseAction,
} from "../utils/swipeGesture";

const EXIT_WIDTH_FACTOR = 1.4;

// A released card is already moving. One that a button swipes starts from rest.
const RELEASE_TIMING = { duration: CARD_EXIT_DURATION_MS, easing: Easing.linear };
const REST_TIMING = { duration: CARD_EXIT_DURATION_MS, easing: Easing.quad };

/**
 * Moves one card on the UI thread. The card leaves when a drag commits or swipedAction is set, and
 * returns when swipedAction is cleared. While it is dragged, stackLift raises the cards underneath
 * by up to half a position. onSwipe resolves with whether the swipe was recorded.
 * `motion` holds `{ x, y, action, progress, exitProgress }`.
 */
export function useCardMotion({ position, stackLift, isTop, swipedAction, onSwipe }) {
  const cardWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const dragX = useSharedValue(0);
  const dragY = useSharedValue(0);
  const exitAction = useSharedValue(swipedAction ?? "skip");
  const exitProgress = useSharedValue(swipedAction ? 1 : 0);
  const isExiting = useSharedValue(Boolean(swipedAction));
  const wasPastThreshold = useSharedValue(false);

  const motion = useDerivedValue(() => {
    const direction = SWIPE_DIRECTIONS[exitAction.get()];
    const exitDistance = exitProgress.get() * EXIT_WIDTH_FACTOR * cardWidth;
    const x = dragX.get() + direction.x * exitDistance;
    const y = dragY.get() + direction.y * exitDistance;
    const progress = getDragProgress(x, y, cardWidth);
    return { x, y, action: getDragAction(x, y), progress, exitProgress: exitProgress.get() };
  });

  const animateExit = useCallback(
    (action, timing) => {
      "worklet";
      isExiting.set(true);
      exitAction.set(action);
      exitProgress.set(withTiming(1, timing));
    },
    [isExiting, exitAction, exitProgress],
  );

  const animateReturn = useCallback(() => {
    "worklet";
    isExiting.set(false);
    dragX.set(withSpring(0, CARD_SPRING));
    dragY.set(withSpring(0, CARD_SPRING));
    exitProgress.set(withSpring(0, CARD_SPRING));
    stackLift.set(withSpring(0, CARD_SPRING));
  }, [isExiting, dragX, dragY, exitProgress, stackLift]);

  useEffect(() => {
    if (swipedAction && !isExiting.get()) {
      animateExit(swipedAction, REST_TIMING);
    } else if (!swipedAction && isExiting.get()) {
      animateReturn();
    }
  }, [swipedAction, isExiting, animateExit, animateReturn]);

  async function commitSwipe(action) {
    if (!(await onSwipe(action))) {
      animateReturn();
    }
  }

  const panGesture = Gesture.Pan()
    .withTestId(`card-pan-${position}`)
    .enabled(isTop)
    .onUpdate(({ translationX, translationY }) => {
      const progress = getDragProgress(translationX, translationY, cardWidth);
      if (progress === 1 && !wasPastThreshold.get()) {
        scheduleOnRN(playHaptic, "selection");
      }
      wasPastThreshold.set(progress === 1);
      dragX.set(translationX);
      dragY.set(translationY);
      stackLift.set(progress / 2);
    })
    .onEnd((event, isSuccess) => {
      const action = isSuccess ? getReleaseAction(event, cardWidth) : null;
      if (action) {
        animateExit(action, RELEASE_TIMING);
        scheduleOnRN(commitSwipe, action);
      } else if (!isExiting.get()) {
        animateReturn();
      }
    });

  return { motion, panGesture, cardWidth };
}
