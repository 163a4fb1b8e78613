const RELEVANT_CARD_COUNT = 150;
export const CARDS_PER_GROUP = 15;

/**
 * Returns the RELEVANT_CARD_COUNT titles with the highest scores, plus the best CARDS_PER_GROUP of
 * each genre and type, so that the phone can follow a change of taste without another request.
 */
export function selectPoolTitles(titles, getScore) {
  const titlesByScore = titles
    .map((title) => ({ title, score: getScore(title) }))
    .sort((first, second) => second.score - first.score);
  const poolTitles = [];
  const countsByGroup = {};
  for (const { title } of titlesByScore) {
    const groups = [title.type, ...title.genres];
    const fillsGroup = groups.some((group) => (countsByGroup[group] ?? 0) < CARDS_PER_GROUP);
    if (poolTitles.length < RELEVANT_CARD_COUNT || fillsGroup) {
      poolTitles.push(title);
      for (const group of groups) {
        countsByGroup[group] = (countsByGroup[group] ?? 0) + 1;
      }
    }
  }
  return poolTitles;
}
