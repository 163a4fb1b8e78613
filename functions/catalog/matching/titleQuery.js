import { splitFinalYear } from "@backrow/domain/titleNames";
import { compact, uniq } from "es-toolkit";

const MAX_NAME_LENGTH = 300;

/**
 * Returns the canonical form of a query. type is "movie", "show", "episode", or null when unknown.
 * An episode stands for its show, which shares neither its id nor its year. By default, only a query
 * with neither type nor year can be an episode.
 */
export function parseTitleQuery({ name, originalName, year, imdbId, type = null, canBeEpisode }) {
  const parsedNames = compact([name, originalName]).map((text) =>
    splitFinalYear(text.slice(0, MAX_NAME_LENGTH).trim()),
  );
  const names = uniq(parsedNames.map((parsedName) => parsedName.name));
  if (type === "episode") {
    return { names, year: null, imdbId: null, type: "show", canBeEpisode: true };
  }
  const knownYear = year ?? parsedNames[0]?.year ?? null;
  return {
    names,
    year: knownYear,
    imdbId: imdbId ?? null,
    type,
    canBeEpisode: canBeEpisode ?? (type === null && knownYear === null),
  };
}
