import { parseInput } from "@backrow/domain/errors";
import { z } from "zod";
import { createOmdbClient } from "./providers/omdbClient.js";
import { createTvmazeClient } from "./providers/tvmazeClient.js";

const FREE_KEY_DAILY_LIMIT = 1000;

/** The runtime sets these environment variables only in functions that list them in `secrets`. */
export const CATALOG_SECRETS = ["OMDB_API_KEY"];

const settingsSchema = z.object({
  OMDB_API_KEY: z.string().default(""),
  OMDB_DAILY_LIMIT: z.coerce.number().int().positive().default(FREE_KEY_DAILY_LIMIT),
});

export function createConfiguredCatalogProviders() {
  const settings = parseInput(settingsSchema, process.env);
  return {
    omdb: createOmdbClient({
      apiKey: settings.OMDB_API_KEY,
      dailyRequestLimit: settings.OMDB_DAILY_LIMIT,
    }),
    tvmaze: createTvmazeClient(),
  };
}
