import { intersection, minBy } from "es-toolkit";
import { createGenreSimilarity, getTopItems } from "./ranking.js";

const CANDIDATE_COUNT = 10;

const RECENT_FAVORITE_COUNT = 3;
const MAX_COUNTED_FRIENDS = 3;

/** The weight of each term of the selection score. docs/deck.md explains the terms. */
const FACTORS = {
  genreSimilarity: 8,
  recentFavorites: 20,
  rating: 0.3,
  logPopularity: 2,
  neighbors: 80,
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

/** Returns the function that gives the selection score of a card, from its genres and baseScore. */
export function createSelectionScorer(genreWeights) {
  const getSimilarity = createGenreSimilarity(genreWeights);
  return ({ genres, baseScore }) => baseScore + FACTORS.genreSimilarity * getSimilarity(genres);
}

/**
 * Returns the genre that the last RECENT_FAVORITE_COUNT favorites share, or undefined. Of several,
 * the one that the fewest cards have is the most specific: Horror rather than Drama.
 */
function findRecentFavoriteGenre(cards, recentSwipes) {
  const genresByFavorite = recentSwipes
    .filter(({ action }) => action === "favorite")
    .slice(-RECENT_FAVORITE_COUNT)
    .map(({ card }) => card.genres);
  if (genresByFavorite.length < RECENT_FAVORITE_COUNT) {
    return undefined;
  }
  const countCards = (genre) => cards.filter(({ genres }) => genres.includes(genre)).length;
  return minBy(genresByFavorite.reduce(intersection), countCards);
}

/**
 * Returns the CANDIDATE_COUNT cards with the highest selection scores. recentSwipes holds
 * `{ card, action }`, oldest first.
 */
export function getTopCandidates(cards, { genreWeights, recentSwipes }) {
  const getSelectionScore = createSelectionScorer(genreWeights);
  const favoriteGenre = findRecentFavoriteGenre(cards, recentSwipes);
  const getBonus = ({ genres }) => (genres.includes(favoriteGenre) ? FACTORS.recentFavorites : 0);
  return getTopItems(cards, CANDIDATE_COUNT, (card) => getSelectionScore(card) + getBonus(card));
}
