import { clamp } from "es-toolkit";
import { z } from "zod";
import { textSchema } from "./text.js";

export const MAX_REVIEW_LENGTH = 2000;
export const MAX_STARS = 5;
export const STAR_STEP = 0.5;

export const reviewFieldsSchema = z.object({
  stars: z.number().min(STAR_STEP).max(MAX_STARS).multipleOf(STAR_STEP),
  text: textSchema.max(MAX_REVIEW_LENGTH),
  hasSpoiler: z.boolean(),
});

/** Rounds any number up to a half star, within the range that a review allows. */
export function roundUpStars(stars) {
  return clamp(Math.ceil(stars / STAR_STEP) * STAR_STEP, STAR_STEP, MAX_STARS);
}

export function buildReview({ userId, title, stars, text, hasSpoiler, createdAt }) {
  return { userId, titleId: title.id, title, stars, text, hasSpoiler, createdAt };
}
