import { createAvailabilityReader } from "./availability/availabilityReader.js";
import { createIndexCache } from "./indexCache.js";
import { resolveTitles } from "./matching/resolveTitles.js";
import { readTitles } from "./titleStore.js";

/** Returns `context.catalog`, through which every feature reads titles and availability. */
export function createCatalog(context) {
  const catalog = {
    ...createIndexCache(context),
    ...createAvailabilityReader(context),
    getTitles: (titleIds) => readTitles(context.firestore, titleIds),
    resolveTitles: (queries, options) => resolveTitles({ ...context, catalog }, queries, options),
  };
  return catalog;
}
