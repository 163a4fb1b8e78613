import { rebuildIndexShards } from "../indexShards.js";
import { MOVIE_IMDB_IDS } from "./movieImdbIds.js";
import { syncMovies } from "./syncMovies.js";
import { syncShows } from "./syncShows.js";

export const SYNC_TIMEOUT_SECONDS = 540;
const INDEX_BUILD_SECONDS = 120;

/** Fetches movies and shows from where the previous run stopped, then rebuilds the index. */
export async function syncCatalog(context) {
  const deadline = context.getNow() + (SYNC_TIMEOUT_SECONDS - INDEX_BUILD_SECONDS) * 1000;
  const [movies, shows] = await Promise.all([
    syncMovies(context, { imdbIds: MOVIE_IMDB_IDS, deadline }),
    syncShows(context, { deadline }),
  ]);
  return { movies, shows, index: await rebuildIndexShards(context) };
}
