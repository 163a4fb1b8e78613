import { createHash } from "node:crypto";
import { normalizeName } from "@backrow/domain/titleNames";
import { compact } from "es-toolkit";

/**
 * A lookup is one provider request that returns an array of titles. Its key is a hash, so the
 * lookup cache stores no text that a user typed.
 */
function createLookup(provider, keyParts, fetchTitles) {
  return {
    provider,
    key: createHash("sha256")
      .update([provider, ...keyParts].join("|"))
      .digest("hex"),
    send: async (providers) => compact([await fetchTitles(providers[provider])].flat()),
  };
}

export function createMovieIdLookup(imdbId) {
  return createLookup("omdb", ["id", imdbId], (omdb) => omdb.getMovie(imdbId));
}

export function createMovieNameLookup(name, year) {
  return createLookup("omdb", ["name", normalizeName(name), year], (omdb) =>
    omdb.findMovie(name, year),
  );
}

export function createShowIdLookup(imdbId) {
  return createLookup("tvmaze", ["id", imdbId], (tvmaze) => tvmaze.findShowByImdbId(imdbId));
}

export function createShowNameLookup(name) {
  return createLookup("tvmaze", ["name", normalizeName(name)], (tvmaze) =>
    tvmaze.searchShows(name),
  );
}
