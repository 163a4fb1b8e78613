import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue, useSharedValue, withSpring } from "react-native-reanimated";
import { VISIBLE_CARD_COUNT } from "../../store/deckSlice";
import { CARD_SPRING, MAX_STACK_DEPTH, STACK_OFFSET } from "../../theme/discover";
import { CardFrame } from "./CardFrame";
import { SwipeCard } from "./SwipeCard";
import { SwipeHint } from "./SwipeHint";

/** Swiped cards stay mounted, so that they finish their exit and can return on Undo. */
const SWIPED_CARD_COUNT = 2;

/**
 * A card's position counts the cards before it, swiped ones included, so a swipe changes no card's
 * position. Only topPosition moves, and no animation depends on when React renders.
 */
export function CardStack({ deck, onSwipe, onDismissHint }) {
  const { queue, recentSwipes, swipeCount, hasSeenHint } = deck;
  const restPosition = useSharedValue(swipeCount);
  const stackLift = useSharedValue(0);
  const topPosition = useDerivedValue(() => restPosition.get() + stackLift.get());

  useEffect(() => {
    restPosition.set(withSpring(swipeCount, CARD_SPRING));
    stackLift.set(withSpring(0, CARD_SPRING));
  }, [swipeCount, restPosition, stackLift]);

  const swipes = recentSwipes.slice(-SWIPED_CARD_COUNT);
  const layers = [...swipes, ...queue.slice(0, VISIBLE_CARD_COUNT).map((card) => ({ card }))]
    .map((layer, index) => ({ ...layer, position: swipeCount - swipes.length + index }))
    .reverse();
  const blankPosition = swipeCount + VISIBLE_CARD_COUNT;

  return (
    <View style={styles.stack}>
      {queue.length > VISIBLE_CARD_COUNT && (
        <CardFrame key={blankPosition} position={blankPosition} topPosition={topPosition} />
      )}
      {layers.map(({ card, action, position }) => (
        <SwipeCard
          key={card.id}
          card={card}
          position={position}
          topPosition={topPosition}
          stackLift={stackLift}
          isTop={position === swipeCount}
          swipedAction={action}
          onSwipe={(newAction) => onSwipe(card, newAction)}
        >
          {!hasSeenHint && position === 0 && <SwipeHint card={card} onDismiss={onDismissHint} />}
        </SwipeCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    bottom: MAX_STACK_DEPTH * STACK_OFFSET,
    pointerEvents: "box-none",
  },
});
