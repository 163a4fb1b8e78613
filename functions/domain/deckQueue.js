import { compact, intersection } from "es-toolkit";
import { matchesDeckFilter } from "./deckFilter.js";
import { rankCandidates } from "./ranking.js";
import { getTopCandidates } from "./selection.js";

/** After this many consecutive cards of one type or genre, the next card is of another. */
const MAX_RUN_LENGTH = 5;

/** A favorite stops steering the selection after this many later swipes. */
export const RECENT_SWIPE_COUNT = 15;

/** Returns the cards that satisfy predicate, or all cards when none does. */
function preferCards(cards, predicate) {
  const preferredCards = cards.filter(predicate);
  return preferredCards.length > 0 ? preferredCards : cards;
}

/** Returns the cards that may follow previousCards without exceeding MAX_RUN_LENGTH. */
function getEligibleCards(cards, previousCards) {
  const run = previousCards.slice(-MAX_RUN_LENGTH);
  if (run.length < MAX_RUN_LENGTH) {
    return cards;
  }
  const sharedTypes = run.map(({ type }) => [type]).reduce(intersection);
  const sharedGenres = run.map(({ genres }) => genres).reduce(intersection);
  const cardsOfOtherType = preferCards(cards, ({ type }) => !sharedTypes.includes(type));
  return preferCards(
    cardsOfOtherType,
    ({ genres }) => !sharedGenres.some((genre) => genres.includes(genre)),
  );
}

function isOnServices(card, serviceIds) {
  return serviceIds.length === 0 || card.serviceIds.some((id) => serviceIds.includes(id));
}

/**
 * Returns deck, `{ cards, filter, queue, recentSwipes }`, with a new queue: its first keptCount
 * cards in their positions, if they are still in the deck, and then the ranked candidates.
 */
export function rebuildQueue(deck, { genreWeights, keptCount }) {
  const { filter, recentSwipes } = deck;
  const cards = deck.cards.filter(
    (card) => matchesDeckFilter(card, filter) && isOnServices(card, filter.serviceIds),
  );
  const keptIds = deck.queue.slice(0, keptCount).map(({ id }) => id);
  const keptCards = compact(keptIds.map((keptId) => cards.find(({ id }) => id === keptId)));
  const eligibleCards = getEligibleCards(
    cards.filter(({ id }) => !keptIds.includes(id)),
    [...recentSwipes.map(({ card }) => card), ...keptCards],
  );
  const candidates = getTopCandidates(eligibleCards, { genreWeights, recentSwipes });
  return { ...deck, queue: [...keptCards, ...rankCandidates(candidates, genreWeights)] };
}

/**
 * Returns deck after a swipe on card. genreWeights already includes the swipe. The card that was
 * visible underneath becomes the top card.
 */
export function applySwipe(deck, { card, action, genreWeights }) {
  const isOtherCard = ({ id }) => id !== card.id;
  return rebuildQueue(
    {
      ...deck,
      cards: deck.cards.filter(isOtherCard),
      queue: deck.queue.filter(isOtherCard),
      recentSwipes: [...deck.recentSwipes, { card, action }].slice(-RECENT_SWIPE_COUNT),
    },
    { genreWeights, keptCount: 1 },
  );
}

/** Returns deck with the swiped card on top again. */
export function revertSwipe(deck, card) {
  return {
    ...deck,
    cards: [card, ...deck.cards],
    queue: [card, ...deck.queue],
    recentSwipes: deck.recentSwipes.filter((swipe) => swipe.card.id !== card.id),
  };
}
