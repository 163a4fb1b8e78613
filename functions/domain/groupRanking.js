import { mean } from "es-toolkit";
import { createGenreSimilarity } from "./ranking.js";

const SAVED_BONUS = 0.8;
const NEIGHBOR_FACTOR = 1;
const MEAN_SATISFACTION_FACTOR = 0.5;
const RATING_FACTOR = 0.06;
const POPULARITY_FACTOR = 0.03;
const SUBSCRIPTION_BONUS = 0.08;

/** A group meets for one evening, so a show must suit it better than a movie to rank higher. */
const MOVIE_BONUS = 0.2;

function hasTasteData({ genreWeights, savedTitleIds }) {
  return savedTitleIds.size > 0 || Object.values(genreWeights).some((weight) => weight > 0);
}

function createSatisfaction({ genreWeights, savedTitleIds, neighborScores }) {
  const getSimilarity = createGenreSimilarity(genreWeights);
  return (title) =>
    getSimilarity(title.genres) +
    (savedTitleIds.has(title.id) ? SAVED_BONUS : 0) +
    NEIGHBOR_FACTOR * (neighborScores.get(title.id)?.score ?? 0);
}

function getQuality({ rating, popularity }) {
  return RATING_FACTOR * (rating ?? 0) + POPULARITY_FACTOR * Math.log1p(popularity);
}

/** The minimum dominates; the mean separates titles that the least satisfied member rates alike. */
function getGroupSatisfaction(satisfactions) {
  return satisfactions.length === 0
    ? 0
    : Math.min(...satisfactions) + MEAN_SATISFACTION_FACTOR * mean(satisfactions);
}

/**
 * Returns titles, best first for the least satisfied of members, each
 * `{ genreWeights, savedTitleIds, neighborScores }`. A member without data has no effect.
 */
export function rankTitlesForGroup(titles, { members, subscribedTitleIds }) {
  const satisfactionFunctions = members.filter(hasTasteData).map(createSatisfaction);
  const getScore = (title) =>
    getGroupSatisfaction(satisfactionFunctions.map((getSatisfaction) => getSatisfaction(title))) +
    getQuality(title) +
    (title.type === "movie" ? MOVIE_BONUS : 0) +
    (subscribedTitleIds.has(title.id) ? SUBSCRIPTION_BONUS : 0);
  return titles
    .map((title) => ({ title, score: getScore(title) }))
    .sort((first, second) => second.score - first.score)
    .map(({ title }) => title);
}

/** Returns a genre of the title that every member is known to like, or null. */
export function findSharedGenre(title, members) {
  const isShared = (genre) => members.every(({ genreWeights }) => genreWeights[genre] > 0);
  return title.genres.find(isShared) ?? null;
}
