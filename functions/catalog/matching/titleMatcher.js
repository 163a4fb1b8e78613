import { splitFinalYear } from "@backrow/domain/titleNames";
import { compact, uniq } from "es-toolkit";
import { sortByPopularity } from "../indexTitles.js";
import { getColonPrefixes, getNameBeforeSeason } from "./episodeNames.js";
import { getShortNames } from "./nameKeys.js";
import { createTitleFinder } from "./titleFinder.js";
import { parseTitleQuery } from "./titleQuery.js";

const MAX_ALTERNATIVE_COUNT = 4;

export const UNMATCHED_RESULT = {
  status: "unmatched",
  title: null,
  alternatives: [],
  isEpisode: false,
  matchedBy: null,
};

/** Takes the most popular of candidates. Returns null when there are none. */
function createResult(candidates, { matchedBy, hasConflict = false, isEpisode = false }) {
  if (candidates.length === 0) {
    return null;
  }
  const [title, ...alternatives] = sortByPopularity(uniq(candidates));
  const isUncertain = matchedBy === "guess" || hasConflict || alternatives.length > 0;
  return {
    status: isUncertain ? "uncertain" : "matched",
    title,
    alternatives: alternatives.slice(0, MAX_ALTERNATIVE_COUNT),
    isEpisode,
    matchedBy,
  };
}

/** Returns the candidates of that year or, when there are none, of the adjacent years. */
function filterByYear(candidates, year) {
  const exactMatches = candidates.filter((title) => title.year === year);
  return exactMatches.length > 0
    ? exactMatches
    : candidates.filter((title) => Math.abs(title.year - year) === 1);
}

function filterByType(candidates, type) {
  return type === null ? candidates : candidates.filter((title) => title.type === type);
}

function hasOtherImdbId(title, imdbId) {
  return imdbId !== null && title.imdbId !== null && title.imdbId !== imdbId;
}

/**
 * Returns `{ matchTitle(query) }` over titles. A query is
 * `{ name, originalName, year, imdbId, type }`; all but name are optional. It is matched by IMDb
 * id, then by name and year, then by name alone, then as an episode of a show.
 */
export function createTitleMatcher(titles) {
  const finder = createTitleFinder(titles);

  function matchByYear({ names, year, imdbId, type }) {
    if (year === null) {
      return null;
    }
    function matchAmong(candidates) {
      const eligibleTitles = filterByType(candidates, type).filter(
        (title) => !hasOtherImdbId(title, imdbId),
      );
      return createResult(filterByYear(eligibleTitles, year), { matchedBy: "year" });
    }
    return (
      matchAmong(finder.findByNames(names)) ??
      // In an adjacent year, a merely similar name is too often a sequel or another film.
      matchAmong(finder.findByLooseNames(names, year)) ??
      matchAmong(finder.findByShortNames(names, year))
    );
  }

  /** Guesses a miniseries listed as a movie, a misspelling, or a subtitle that the catalog omits. */
  function guessByYear({ names, year }) {
    if (year === null) {
      return null;
    }
    const mainTitles = names.flatMap((name) => getShortNames(name).slice(0, 1));
    const candidates = [
      ...filterByYear(finder.findByNames(names), year),
      ...finder.findByMisspelledNames(names, year),
      ...filterByType(finder.findByLooseNames(mainTitles, year), "movie"),
    ];
    return createResult(candidates, { matchedBy: "guess" });
  }

  function matchByName({ names, year, imdbId, type }) {
    const candidates = filterByType(finder.findByNames(names), type);
    const hasConflict = year !== null || candidates.some((title) => hasOtherImdbId(title, imdbId));
    return createResult(candidates, { matchedBy: "name", hasConflict });
  }

  /** prefix can end in a qualifier: "Doctor Who (2005)", "The Office (U.S.)". */
  function findShows(prefix) {
    const { name, year } = splitFinalYear(prefix);
    const shows = filterByType(
      finder.findByNames([name, name.replace(/\([A-Z.]+\)\s*$/, "")]),
      "show",
    );
    return year === null ? shows : filterByYear(shows, year);
  }

  function matchFirstShow(prefixes, matchedBy) {
    const shows = prefixes.map(findShows).find((candidates) => candidates.length > 0);
    return createResult(shows ?? [], { matchedBy, isEpisode: true });
  }

  function matchEpisode({ names, canBeEpisode }) {
    if (!canBeEpisode) {
      return null;
    }
    const showNames = compact(names.map(getNameBeforeSeason));
    // "Narcos: Mexico: Season 1" names its show in full, so the shorter "Narcos" may be another.
    const prefixMatchedBy = showNames.length > 0 ? "guess" : "name";
    return (
      matchFirstShow(showNames, "name") ??
      matchFirstShow(names.flatMap(getColonPrefixes), prefixMatchedBy)
    );
  }

  /** Guesses a name without a year that was typed from memory: "Godfather 2", "Matrix, The". */
  function guessByName({ names, year, type }) {
    if (year !== null || names.some(getNameBeforeSeason)) {
      return null;
    }
    const candidates = filterByType(finder.findByLooseNamesInAnyYear(names), type);
    return createResult(candidates, { matchedBy: "guess" });
  }

  function matchTitle(rawQuery) {
    const query = parseTitleQuery(rawQuery);
    return (
      createResult(finder.findByImdbId(query.imdbId), { matchedBy: "id" }) ??
      matchByYear(query) ??
      guessByYear(query) ??
      matchByName(query) ??
      matchEpisode(query) ??
      guessByName(query) ??
      UNMATCHED_RESULT
    );
  }

  return { matchTitle };
}
