import { createAvailabilityReader } from "./availability/availabilityReader.js";
import { createIndexCache } from "./indexCache.js";
import { resolveTitles } from "./matching/resolveTitles.js";
import { createTitleSearcher } from "./search/titleSearcher.js";
import { readTitles } from "./titleStore.js";

/** Returns `context.catalog`, through which every feature reads titles and availability. */
export function createCatalog(context) {
  const searcher = createTitleSearcher();
  const catalog = {
    ...createIndexCache(context),
    ...createAvailabilityReader(context),
    getTitles: (titleIds) => readTitles(context.firestore, titleIds),
    searchIndex: async (query) => searcher.searchIndex(await catalog.getIndex(), query),
    resolveTitles: (queries, options) => resolveTitles({ ...context, catalog }, queries, options),
  };
  return catalog;
}
