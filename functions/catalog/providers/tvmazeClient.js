import { compact } from "es-toolkit";
import pThrottle from "p-throttle";
import { createJsonClient } from "./jsonClient.js";
import { mapTvmazeShow } from "./tvmazeMapper.js";

/** TVmaze allows at least 20 calls per 10 seconds. */
const RATE_LIMIT = { limit: 20, interval: 10_000 };

/** Each method returns null or [] for no result, and throws ProviderError. */
export function createTvmazeClient(httpOptions) {
  const getJson = pThrottle(RATE_LIMIT)(
    createJsonClient({
      providerName: "TVmaze",
      baseUrl: "https://api.tvmaze.com",
      notFoundStatus: 404,
      ...httpOptions,
    }),
  );

  async function fetchShow(path, searchParams) {
    const show = await getJson(path, searchParams);
    return show && mapTvmazeShow(show);
  }

  async function searchShows(query) {
    const results = (await getJson("/search/shows", { q: query })) ?? [];
    return compact(results.map(({ show }) => mapTvmazeShow(show)));
  }

  /** Returns null after the last page. An earlier page can be short or empty. */
  async function getShowPage(pageIndex) {
    const shows = await getJson("/shows", { page: pageIndex });
    return shows && compact(shows.map(mapTvmazeShow));
  }

  return {
    getShowWithCast: (showId) => fetchShow(`/shows/${showId}`, { embed: "cast" }),
    findShowByImdbId: (imdbId) => fetchShow("/lookup/shows", { imdb: imdbId }),
    searchShows,
    getShowPage,
  };
}
