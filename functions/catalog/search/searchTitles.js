import { MAX_SEARCH_RESULT_COUNT, MIN_PROVIDER_QUERY_LENGTH } from "@backrow/domain/search";
import { normalizeName } from "@backrow/domain/titleNames";
import { getTitleSummary } from "@backrow/domain/titles";
import { uniqBy } from "es-toolkit";
import { searchProviders } from "./providerSearch.js";

function createResponse(titles, providerStatus) {
  const uniqueTitles = uniqBy(titles, (title) => title.id).slice(0, MAX_SEARCH_RESULT_COUNT);
  return { titles: uniqueTitles.map(getTitleSummary), providerStatus };
}

/**
 * Returns `{ titles, providerStatus }`. Without includeProviders it answers from memory, so typing
 * spends no OMDb requests, and providerStatus says whether a second call is "recommended",
 * "optional" or "unsupported". With it, providerStatus is "complete" or "incomplete".
 */
export async function searchTitles(context, { userId, input: { query, includeProviders } }) {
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
