import { z } from "zod";

export const TITLE_TYPES = ["movie", "show"];

export const titleIdSchema = z.string().regex(/^(omdb:tt\d{1,12}|tvm:\d{1,12})$/);

/** Returns the fields of a title that items, entries, reviews, events and polls embed. */
export function getTitleSummary({
  id,
  type,
  name,
  year,
  genres,
  rating,
  posterUrl,
  runtimeMinutes,
}) {
  return { id, type, name, year, genres, rating, posterUrl, runtimeMinutes };
}
