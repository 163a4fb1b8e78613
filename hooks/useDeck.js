import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { showErrorToast } from "../components/common/toast";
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

/** Runs the deck while the caller is mounted. Returns its state and the user's actions on it. */
export function useDeck() {
  const { t } = useTranslation("discover");
  const dispatch = useDispatch();
  const deck = useSelector(selectDeck);
  const { queue, undoableSwipe } = deck;

  useEffect(() => dispatch(startDeck()), [dispatch]);

  useEffect(() => prefetchPosters(queue), [queue]);

  useEffect(() => {
    if (undoableSwipe) {
      const closeWindow = () => dispatch(deckActions.undoWindowClosed());
      const timer = setTimeout(closeWindow, undoableSwipe.expiresAt - Date.now());
      return () => clearTimeout(timer);
    }
  }, [undoableSwipe, dispatch]);

  const runThunk = (thunk) => dispatch(thunk).catch(showErrorToast);

  return {
    deck,
    async swipeCard(card, action) {
      playHaptic("impact");
      const isRecorded = await runThunk(swipeCard({ titleId: card.id, action }));
      if (isRecorded) {
        AccessibilityInfo.announceForAccessibility(t(`results.${action}`, { name: card.name }));
      }
      return isRecorded;
    },
    undoSwipe: () => runThunk(undoLastSwipe()),
    changeFilter: (filter) => runThunk(changeDeckFilter(filter)),
    dismissHint: () => runThunk(dismissSwipeHint()),
    refreshPool: () => runThunk(refreshPool()),
  };
}
