import { omitBy } from "es-toolkit";
import { mapGenres, mapLanguage } from "./vocabulary.js";

const UNRATED_LABELS = ["not rated", "unrated"];

function parseList(text) {
  return text ? text.split(", ") : [];
}

/** Returns the leading number of "192,784" or "79 min", or null. */
function parseNumber(text = "") {
  const number = Number.parseFloat(text.replaceAll(",", ""));
  return Number.isNaN(number) ? null : number;
}

function parseAgeRating(label) {
  return label && !UNRATED_LABELS.includes(label.toLowerCase()) ? label : null;
}

export function getMovieId(imdbId) {
  return `omdb:${imdbId}`;
}

export function getMovieImdbId(movieId) {
  return movieId.replace("omdb:", "");
}

/** Maps an OMDb record to a title. Returns null for a series, an adult film or an undated film. */
export function mapOmdbMovie(response) {
  const record = omitBy(response, (value) => value === "N/A");
  const providerGenres = parseList(record.Genre);
  const year = parseNumber(record.Year);
  if (record.Type !== "movie" || providerGenres.includes("Adult") || year === null) {
    return null;
  }
  return {
    id: getMovieId(record.imdbID),
    type: "movie",
    name: record.Title,
    year,
    genres: mapGenres(providerGenres),
    rating: parseNumber(record.imdbRating),
    posterUrl: record.Poster?.replace(/^http:/, "https:") ?? null,
    runtimeMinutes: parseNumber(record.Runtime),
    plot: record.Plot ?? null,
    imdbId: record.imdbID,
    ageRating: parseAgeRating(record.Rated),
    language: mapLanguage(parseList(record.Language)[0]),
    directors: parseList(record.Director),
    cast: parseList(record.Actors),
    networks: [],
    webChannel: null,
    popularity: parseNumber(record.imdbVotes) ?? 0,
  };
}
