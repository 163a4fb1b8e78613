import { intersection } from "es-toolkit";
import { z } from "zod";
import { deckFilterSchema } from "./deckFilter.js";
import { genreSchema } from "./genres.js";
import { rankCandidates } from "./ranking.js";
import { getTopCandidates } from "./selection.js";
import { MAX_GENRE_WEIGHT, MIN_GENRE_WEIGHT } from "./taste.js";
import { titleIdSchema } from "./titles.js";

export const MAX_EXCLUDED_TITLE_COUNT = 50_000;
export const MAX_SEED_COUNT = 300;

/** A seed is a title that the user liked. Its kind sets how much its neighbors count. */
export const SEED_WEIGHTS = { favorite: 2, rated: 1, saved: 1 };

/** The review stars that count as liking a title. */
export const HIGH_STAR_RATINGS = [4, 4.5, 5];

/** After this many consecutive cards of one type or genre, the next card is of another. */
export const MAX_RUN_LENGTH = 5;

export const deckPoolRequestSchema = z.object({
  filter: deckFilterSchema,
  genreWeights: z.partialRecord(
    genreSchema,
    z.number().min(MIN_GENRE_WEIGHT).max(MAX_GENRE_WEIGHT),
  ),
  seeds: z
    .array(z.object({ titleId: titleIdSchema, kind: z.enum(Object.keys(SEED_WEIGHTS)) }))
    .max(MAX_SEED_COUNT),
  excludedTitleIds: z.array(titleIdSchema).max(MAX_EXCLUDED_TITLE_COUNT),
});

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

/**
 * Returns the next cards in order: visibleCards, which keep their positions, then the ranked
 * candidates among the other cards. It runs again after each swipe.
 */
export function buildQueue(cards, { visibleCards, genreWeights, recentSwipes }) {
  const visibleIds = visibleCards.map(({ id }) => id);
  const hiddenCards = cards.filter(({ id }) => !visibleIds.includes(id));
  const previousCards = [...recentSwipes.map(({ card }) => card), ...visibleCards];
  const eligibleCards = getEligibleCards(hiddenCards, previousCards);
  const candidates = getTopCandidates(eligibleCards, { genreWeights, recentSwipes });
  return [...visibleCards, ...rankCandidates(candidates, genreWeights)];
}
