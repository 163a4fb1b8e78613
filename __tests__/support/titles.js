let nextNumber = 9_000_000;

function createTitle(name, year, fields) {
  return {
    name,
    year,
    genres: ["Drama"],
    rating: 7,
    posterUrl: null,
    runtimeMinutes: 100,
    plot: null,
    ageRating: null,
    language: "English",
    directors: [],
    networks: [],
    webChannel: null,
    popularity: 10_000,
    ...fields,
  };
}

/** Returns a movie as the OMDb mapper would, with an id that is unique in the test file. */
export function createMovie(name, year = 2000, overrides = {}) {
  const imdbId = `tt${nextNumber++}`;
  const fields = { id: `omdb:${imdbId}`, type: "movie", imdbId, cast: [] };
  return createTitle(name, year, { ...fields, ...overrides });
}

/** Returns a show as the TVmaze mapper would, with an id that is unique in the test file. */
export function createShow(name, year = 2000, overrides = {}) {
  const number = nextNumber++;
  const fields = { id: `tvm:${number}`, type: "show", imdbId: `tt${number}`, cast: null };
  return createTitle(name, year, { ...fields, ...overrides });
}
