import { matchesDeckFilter } from "@backrow/domain/deckFilter";
import { SEED_WEIGHTS } from "@backrow/domain/deckPool";
import { createSelectionScorer, getBaseScore } from "@backrow/domain/selection";
import { getTitleSummary } from "@backrow/domain/titles";
import { scoreNeighbors } from "./neighbors/score.js";
import { getReason } from "./reason.js";

const RELEVANT_CARD_COUNT = 150;

/** After ten swipes on one genre, the pool still holds ten candidates of it. */
const CARDS_PER_GROUP = 20;

/**
 * Returns the RELEVANT_CARD_COUNT titles with the highest scores, plus the best CARDS_PER_GROUP of
 * each genre and type, so that the phone can follow a change of taste without another request.
 */
function selectPoolTitles(titles, getScore) {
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

function getNeighborScores({ titlesById, neighborsByTitleId }, seeds, candidateTitles) {
  const weightedSeeds = seeds
    .filter(({ titleId }) => titlesById.has(titleId))
    .map(({ titleId, kind }) => ({
      titleId,
      kind,
      name: titlesById.get(titleId).name,
      weight: SEED_WEIGHTS[kind],
    }));
  const candidateIds = new Set(candidateTitles.map(({ id }) => id));
  return scoreNeighbors(neighborsByTitleId, weightedSeeds, (id) => candidateIds.has(id));
}

/**
 * Returns the cards for a pool request. sources holds the `titles` to choose from, the
 * index's `titlesById`, `neighborsByTitleId` and `friendNamesByTitleId`.
 */
export function buildPool(sources, { filter, genreWeights, seeds, excludedTitleIds }) {
  const excludedIds = new Set([...excludedTitleIds, ...seeds.map(({ titleId }) => titleId)]);
  const candidateTitles = sources.titles.filter(
    (title) => !excludedIds.has(title.id) && matchesDeckFilter(title, filter),
  );

  const neighborScores = getNeighborScores(sources, seeds, candidateTitles);
  const getFriendNames = ({ id }) => sources.friendNamesByTitleId[id] ?? [];
  const getTitleBaseScore = (title) =>
    getBaseScore(title, {
      neighborScore: neighborScores.get(title.id)?.score ?? 0,
      friendCount: getFriendNames(title).length,
    });
  const getSelectionScore = createSelectionScorer(genreWeights);
  const poolTitles = selectPoolTitles(candidateTitles, (title) =>
    getSelectionScore({ genres: title.genres, baseScore: getTitleBaseScore(title) }),
  );

  return poolTitles.map((title) => ({
    ...getTitleSummary(title),
    language: title.language,
    baseScore: getTitleBaseScore(title),
    reason: getReason(title, {
      friendNames: getFriendNames(title),
      seed: neighborScores.get(title.id)?.seed ?? null,
      genreWeights,
    }),
  }));
}
