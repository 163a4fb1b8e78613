import { SEED_WEIGHTS } from "@backrow/domain/deck";
import { matchesDeckFilter } from "@backrow/domain/deckFilter";
import { AppError } from "@backrow/domain/errors";
import { getLimits } from "@backrow/domain/limits";
import { createSelectionScorer, getBaseScore } from "@backrow/domain/selection";
import { getTitleSummary } from "@backrow/domain/titles";
import { readFriendFavorites } from "./friendFavorites.js";
import { scoreNeighbors } from "./neighbors/score.js";
import { readNeighbors } from "./neighbors/store.js";
import { getReason } from "./reason.js";
import { selectPoolTitles } from "./selectPool.js";

function assertFilterAllowed({ serviceIds }, limits) {
  if (serviceIds.length > 0 && !limits.platformFilter) {
    throw new AppError(
      "platformFilter-limit",
      `filter.serviceIds must be empty without Pro, received ${serviceIds.join(", ")}`,
    );
  }
}

async function findCandidateTitles(catalog, { filter, excludedTitleIds, seeds }, country) {
  const { titles } = await catalog.getIndex();
  const excludedIds = new Set([...excludedTitleIds, ...seeds.map(({ titleId }) => titleId)]);
  const matchingTitles = titles.filter(
    (title) => !excludedIds.has(title.id) && matchesDeckFilter(title, filter),
  );
  if (filter.serviceIds.length === 0) {
    return matchingTitles;
  }
  const availableIds = await catalog.getTitleIdsOnServices(country, filter.serviceIds);
  return matchingTitles.filter(({ id }) => availableIds.has(id));
}

async function readNeighborScores(context, seeds, candidateTitles) {
  const [{ titlesById }, neighborsByTitleId] = await Promise.all([
    context.catalog.getIndex(),
    readNeighbors(context),
  ]);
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

function getSubscriptionServiceIds(offers) {
  return offers.filter(({ kind }) => kind === "subscription").map(({ serviceId }) => serviceId);
}

/** Returns about 300 cards, from which the phone selects and ranks after each swipe. */
export async function getDeckPool(context, { userId, user, input }) {
  const { filter, genreWeights, seeds } = input;
  assertFilterAllowed(filter, getLimits(user, context.getNow()));

  const [candidateTitles, friendNamesByTitleId] = await Promise.all([
    findCandidateTitles(context.catalog, input, user.country),
    readFriendFavorites(context.firestore, userId),
  ]);
  const neighborScores = await readNeighborScores(context, seeds, candidateTitles);
  const getTitleBaseScore = (title) =>
    getBaseScore(title, {
      neighborScore: neighborScores.get(title.id)?.score ?? 0,
      friendCount: friendNamesByTitleId[title.id]?.length ?? 0,
    });
  const getSelectionScore = createSelectionScorer({ genreWeights, recentSwipes: [] });
  const poolTitles = selectPoolTitles(candidateTitles, (title) =>
    getSelectionScore({ genres: title.genres, baseScore: getTitleBaseScore(title) }),
  );

  const poolTitleIds = poolTitles.map(({ id }) => id);
  const offersByTitleId = await context.catalog.getAvailability(poolTitleIds, user.country);
  const cards = poolTitles.map((title) => ({
    ...getTitleSummary(title),
    language: title.language,
    serviceIds: getSubscriptionServiceIds(offersByTitleId.get(title.id) ?? []),
    baseScore: getTitleBaseScore(title),
    reason: getReason(title, {
      friendNames: friendNamesByTitleId[title.id] ?? [],
      seed: neighborScores.get(title.id)?.seed ?? null,
      genreWeights,
    }),
  }));
  return { cards };
}
