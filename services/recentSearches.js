import { uniqBy } from "es-toolkit";
import { readCachedValue, writeCachedValue } from "./cache";

const CACHE_KEY = "recentSearches";
const MAX_RECENT_SEARCH_COUNT = 6;

/** Returns the signed-in user's queries, newest first. */
export async function readRecentSearches(database) {
  return (await readCachedValue(database, CACHE_KEY)) ?? [];
}

export async function addRecentSearch(database, query) {
  const queries = [query, ...(await readRecentSearches(database))];
  const uniqueQueries = uniqBy(queries, (text) => text.toLowerCase());
  await writeCachedValue(database, CACHE_KEY, uniqueQueries.slice(0, MAX_RECENT_SEARCH_COUNT));
}

export async function clearRecentSearches(database) {
  await writeCachedValue(database, CACHE_KEY, []);
}
