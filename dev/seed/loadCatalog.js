import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { compact } from "es-toolkit";
import { mapAvailabilityRows } from "../../functions/catalog/availability/availabilityDocuments.js";
import { sortByPopularity } from "../../functions/catalog/indexTitles.js";
import { mapOmdbMovie } from "../../functions/catalog/providers/omdbMapper.js";
import { mapTvmazeShow } from "../../functions/catalog/providers/tvmazeMapper.js";
import { createSampleAvailability } from "./sample/availability.js";
import { SAMPLE_MOVIES } from "./sample/movies.js";
import { SAMPLE_SHOWS } from "./sample/shows.js";

function readJsonLines(directory, fileName) {
  const lines = readFileSync(path.join(directory, fileName), "utf8").split("\n");
  return compact(lines).map((line) => JSON.parse(line));
}

/** Returns the directory's shows as TVmaze returns them with `embed=cast`. */
function readShowsWithCast(directory) {
  const extras = readJsonLines(directory, "show-extras.jsonl");
  const castByShowId = new Map(extras.map(({ tvmazeId, cast }) => [tvmazeId, cast]));
  return readJsonLines(directory, "shows.jsonl").map((show) => {
    const cast = (castByShowId.get(show.id) ?? []).map(({ name }) => ({ person: { name } }));
    return { ...show, _embedded: { cast } };
  });
}

function loadDirectoryCatalog(directory, posterBaseUrl) {
  function getPosterUrl({ imdbId, posterUrl }) {
    const fileName = `${imdbId}.jpg`;
    const isServed = posterBaseUrl && existsSync(path.join(directory, "posters", fileName));
    return isServed ? `${posterBaseUrl}/${fileName}` : posterUrl;
  }

  const titles = compact([
    ...readJsonLines(directory, "movies.jsonl").map(mapOmdbMovie),
    ...readShowsWithCast(directory).map(mapTvmazeShow),
  ]).map((title) => ({ ...title, posterUrl: getPosterUrl(title) }));
  const { documents } = mapAvailabilityRows(readJsonLines(directory, "availability.jsonl"), {
    titles,
    sourceName: "JustWatch",
  });
  return { titles: sortByPopularity(titles), availability: documents };
}

function loadSampleCatalog() {
  const titles = sortByPopularity([...SAMPLE_MOVIES, ...SAMPLE_SHOWS]);
  return { titles, availability: createSampleAvailability(titles) };
}

/**
 * Returns `{ titles, availability }` documents, most popular title first, from CATALOG_DIRECTORY
 * or else the sample catalog. POSTER_BASE_URL is the address that serves that directory's posters.
 */
export function loadDevCatalog({
  directory = process.env.CATALOG_DIRECTORY,
  posterBaseUrl = process.env.POSTER_BASE_URL,
} = {}) {
  return directory ? loadDirectoryCatalog(directory, posterBaseUrl) : loadSampleCatalog();
}
