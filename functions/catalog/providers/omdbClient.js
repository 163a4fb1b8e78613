import { createJsonClient, reportProviderError } from "./jsonClient.js";
import { mapOmdbMovie } from "./omdbMapper.js";

/** OMDb reports errors inside HTTP 200. Only these are answers; any other is a failure. */
const NO_RESULT_ERRORS = ["Movie not found!", "Incorrect IMDb ID.", "Too many results."];

/** Each method sends one request, returns null or [] for no result, and throws ProviderError. */
export function createOmdbClient({ apiKey, dailyRequestLimit, ...httpOptions }) {
  const getJson = createJsonClient({
    providerName: "OMDb",
    baseUrl: "https://www.omdbapi.com",
    ...httpOptions,
  });

  async function sendRequest(parameters) {
    const body = await getJson("/", { apikey: apiKey, ...parameters });
    if (body.Response === "True") return body;
    if (NO_RESULT_ERRORS.includes(body.Error)) return null;
    throw reportProviderError(`OMDb answered with the error "${body.Error}"`, { isOutage: false });
  }

  async function fetchMovie(parameters) {
    const record = await sendRequest(parameters);
    return record && mapOmdbMovie(record);
  }

  async function searchImdbIds(query) {
    const page = await sendRequest({ s: query, type: "movie" });
    return page ? page.Search.map((result) => result.imdbID) : [];
  }

  return {
    dailyRequestLimit,
    getMovie: (imdbId) => fetchMovie({ i: imdbId }),
    findMovie: (name, year) => fetchMovie({ t: name, type: "movie", ...(year && { y: year }) }),
    searchImdbIds,
  };
}
