import {
  MAX_SEARCH_RESULT_COUNT,
  MIN_PROVIDER_QUERY_LENGTH,
  SUGGESTION_COUNT,
} from "@backrow/domain/search";
import { normalizeName } from "@backrow/domain/titleNames";
import { TITLE_TYPES, getTitleSummary } from "@backrow/domain/titles";
import { uniqBy } from "es-toolkit";
import { searchProviders } from "./providerSearch.js";

function createResponse(titles, providerStatus) {
  const uniqueTitles = uniqBy(titles, (title) => title.id).slice(0, MAX_SEARCH_RESULT_COUNT);
  return { titles: uniqueTitles.map(getTitleSummary), providerStatus };
}

async function getPopularTitles({ catalog }) {
  const { titles } = await catalog.getIndex();
  return TITLE_TYPES.flatMap((type) =>
    titles.filter((title) => title.type === type).slice(0, SUGGESTION_COUNT),
  );
}

/**
 * Returns `{ titles, providerStatus }`. Without includeProviders it answers from memory, so typing
 * spends no OMDb requests, and providerStatus says whether a second call is "recommended",
 * "optional" or "unsupported". With it, providerStatus is "complete" or "incomplete". An empty query
 * returns the most popular movies and shows.
 */
export async function searchTitles(context, { userId, input: { query, includeProviders } }) {
  if (query === "") {
    return createResponse(await getPopularTitles(context), "unsupported");
  }

  const isSupported = normalizeName(query).length >= MIN_PROVIDER_QUERY_LENGTH;
  if (isSupported && includeProviders) {
    const { titles: providerTitles, isComplete } = await searchProviders(context, query, userId);
    const { titles } = await context.catalog.searchIndex(query);
    return createResponse([...titles, ...providerTitles], isComplete ? "complete" : "incomplete");
  }

  const { titles, hasGoodMatch } = await context.catalog.searchIndex(query);
  if (!isSupported) {
    return createResponse(titles, "unsupported");
  }
  return createResponse(titles, hasGoodMatch ? "optional" : "recommended");
}
