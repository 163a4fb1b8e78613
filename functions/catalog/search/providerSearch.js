import { getProviderId } from "@backrow/domain/providers";
import { normalizeName } from "@backrow/domain/titleNames";
import { readCachedLookups, runLookups, writeCachedLookups } from "../lookupCache.js";
import { createMovieIdLookup, createShowNameLookup, getLookupKey } from "../lookups.js";
import { getUserConsumer } from "../omdbBudget.js";
import { sendProviderRequests } from "../providerRequests.js";
import { getMovieId } from "../providers/omdbMapper.js";

const TIMEOUT_MS = 10_000;

/** An OMDb search returns no genres or ratings, so each new movie costs one more request. */
const MAX_NEW_MOVIE_COUNT = 4;

/** Returns the titleIds that OMDb lists for query, or null when it gave no answer. */
async function searchMovieIds(context, query, options) {
  const key = getLookupKey(["omdb", "search", normalizeName(query)]);
  const cachedLookups = await readCachedLookups(context, [key]);
  if (cachedLookups.has(key)) {
    return cachedLookups.get(key);
  }
  const request = { key, provider: "omdb", send: ({ omdb }) => omdb.searchImdbIds(query) };
  const responses = await sendProviderRequests(context, [request], options);
  if (!responses.has(key)) {
    return null;
  }
  const titleIds = responses.get(key).map(getMovieId);
  await writeCachedLookups(context, [[key, titleIds]]);
  return titleIds;
}

/**
 * Searches both providers and caches what they find. Returns `{ titles, isComplete }`; isComplete
 * is false when an outage or userId's OMDb budget left a request unanswered.
 */
export async function searchProviders(context, query, userId) {
  const options = { consumer: getUserConsumer(userId), deadline: context.getNow() + TIMEOUT_MS };
  const { titlesById } = await context.catalog.getIndex();

  async function fetchTitles(lookups) {
    const responses = await runLookups(context, lookups, options);
    const isComplete = lookups.every(({ key }) => responses.has(key));
    return { titles: [...responses.values()].flat(), isComplete };
  }

  async function searchMovies() {
    const titleIds = await searchMovieIds(context, query, options);
    if (titleIds === null) {
      return { titles: [], isComplete: false };
    }
    const newIds = titleIds.filter((id) => !titlesById.has(id)).slice(0, MAX_NEW_MOVIE_COUNT);
    return fetchTitles(newIds.map(getProviderId).map(createMovieIdLookup));
  }

  const [movies, shows] = await Promise.all([
    searchMovies(),
    fetchTitles([createShowNameLookup(query)]),
  ]);
  return {
    titles: [...movies.titles, ...shows.titles],
    isComplete: movies.isComplete && shows.isComplete,
  };
}
