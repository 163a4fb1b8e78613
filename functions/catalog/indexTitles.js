import { pick } from "es-toolkit";

export const INDEX_FIELDS = [
  "id",
  "type",
  "name",
  "year",
  "genres",
  "rating",
  "posterUrl",
  "runtimeMinutes",
  "imdbId",
  "language",
  "ageRating",
  "popularity",
];

/** Returns the fields of a title that the in-memory index holds. */
export function getIndexTitle(title) {
  return pick(title, INDEX_FIELDS);
}

/** Returns a copy of titles with the most popular first. */
export function sortByPopularity(titles) {
  return [...titles].sort((first, second) => second.popularity - first.popularity);
}

/** Of several titles with one id, the last is kept. */
export function createIndex(titles) {
  const titlesById = new Map(titles.map((title) => [title.id, title]));
  return { titles: sortByPopularity(titlesById.values()), titlesById };
}
