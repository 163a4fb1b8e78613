import { sumBy } from "es-toolkit";

const RATING_FACTOR = 0.3;

function sumGenreWeights(genreWeights, genres) {
  return sumBy(genres, (genre) => genreWeights[genre] ?? 0);
}

/** Returns a function that gives the cosine, from -1 to 1, between genreWeights and its genres. */
export function createGenreSimilarity(genreWeights) {
  const weightNorm = Math.hypot(...Object.values(genreWeights));
  return (genres) => {
    const normProduct = weightNorm * Math.sqrt(genres.length);
    return normProduct === 0 ? 0 : sumGenreWeights(genreWeights, genres) / normProduct;
  };
}

/** Returns the sum of the title's genre weights plus 0.3 × its rating. */
export function getRankScore(title, genreWeights) {
  return sumGenreWeights(genreWeights, title.genres) + RATING_FACTOR * (title.rating ?? 0);
}

/** Returns candidates by descending rank score. Equal scores keep their order. */
export function rankCandidates(candidates, genreWeights) {
  return getTopItems(candidates, candidates.length, (title) => getRankScore(title, genreWeights));
}

/**
 * Returns the `count` items with the highest scores, highest first, without sorting the rest.
 * Equal scores keep their order.
 */
export function getTopItems(items, count, getScore) {
  const topEntries = [];
  for (const item of items) {
    const score = getScore(item);
    let index = topEntries.length;
    while (index > 0 && topEntries[index - 1].score < score) {
      index -= 1;
    }
    if (index < count) {
      topEntries.splice(index, 0, { item, score });
      topEntries.splice(count);
    }
  }
  return topEntries.map(({ item }) => item);
}
