import { getTopItems } from "@backrow/domain/ranking";
import { round } from "es-toolkit";

const MIN_SHARED_USER_COUNT = 3;
const MAX_NEIGHBOR_COUNT = 40;
const MAX_TITLE_COUNT = 10_000;

/** Returns the most liked titles as `{ titleId, userIndexes }`, most liked first. */
function getLikedTitles(likedTitleIdsByUser) {
  const titlesById = new Map();
  likedTitleIdsByUser.forEach((titleIds, userIndex) => {
    for (const titleId of titleIds) {
      if (!titlesById.has(titleId)) {
        titlesById.set(titleId, { titleId, userIndexes: [] });
      }
      titlesById.get(titleId).userIndexes.push(userIndex);
    }
  });
  return [...titlesById.values()]
    .filter(({ userIndexes }) => userIndexes.length >= MIN_SHARED_USER_COUNT)
    .sort((first, second) => second.userIndexes.length - first.userIndexes.length)
    .slice(0, MAX_TITLE_COUNT);
}

function computeTitleNeighbors(title, titles, titleIndexesByUser) {
  const sharedUserCounts = new Uint32Array(titles.length);
  const sharedWeights = new Float64Array(titles.length);
  const candidateIndexes = [];
  for (const userIndex of title.userIndexes) {
    const titleIndexes = titleIndexesByUser[userIndex];
    // A user who likes everything says little about any one pair.
    const userWeight = 1 / Math.sqrt(titleIndexes.length);
    for (const index of titleIndexes) {
      sharedWeights[index] += userWeight;
      sharedUserCounts[index] += 1;
      if (sharedUserCounts[index] === MIN_SHARED_USER_COUNT && titles[index] !== title) {
        candidateIndexes.push(index);
      }
    }
  }

  // Without the divisor, the most liked titles would be every title's neighbors.
  const getWeight = (index) => sharedWeights[index] / Math.sqrt(titles[index].userIndexes.length);
  const neighborIndexes = getTopItems(candidateIndexes, MAX_NEIGHBOR_COUNT, getWeight);
  return neighborIndexes.map((index) => [
    titles[index].titleId,
    round(getWeight(index) / getWeight(neighborIndexes[0]), 3),
  ]);
}

/**
 * Returns a Map from titleId to its `[neighborId, weight]` pairs, by descending weight from 1.
 * likedTitleIdsByUser holds one array of distinct title ids for each user. One row of the
 * co-occurrence matrix is in memory at a time.
 */
export function computeNeighbors(likedTitleIdsByUser) {
  const titles = getLikedTitles(likedTitleIdsByUser);
  const titleIndexesByUser = likedTitleIdsByUser.map(() => []);
  titles.forEach(({ userIndexes }, titleIndex) => {
    userIndexes.forEach((userIndex) => titleIndexesByUser[userIndex].push(titleIndex));
  });
  return new Map(
    titles
      .map((title) => [title.titleId, computeTitleNeighbors(title, titles, titleIndexesByUser)])
      .filter(([, neighbors]) => neighbors.length > 0),
  );
}
