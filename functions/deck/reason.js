import { maxBy } from "es-toolkit";

const MIN_TOP_RATING = 8.5;
const MIN_POPULAR_VOTE_COUNT = 50_000;

function getCatalogReasonType({ rating, popularity }) {
  if (popularity < MIN_POPULAR_VOTE_COUNT) {
    return "lesserKnown";
  }
  return rating >= MIN_TOP_RATING ? "topRated" : "popular";
}

/**
 * Returns the most personal true statement about why title is in the deck. friendNames are the
 * followees who favorited it, and seed is the liked title `{ kind, name }` that led to it, or null.
 */
export function getReason(title, { friendNames, seed, genreWeights }) {
  if (friendNames.length > 0) {
    return { type: "friends", count: friendNames.length, name: friendNames[0] };
  }
  if (seed) {
    return { type: seed.kind, name: seed.name };
  }
  const genre = maxBy(title.genres, (titleGenre) => genreWeights[titleGenre] ?? 0) ?? null;
  return { type: getCatalogReasonType(title), genre };
}
