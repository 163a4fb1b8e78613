import { splitFinalYear } from "@backrow/domain/titleNames";
import { compact, uniq } from "es-toolkit";
import { getNameBeforeSeason } from "./episodeNames.js";

const MAX_NAME_LENGTH = 300;

/**
 * Returns the canonical form of a query. type is "movie", "show", "episode", or null when unknown.
 * An episode stands for its show, which shares neither its id nor its year. Another query can be an
 * episode if it names a season, or has neither type nor year.
 */
export function parseTitleQuery({ name, originalName, year, imdbId, type = null }) {
  const parsedNames = compact([name, originalName]).map((text) =>
    splitFinalYear(text.slice(0, MAX_NAME_LENGTH).trim()),
  );
  const names = uniq(parsedNames.map((parsedName) => parsedName.name));
  if (type === "episode") {
    return { names, year: null, imdbId: null, type: "show", canBeEpisode: true };
  }
  const knownYear = year ?? parsedNames[0]?.year ?? null;
  const hasSeasonLabel = type !== "movie" && names.some(getNameBeforeSeason);
  return {
    names,
    year: knownYear,
    imdbId: imdbId ?? null,
    type,
    canBeEpisode: hasSeasonLabel || (type === null && knownYear === null),
  };
}
