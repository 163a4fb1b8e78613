import { millisecondsInWeek } from "date-fns/constants";
import { readDocument } from "../../common/documents.js";
import { ProviderError } from "../providers/ProviderError.js";
import { saveTitles } from "../titleStore.js";

export const SHOW_PASS_INTERVAL_MS = millisecondsInWeek;
const STATE_PATH = "catalogState/showSync";

/** Less popular shows enter the catalog when a search, an AI pick or an import names them. */
const MIN_POPULARITY = 2000;

/** nextPageIndex is null once the pass is complete. */
async function readPass({ firestore, getNow }) {
  const pass = await readDocument(firestore, STATE_PATH);
  const isCurrent =
    pass !== null &&
    (pass.nextPageIndex !== null || getNow() - pass.startedAt < SHOW_PASS_INTERVAL_MS);
  return isCurrent ? pass : { startedAt: getNow(), nextPageIndex: 0 };
}

/** Continues the pass over TVmaze's show index until it ends, or an outage or deadline stops it. */
export async function syncShows(context, { deadline }) {
  const pass = await readPass(context);
  let { nextPageIndex } = pass;
  let savedCount = 0;

  try {
    while (nextPageIndex !== null && context.getNow() < deadline) {
      const page = await context.catalogProviders.tvmaze.getShowPage(nextPageIndex);
      const shows = (page ?? []).filter((show) => show.popularity >= MIN_POPULARITY);
      await saveTitles(context, shows);
      savedCount += shows.length;

      nextPageIndex = page === null ? null : nextPageIndex + 1;
      await context.firestore.doc(STATE_PATH).set({ startedAt: pass.startedAt, nextPageIndex });
    }
  } catch (error) {
    // After an outage, the next run resumes at nextPageIndex.
    if (!(error instanceof ProviderError)) throw error;
  }
  return { savedCount, isComplete: nextPageIndex === null };
}
