import { z } from "zod";
import { GENRES, genreSchema } from "./genres.js";
import { TITLE_TYPES } from "./titles.js";
import { subscribedServicesSchema } from "./users.js";

const yearSchema = z.int().min(1870).max(2200);

export const deckFilterSchema = z
  .object({
    genres: z.array(genreSchema).max(GENRES.length),
    minYear: yearSchema.nullable(),
    maxYear: yearSchema.nullable(),
    minRating: z.number().min(0).max(10).nullable(),
    type: z.enum(TITLE_TYPES).nullable(),
    maxRuntimeMinutes: z.int().min(1).max(600).nullable(),
    language: z.string().min(1).max(40).nullable(),
    serviceIds: subscribedServicesSchema,
  })
  .refine(({ minYear, maxYear }) => minYear === null || maxYear === null || minYear <= maxYear, {
    path: ["maxYear"],
    message: "maxYear must not be less than minYear",
  });

/** An empty array or null accepts every title. */
export const EMPTY_DECK_FILTER = {
  genres: [],
  minYear: null,
  maxYear: null,
  minRating: null,
  type: null,
  maxRuntimeMinutes: null,
  language: null,
  serviceIds: [],
};

function isAtLeast(value, minimum) {
  return minimum === null || (value !== null && value >= minimum);
}

function isAtMost(value, maximum) {
  return maximum === null || (value !== null && value <= maximum);
}

/**
 * Tests every criterion but serviceIds, which needs availability data. A title whose value is
 * unknown fails a criterion on that value.
 */
export function matchesDeckFilter(title, filter) {
  return (
    (filter.genres.length === 0 || title.genres.some((genre) => filter.genres.includes(genre))) &&
    (filter.type === null || title.type === filter.type) &&
    (filter.language === null || title.language === filter.language) &&
    isAtLeast(title.year, filter.minYear) &&
    isAtMost(title.year, filter.maxYear) &&
    isAtLeast(title.rating, filter.minRating) &&
    isAtMost(title.runtimeMinutes, filter.maxRuntimeMinutes)
  );
}

/** The year range counts as one criterion. */
export function countFilterCriteria(filter) {
  return [
    filter.genres.length > 0,
    filter.minYear !== null || filter.maxYear !== null,
    filter.minRating !== null,
    filter.type !== null,
    filter.maxRuntimeMinutes !== null,
    filter.language !== null,
    filter.serviceIds.length > 0,
  ].filter(Boolean).length;
}
