import { z } from "zod";
import { randomIdSchema } from "./ids.js";
import { textSchema } from "./text.js";

export const MIN_PROMPT_LENGTH = 3;
export const MAX_PROMPT_LENGTH = 300;
export const MAX_PICK_COUNT = 3;

/** How much of the user's taste accompanies a prompt. The consent sheet states the same numbers. */
export const SHARED_TASTE_LIMITS = { genreCount: 8, watchedCount: 30, favoriteCount: 100 };

export const aiPromptSchema = z.object({
  prompt: textSchema.min(MIN_PROMPT_LENGTH).max(MAX_PROMPT_LENGTH),
});

/** A retry reuses requestId, so a request whose response was lost is charged once. */
export const aiRequestSchema = aiPromptSchema.extend({
  requestId: randomIdSchema,
});
