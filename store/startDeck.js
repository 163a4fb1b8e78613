import { addListener } from "@reduxjs/toolkit";
import { millisecondsInHour } from "date-fns/constants";
import { isEqual } from "es-toolkit";
import { findExcludedCardIds, readSavedDeck } from "../services/deck";
import { serializeError } from "../services/errors";
import { watchLibrary } from "../services/library/watchLibrary";
import { selectGenreWeights, selectLimits } from "./accountSelectors";
import { selectUser, selectUserId } from "./accountSlice";
import { selectNow } from "./clockSlice";
import { selectIsOnline } from "./connectivitySlice";
import { deckActions, selectDeck, selectDeckFilter } from "./deckSlice";
import { changeDeckFilter, refreshPool } from "./deckThunks";

/** A pool is replaced after this many of its cards were swiped or entered the library. */
export const MAX_USED_CARD_COUNT = 25;
const MAX_POOL_AGE_MS = 6 * millisecondsInHour;

function selectIsPoolStale(state) {
  const { poolInfo, filter, cards } = selectDeck(state);
  return (
    poolInfo === null ||
    !isEqual(poolInfo.filter, filter) ||
    poolInfo.country !== selectUser(state).country ||
    selectNow(state) - poolInfo.fetchedAt > MAX_POOL_AGE_MS ||
    poolInfo.cardCount - cards.length >= MAX_USED_CARD_COUNT
  );
}

/** After a failure, the next swipe, filter change or reconnection clears the error and so retries. */
function selectShouldRefreshPool(state) {
  const { isRestored, isFetching, error } = selectDeck(state);
  const canFetch = isRestored && !isFetching && !error && selectIsOnline(state);
  return canFetch && Boolean(selectUser(state)) && selectIsPoolStale(state);
}

function selectHasLapsedPlatformFilter(state) {
  return selectDeckFilter(state).serviceIds.length > 0 && !selectLimits(state).platformFilter;
}

/** Removes the cards that enter the library from another screen, another device or an import. */
function startExclusionWatch(dispatch, getState, { database }) {
  const userId = selectUserId(getState());
  return watchLibrary(
    database,
    {
      collectionIds: ["items", "watchEntries", "reviews", "swipes"],
      read: () => findExcludedCardIds(database, userId, selectDeck(getState()).cards),
    },
    (titleIds) => {
      if (titleIds.length > 0) {
        const genreWeights = selectGenreWeights(getState());
        dispatch(deckActions.cardsExcluded({ titleIds, genreWeights }));
      }
    },
    (error) => dispatch(deckActions.deckFailed(serializeError(error))),
  );
}

/** Restores the saved deck and keeps it filled, once the session is ready. Returns a stop function. */
export function startDeck() {
  return (dispatch, getState, { database }) => {
    let isStopped = false;
    readSavedDeck(database, selectUserId(getState()))
      .then((savedDeck) => {
        if (!isStopped) {
          const genreWeights = selectGenreWeights(getState());
          dispatch(deckActions.deckRestored({ savedDeck, genreWeights }));
        }
      })
      .catch((error) => dispatch(deckActions.deckFailed(serializeError(error))));

    function addStateListener(selector, effect) {
      return dispatch(addListener({ predicate: () => selector(getState()), effect }));
    }

    const stopFunctions = [
      dispatch(startExclusionWatch),
      addStateListener(selectHasLapsedPlatformFilter, () =>
        dispatch(changeDeckFilter({ ...selectDeckFilter(getState()), serviceIds: [] })),
      ),
      addStateListener(selectShouldRefreshPool, () => dispatch(refreshPool())),
    ];
    return () => {
      isStopped = true;
      stopFunctions.forEach((stop) => stop());
    };
  };
}
