import { compact } from "es-toolkit";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { showErrorToast } from "../components/common/toast";
import { describeCard } from "../components/discover/cardText";
import { playHaptic } from "../services/haptics";
import { prefetchPosters } from "../services/posters";
import { deckActions, selectDeck } from "../store/deckSlice";
import {
  changeDeckFilter,
  dismissSwipeHint,
  refreshPool,
  swipeCard,
  undoLastSwipe,
} from "../store/deckThunks";
import { startDeck } from "../store/startDeck";
import { useQuota } from "./useQuota";

/** Runs the deck while the caller is mounted. Returns its state and the user's actions on it. */
export function useDeck() {
  const { t } = useTranslation("discover");
  const dispatch = useDispatch();
  const deck = useSelector(selectDeck);
  const { remainingCount } = useQuota("swipes");
  const { queue, undoableSwipe } = deck;
  const isLimitShown = deck.wasSwipeRefused && remainingCount === 0;

  useEffect(() => dispatch(startDeck()), [dispatch]);

  useEffect(() => prefetchPosters(queue), [queue]);

  useEffect(() => {
    if (undoableSwipe) {
      const closeWindow = () => dispatch(deckActions.undoWindowClosed());
      const timer = setTimeout(closeWindow, undoableSwipe.expiresAt - Date.now());
      return () => clearTimeout(timer);
    }
  }, [undoableSwipe, dispatch]);

  useEffect(() => {
    if (isLimitShown) {
      playHaptic("error");
      AccessibilityInfo.announceForAccessibility(t("remainingSwipes", { count: 0 }));
    }
  }, [isLimitShown, t]);

  const runThunk = (thunk) => dispatch(thunk).catch(showErrorToast);

  // The screen reader's focus stays on the pressed button, so it would not read the new top card.
  function announceResult(result, topCard) {
    const nextCardText = topCard && t("card.next", { description: describeCard(topCard, t) });
    AccessibilityInfo.announceForAccessibility(compact([result, nextCardText]).join(". "));
  }

  return {
    deck,
    isLimitShown,
    async swipeCard(card, action) {
      playHaptic("impact");
      const isRecorded = await runThunk(swipeCard({ titleId: card.id, action }));
      if (isRecorded) {
        announceResult(t(`results.${action}`, { name: card.name }), queue[1]);
      }
      return isRecorded;
    },
    async undoSwipe() {
      if (await runThunk(undoLastSwipe())) {
        announceResult(t("results.undo"), undoableSwipe.card);
      }
    },
    changeFilter: (filter) => runThunk(changeDeckFilter(filter)),
    dismissHint: () => runThunk(dismissSwipeHint()),
    refreshPool: () => runThunk(refreshPool()),
  };
}
