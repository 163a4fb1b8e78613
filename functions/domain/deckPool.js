import { z } from "zod";
import { deckFilterSchema } from "./deckFilter.js";
import { genreSchema } from "./genres.js";
import { MAX_GENRE_WEIGHT, MIN_GENRE_WEIGHT } from "./taste.js";
import { titleIdSchema } from "./titles.js";

export const MAX_EXCLUDED_TITLE_COUNT = 50_000;
export const MAX_SEEDS_PER_KIND = 200;
export const SKIP_EXCLUSION_DAYS = 90;

/** A seed is a title that the user liked. Its kind sets how much its neighbors count. */
export const SEED_WEIGHTS = { favorite: 2, rated: 1, saved: 1 };
const SEED_KINDS = Object.keys(SEED_WEIGHTS);

/** The review stars that count as liking a title. */
export const HIGH_STAR_RATINGS = [4, 4.5, 5];

export const deckPoolRequestSchema = z.object({
  filter: deckFilterSchema,
  genreWeights: z.partialRecord(
    genreSchema,
    z.number().min(MIN_GENRE_WEIGHT).max(MAX_GENRE_WEIGHT),
  ),
  seeds: z
    .array(z.object({ titleId: titleIdSchema, kind: z.enum(SEED_KINDS) }))
    .max(SEED_KINDS.length * MAX_SEEDS_PER_KIND),
  excludedTitleIds: z.array(titleIdSchema).max(MAX_EXCLUDED_TITLE_COUNT),
});
