import { z } from "zod";

export const MAX_REVIEW_LENGTH = 2000;

export const reviewFieldsSchema = z.object({
  stars: z.number().min(0.5).max(5).multipleOf(0.5),
  text: z.string().trim().max(MAX_REVIEW_LENGTH),
  hasSpoiler: z.boolean(),
});

export function buildReview({ userId, title, stars, text, hasSpoiler, createdAt }) {
  return { userId, titleId: title.id, title, stars, text, hasSpoiler, createdAt };
}
