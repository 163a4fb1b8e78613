import { EMPTY_DECK_FILTER } from "@backrow/domain/deckFilter";
import { applySwipe, rebuildQueue, revertSwipe } from "@backrow/domain/deckQueue";
import { UNDO_WINDOW_MS } from "@backrow/domain/mutations/schema";
import { createSlice, original } from "@reduxjs/toolkit";
import { differenceBy, unionBy } from "es-toolkit";
import { connectivityChanged } from "./connectivitySlice";

/** The top card and the one underneath. */
export const VISIBLE_CARD_COUNT = 2;

const initialState = {
  isRestored: false,
  filter: EMPTY_DECK_FILTER,
  hasSeenHint: false,
  // The pool's unswiped cards, and the `{ filter, country, cardCount, fetchedAt }` of its request.
  cards: [],
  poolInfo: null,
  isFetching: false,
  error: null,
  // The next cards, top card first.
  queue: [],
  recentSwipes: [],
  swipeCount: 0,
  // `{ mutationId, card, expiresAt }` of the latest swipe, until its undo window ends.
  undoableSwipe: null,
  wasSwipeRefused: false,
};

const getId = ({ id }) => id;

// Reducers that traverse the pool use original(state), which avoids an Immer draft for each card.
function updateDeck(state, changes, { genreWeights, keptCount = VISIBLE_CARD_COUNT }) {
  return rebuildQueue({ ...original(state), ...changes }, { genreWeights, keptCount });
}

export const deckSlice = createSlice({
  name: "deck",
  initialState,
  reducers: {
    deckRestored(state, { payload: { savedDeck, genreWeights } }) {
      return updateDeck(state, { ...savedDeck, isRestored: true }, { genreWeights });
    },
    poolRequested(state) {
      state.isFetching = true;
      state.error = null;
    },
    poolReceived(state, { payload: { pool, genreWeights } }) {
      const { queue, recentSwipes } = original(state);
      const cards = differenceBy(
        unionBy(pool.cards, queue.slice(0, VISIBLE_CARD_COUNT), getId),
        recentSwipes.map(({ card }) => card),
        getId,
      );
      return updateDeck(state, { ...pool, cards, isFetching: false }, { genreWeights });
    },
    deckFailed(state, { payload: error }) {
      state.isRestored = true;
      state.isFetching = false;
      state.error = error;
    },
    filterChanged(state, { payload: { filter, genreWeights } }) {
      return updateDeck(state, { filter, error: null }, { genreWeights, keptCount: 0 });
    },
    cardsExcluded(state, { payload: { titleIds, genreWeights } }) {
      const cards = original(state).cards.filter(({ id }) => !titleIds.includes(id));
      return updateDeck(state, { cards }, { genreWeights });
    },
    cardSwiped(state, { payload: { card, mutation, genreWeights } }) {
      const { id: mutationId, action, createdAt } = mutation;
      return {
        ...applySwipe(original(state), { card, action, genreWeights }),
        swipeCount: state.swipeCount + 1,
        undoableSwipe: { mutationId, card, expiresAt: createdAt + UNDO_WINDOW_MS },
        wasSwipeRefused: false,
        error: null,
      };
    },
    undoWindowClosed(state) {
      state.undoableSwipe = null;
    },
    swipeReverted(state, { payload: card }) {
      return { ...revertSwipe(original(state), card), swipeCount: state.swipeCount - 1 };
    },
    swipeRefused(state) {
      state.wasSwipeRefused = true;
    },
    hintDismissed(state) {
      state.hasSeenHint = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(connectivityChanged, (state) => {
      state.error = null;
    }),
  selectors: {
    selectDeckFilter: (state) => state.filter,
    selectDeckQueue: (state) => state.queue,
    selectUndoableSwipe: (state) => state.undoableSwipe,
  },
});

export const deckActions = deckSlice.actions;
export const selectDeck = deckSlice.selectSlice;
export const { selectDeckFilter, selectDeckQueue, selectUndoableSwipe } = deckSlice.selectors;
