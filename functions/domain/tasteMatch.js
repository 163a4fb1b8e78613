import { clamp, meanBy, orderBy, sumBy, uniqBy } from "es-toolkit";
import { z } from "zod";
import { GENRES } from "./genres.js";
import { userIdSchema } from "./users.js";

export const tasteMatchSchema = z.object({ userId: userIdSchema });

/** A match is withheld unless both users have this many visible opinions. */
export const MIN_OPINION_COUNT = 5;

/** The number of shared titles at which they weigh as much as genres. */
const EQUAL_WEIGHT_TITLE_COUNT = 5;
const MIN_LIKED_VALUE = 0.5;
const SHARED_GENRE_COUNT = 3;
const SHARED_TITLE_COUNT = 4;

/**
 * Returns one `{ title, value }` per title, with value from -1 (1 star or less) to 1 (5 stars or a
 * favorite). A review takes precedence over a favorite.
 */
export function getOpinions({ favorites, reviews }) {
  const opinions = [
    ...reviews.map(({ title, stars }) => ({ title, value: clamp((stars - 3) / 2, -1, 1) })),
    ...favorites.map(({ title }) => ({ title, value: 1 })),
  ];
  return uniqBy(opinions, ({ title }) => title.id);
}

export function getOpinionGenreWeights(opinions) {
  const genreWeights = Object.fromEntries(GENRES.map((genre) => [genre, 0]));
  for (const { title, value } of opinions) {
    for (const genre of title.genres) {
      genreWeights[genre] += value;
    }
  }
  return genreWeights;
}

/** Returns the cosine of two users' genre weights, floored at 0, and the genres that both like. */
function compareGenres(weights, otherWeights) {
  const getProduct = (genre) => weights[genre] * otherWeights[genre];
  const norm = Math.hypot(...Object.values(weights)) * Math.hypot(...Object.values(otherWeights));
  const likedGenres = GENRES.filter((genre) => weights[genre] > 0 && otherWeights[genre] > 0);
  return {
    similarity: norm === 0 ? 0 : Math.max(0, sumBy(GENRES, getProduct) / norm),
    likedGenres: orderBy(likedGenres, [getProduct], ["desc"]),
  };
}

/** Returns the mean agreement, from 0 to 1, on titles that both rated, and those that both like. */
function compareTitles(opinions, otherOpinions) {
  const otherValues = new Map(otherOpinions.map(({ title, value }) => [title.id, value]));
  const pairs = opinions
    .filter(({ title }) => otherValues.has(title.id))
    .map(({ title, value }) => ({ title, value, otherValue: otherValues.get(title.id) }));
  const getAgreement = ({ value, otherValue }) => 1 - Math.abs(value - otherValue) / 2;
  return {
    count: pairs.length,
    similarity: pairs.length === 0 ? 0 : meanBy(pairs, getAgreement),
    likedTitles: pairs
      .filter(({ value, otherValue }) => Math.min(value, otherValue) >= MIN_LIKED_VALUE)
      .map(({ title }) => title),
  };
}

/** Returns `{ percent, sharedGenres, sharedTitles }`, or null when either user has too little data. */
export function computeTasteMatch(opinions, otherOpinions) {
  if (Math.min(opinions.length, otherOpinions.length) < MIN_OPINION_COUNT) {
    return null;
  }
  const genres = compareGenres(
    getOpinionGenreWeights(opinions),
    getOpinionGenreWeights(otherOpinions),
  );
  const titles = compareTitles(opinions, otherOpinions);
  const titleWeight = titles.count / (titles.count + EQUAL_WEIGHT_TITLE_COUNT);
  const similarity = titleWeight * titles.similarity + (1 - titleWeight) * genres.similarity;
  return {
    percent: Math.round(100 * similarity),
    sharedGenres: genres.likedGenres.slice(0, SHARED_GENRE_COUNT),
    sharedTitles: titles.likedTitles.slice(0, SHARED_TITLE_COUNT),
  };
}
