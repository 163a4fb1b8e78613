/** Keeps scores low while a user has few seeds, so that one save does not decide the whole deck. */
const SHRINKAGE = 12;

/**
 * Sums the neighbor weights of seeds, each `{ titleId, weight }`. Returns a Map from titleId to
 * `{ score, seed }`: a score from 0 to 1, and the seed that contributed most to it. Titles that
 * fail isCandidate are omitted and do not affect the scale.
 */
export function scoreNeighbors(neighborsByTitleId, seeds, isCandidate = () => true) {
  const totals = new Map();
  let maxSum = 0;
  for (const seed of seeds) {
    const neighbors = neighborsByTitleId.get(seed.titleId) ?? [];
    for (const [titleId, weight] of neighbors.filter(([id]) => isCandidate(id))) {
      const contribution = seed.weight * weight;
      const total = totals.get(titleId) ?? { sum: 0, maxContribution: 0, seed };
      total.sum += contribution;
      if (contribution > total.maxContribution) {
        total.maxContribution = contribution;
        total.seed = seed;
      }
      totals.set(titleId, total);
      maxSum = Math.max(maxSum, total.sum);
    }
  }
  return new Map(
    [...totals].map(([titleId, { sum, seed }]) => [
      titleId,
      { score: sum / (maxSum + SHRINKAGE), seed },
    ]),
  );
}
