import { countBy, sumBy } from "es-toolkit";
import { createGenreSimilarity, getTopItems } from "./ranking.js";

export const CANDIDATE_COUNT = 10;

const RECENT_FAVORITE_COUNT = 3;
const MAX_COUNTED_FRIENDS = 3;

/** The weight of each term of the selection score. docs/deck.md explains the terms. */
const FACTORS = {
  genreSimilarity: 8,
  recentFavorites: 12,
  rating: 0.3,
  logPopularity: 1.5,
  neighbors: 40,
  friends: 2,
};

/** Returns the part of the selection score that does not change with a swipe. */
export function getBaseScore({ rating, popularity }, { neighborScore, friendCount }) {
  return (
    FACTORS.rating * (rating ?? 0) +
    FACTORS.logPopularity * Math.log1p(popularity) +
    FACTORS.neighbors * neighborScore +
    FACTORS.friends * Math.min(friendCount, MAX_COUNTED_FRIENDS)
  );
}

/** Returns a weight by genre: 1 when the last three favorites share it, and 1/4 when two do. */
function getRecentFavoriteWeights(recentSwipes) {
  const genres = recentSwipes
    .filter(({ action }) => action === "favorite")
    .slice(-RECENT_FAVORITE_COUNT)
    .flatMap(({ card }) => card.genres);
  return Object.fromEntries(
    Object.entries(countBy(genres, (genre) => genre)).map(([genre, count]) => [
      genre,
      ((count - 1) / (RECENT_FAVORITE_COUNT - 1)) ** 2,
    ]),
  );
}

/**
 * Returns the function that gives the selection score of a card, from its genres and baseScore.
 * recentSwipes holds `{ card, action }`, oldest first.
 */
export function createSelectionScorer({ genreWeights, recentSwipes }) {
  const getSimilarity = createGenreSimilarity(genreWeights);
  const recentWeights = getRecentFavoriteWeights(recentSwipes);
  return ({ genres, baseScore }) =>
    baseScore +
    FACTORS.genreSimilarity * getSimilarity(genres) +
    FACTORS.recentFavorites * sumBy(genres, (genre) => recentWeights[genre] ?? 0);
}

/** Returns the CANDIDATE_COUNT cards with the highest selection scores. */
export function getTopCandidates(cards, { genreWeights, recentSwipes }) {
  return getTopItems(cards, CANDIDATE_COUNT, createSelectionScorer({ genreWeights, recentSwipes }));
}
