import { createHash } from "node:crypto";
import { normalizeName } from "@backrow/domain/titleNames";
import { compact } from "es-toolkit";

/** Returns a hash, so that the lookup cache stores no text that a user typed. */
export function getLookupKey(keyParts) {
  return createHash("sha256").update(keyParts.join("|")).digest("hex");
}

/** A lookup is one provider request that returns an array of titles. */
function createLookup(provider, keyParts, fetchTitles) {
  return {
    provider,
    key: getLookupKey([provider, ...keyParts]),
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
