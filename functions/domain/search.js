import { z } from "zod";

export const MAX_QUERY_LENGTH = 100;
export const MAX_SEARCH_RESULT_COUNT = 30;

/** The number of titles in each section that is shown before the user types. */
export const SUGGESTION_COUNT = 6;

/** OMDb answers shorter queries with "Too many results." */
export const MIN_PROVIDER_QUERY_LENGTH = 3;

export const searchTitlesSchema = z.object({
  query: z.string().trim().max(MAX_QUERY_LENGTH),
  includeProviders: z.boolean().default(false),
});
