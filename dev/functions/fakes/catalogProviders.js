import { normalizeName } from "@backrow/domain/titleNames";
import { once } from "es-toolkit";
import { createConfiguredCatalogProviders } from "../../../functions/catalog/settings.js";
import { loadDevCatalog } from "../../seed/loadCatalog.js";

const SEARCH_PAGE_SIZE = 10;
const SHOW_PAGE_SIZE = 250;

/** Returns queries over the titles of one type. loadTitles runs at the first query. */
function createTitleTable(loadTitles, type) {
  const getTitles = once(() => loadTitles().filter((title) => title.type === type));
  const getNames = once(() => getTitles().map((title) => normalizeName(title.name)));
  return {
    getTitles,
    findBy: (field, value) => getTitles().find((title) => title[field] === value) ?? null,
    searchByName(text) {
      const query = normalizeName(text);
      const names = getNames();
      return getTitles().filter((_, index) => names[index].includes(query));
    },
  };
}

/** Returns stand-ins for the OMDb and TVmaze clients that answer from `loadTitles()`. */
export function createFakeCatalogProviders(loadTitles) {
  const movies = createTitleTable(loadTitles, "movie");
  const shows = createTitleTable(loadTitles, "show");
  return {
    omdb: {
      dailyRequestLimit: 1_000_000,
      getMovie: async (imdbId) => movies.findBy("imdbId", imdbId),
      findMovie: async (name, year) =>
        movies.searchByName(name).find((movie) => year === null || movie.year === year) ?? null,
      searchImdbIds: async (query) =>
        movies
          .searchByName(query)
          .slice(0, SEARCH_PAGE_SIZE)
          .map((movie) => movie.imdbId),
    },
    tvmaze: {
      getShowWithCast: async (showId) => shows.findBy("id", `tvm:${showId}`),
      findShowByImdbId: async (imdbId) => shows.findBy("imdbId", imdbId),
      searchShows: async (query) => shows.searchByName(query).slice(0, SEARCH_PAGE_SIZE),
      async getShowPage(pageIndex) {
        const offset = pageIndex * SHOW_PAGE_SIZE;
        const page = shows.getTitles().slice(offset, offset + SHOW_PAGE_SIZE);
        return page.length > 0 ? page : null;
      },
    },
  };
}

/** Returns the real clients when OMDB_API_KEY is set, otherwise stand-ins over the dev catalog. */
export function createDevCatalogProviders() {
  return process.env.OMDB_API_KEY
    ? createConfiguredCatalogProviders()
    : createFakeCatalogProviders(once(() => loadDevCatalog().titles));
}
