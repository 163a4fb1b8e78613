import {
  createMovieIdLookup,
  createMovieNameLookup,
  createShowIdLookup,
  createShowNameLookup,
} from "../lookups.js";
import { getColonPrefixes, guessShowName } from "./episodeNames.js";
import { getExactKey } from "./nameKeys.js";
import { parseTitleQuery } from "./titleQuery.js";

function planIdLookups({ imdbId, type }) {
  if (imdbId === null) return [];
  if (type === "show") return [createShowIdLookup(imdbId)];
  return [createMovieIdLookup(imdbId), createShowIdLookup(imdbId)];
}

function planNameLookups({ names, year, type, canBeEpisode }) {
  // The last name is the original one, which providers know better than a translation.
  const name = names.at(-1) ?? "";
  const prefixes = canBeEpisode ? getColonPrefixes(name) : [];
  // "Show: Season 1: Episode" and "Show: Episode" give one lookup for all of a show's episodes.
  const showName = canBeEpisode ? guessShowName(name) : name;
  if (getExactKey(showName) === "") return [];

  const showLookup = createShowNameLookup(showName);
  const movieLookup = createMovieNameLookup(name, year);
  if (type === "show" || prefixes.length > 1) return [showLookup];
  if (year === null) return type === "movie" ? [movieLookup] : [movieLookup, showLookup];
  // OMDb's year filter is exact, so a year that is off by one needs a lookup without it.
  return [movieLookup, createMovieNameLookup(name, null), showLookup];
}

/** Returns the provider lookups that could match rawQuery, in the order in which to try them. */
export function planLookups(rawQuery) {
  const query = parseTitleQuery(rawQuery);
  return [...planIdLookups(query), ...planNameLookups(query)];
}

/** A guess is never final. A match by name alone is, unless rawQuery has an id or a year. */
export function isFinalResult(rawQuery, { matchedBy }) {
  if (matchedBy !== "name") {
    return matchedBy === "id" || matchedBy === "year";
  }
  const { year, imdbId } = parseTitleQuery(rawQuery);
  return year === null && imdbId === null;
}
