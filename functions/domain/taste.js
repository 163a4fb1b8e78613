import { clamp } from "es-toolkit";

export const SWIPE_ACTIONS = ["watchlist", "favorite", "watched", "skip"];

export const MIN_GENRE_WEIGHT = -10;
export const MAX_GENRE_WEIGHT = 20;

const ONBOARDING_GENRE_WEIGHT = 3;
const WEIGHT_DELTAS = { favorite: 2, watchlist: 1, watched: 1, skip: -0.5 };

export function createGenreWeights(onboardingGenres) {
  return Object.fromEntries(onboardingGenres.map((genre) => [genre, ONBOARDING_GENRE_WEIGHT]));
}

/** Returns genreWeights after one swipe with `action` on a title that has `genres`. */
export function updateGenreWeights(genreWeights, genres, action) {
  const updatedWeights = { ...genreWeights };
  for (const genre of genres) {
    const weight = (genreWeights[genre] ?? 0) + WEIGHT_DELTAS[action];
    updatedWeights[genre] = clamp(weight, MIN_GENRE_WEIGHT, MAX_GENRE_WEIGHT);
  }
  return updatedWeights;
}

/** Returns genreWeights after a queued mutation of any type. */
export function applyMutationToGenreWeights(genreWeights, mutation, onboardingGenres) {
  switch (mutation.type) {
    case "swipe":
      return updateGenreWeights(genreWeights, mutation.title.genres, mutation.action);
    case "resetTaste":
      return createGenreWeights(onboardingGenres);
    default:
      return genreWeights;
  }
}
