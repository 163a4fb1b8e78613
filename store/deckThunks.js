import { fetchDeckPool, saveDeckPool, saveDeckSettings } from "../services/deck";
import { serializeError } from "../services/errors";
import { selectGenreWeights, selectQuota } from "./accountSelectors";
import { selectUser, selectUserId } from "./accountSlice";
import { deckActions, selectDeck, selectDeckQueue, selectUndoableSwipe } from "./deckSlice";
import { swipeTitle, undoSwipe } from "./libraryActions";
import { selectPendingMutations } from "./outboxSlice";

function saveSettings(dispatch, getState, { database }) {
  const { filter, hasSeenHint } = selectDeck(getState());
  return saveDeckSettings(database, { filter, hasSeenHint });
}

export function refreshPool() {
  return async (dispatch, getState, services) => {
    const state = getState();
    const userId = selectUserId(state);
    const isSameUser = () => selectUserId(getState()) === userId;
    dispatch(deckActions.poolRequested());
    try {
      const pool = await fetchDeckPool(services, {
        userId,
        country: selectUser(state).country,
        filter: selectDeck(state).filter,
        genreWeights: selectGenreWeights(state),
        undoableTitleId: selectUndoableSwipe(state)?.card.id,
      });
      if (isSameUser()) {
        dispatch(deckActions.poolReceived({ pool, genreWeights: selectGenreWeights(getState()) }));
        await saveDeckPool(services.database, pool);
      }
    } catch (error) {
      if (isSameUser()) {
        dispatch(deckActions.deckFailed(serializeError(error)));
      }
    }
  };
}

export function changeDeckFilter(filter) {
  return (dispatch, getState) => {
    dispatch(deckActions.filterChanged({ filter, genreWeights: selectGenreWeights(getState()) }));
    return dispatch(saveSettings);
  };
}

export function dismissSwipeHint() {
  return async (dispatch, getState) => {
    if (!selectDeck(getState()).hasSeenHint) {
      dispatch(deckActions.hintDismissed());
      await dispatch(saveSettings);
    }
  };
}

/**
 * Swipes the top card, and resolves with whether the swipe was recorded. titleId names the card
 * that the user saw, so a gesture that ends after the deck has changed swipes nothing.
 */
export function swipeCard({ titleId, action }) {
  return async (dispatch, getState) => {
    const [card] = selectDeckQueue(getState());
    if (card?.id !== titleId) {
      return false;
    }
    if (selectQuota(getState(), "swipes").remainingCount === 0) {
      dispatch(deckActions.swipeRefused());
      return false;
    }

    // swipeTitle updates the store at once, so the next card does not wait for SQLite.
    const insertion = dispatch(swipeTitle({ title: card, action }));
    const mutation = selectPendingMutations(getState()).at(-1);
    const genreWeights = selectGenreWeights(getState());
    dispatch(deckActions.cardSwiped({ card, mutation, genreWeights }));
    try {
      await insertion;
    } catch (error) {
      dispatch(deckActions.undoWindowClosed());
      dispatch(deckActions.swipeReverted(card));
      throw error;
    }
    await dispatch(dismissSwipeHint());
    return true;
  };
}

/** Resolves with whether a swipe was undone. */
export function undoLastSwipe() {
  return async (dispatch, getState) => {
    const swipe = selectUndoableSwipe(getState());
    dispatch(deckActions.undoWindowClosed());
    const isUndone = swipe !== null && (await dispatch(undoSwipe(swipe.mutationId)));
    if (isUndone) {
      dispatch(deckActions.swipeReverted(swipe.card));
    }
    return isUndone;
  };
}
