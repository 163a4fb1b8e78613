import { MAX_EXCLUDED_TITLE_COUNT } from "@backrow/domain/deckPool";
import { readCachedValue, writeCachedValue } from "./cache";
import { callFunction } from "./callFunction";
import { findExcludedTitleIds, readExcludedTitleIds, readSeeds } from "./library/deckHistory";

const POOL_KEY = "deckPool";
const SETTINGS_KEY = "deckSettings";

export function findExcludedCardIds(database, userId, cards) {
  const titleIds = cards.map(({ id }) => id);
  return findExcludedTitleIds(database, { userId, now: Date.now(), titleIds });
}

async function omitExcludedCards(database, userId, pool) {
  const excludedIds = await findExcludedCardIds(database, userId, pool.cards);
  return { ...pool, cards: pool.cards.filter(({ id }) => !excludedIds.includes(id)) };
}

/**
 * Returns a pool, `{ cards, poolInfo }`. undoableTitleId is not used as a seed, because a reason
 * that names it would become false on Undo.
 */
export async function fetchDeckPool(
  { firebase, database },
  { userId, country, filter, genreWeights, undoableTitleId },
) {
  const [excludedTitleIds, seeds] = await Promise.all([
    readExcludedTitleIds(database, { userId, now: Date.now() }),
    readSeeds(database, userId),
  ]);
  const { cards } = await callFunction(firebase, "getDeckPool", {
    filter,
    genreWeights,
    excludedTitleIds,
    seeds: seeds.filter(({ titleId }) => titleId !== undoableTitleId),
  });
  // The library may have changed during the request.
  const pool = await omitExcludedCards(database, userId, { cards });
  // Omitted cards count as used and so bring the next request forward, unless it would repeat them.
  const isTruncated = excludedTitleIds.length === MAX_EXCLUDED_TITLE_COUNT;
  const cardCount = isTruncated ? pool.cards.length : cards.length;
  return { ...pool, poolInfo: { filter, country, cardCount, fetchedAt: Date.now() } };
}

export function saveDeckPool(database, pool) {
  return writeCachedValue(database, POOL_KEY, pool);
}

export function saveDeckSettings(database, settings) {
  return writeCachedValue(database, SETTINGS_KEY, settings);
}

/** Returns the saved settings and pool. A swipe does not rewrite the pool, so it is filtered here. */
export async function readSavedDeck(database, userId) {
  const [settings, pool] = await Promise.all([
    readCachedValue(database, SETTINGS_KEY),
    readCachedValue(database, POOL_KEY),
  ]);
  return { ...settings, ...(pool && (await omitExcludedCards(database, userId, pool))) };
}
