import { millisecondsInDay } from "date-fns/constants";
import { readDocument } from "../../common/documents.js";
import { createMovieIdLookup } from "../lookups.js";
import { SYNC_CONSUMER } from "../omdbBudget.js";
import { sendProviderRequests } from "../providerRequests.js";
import { saveTitles } from "../titleStore.js";

export const MOVIE_PASS_INTERVAL_MS = 30 * millisecondsInDay;
const STATE_PATH = "catalogState/movieSync";
const STEP_SIZE = 20;

async function readPass({ firestore, getNow }, imdbIds) {
  const pass = await readDocument(firestore, STATE_PATH);
  const isCurrent = pass !== null && getNow() - pass.startedAt < MOVIE_PASS_INTERVAL_MS;
  return isCurrent ? pass : { startedAt: getNow(), pendingImdbIds: imdbIds };
}

/** Continues the pass over imdbIds until it ends, or the budget, an outage or deadline stops it. */
export async function syncMovies(context, { imdbIds, deadline }) {
  const pass = await readPass(context, imdbIds);
  let { pendingImdbIds } = pass;
  let unansweredIds = [];
  let savedCount = 0;

  while (pendingImdbIds.length > 0 && unansweredIds.length === 0) {
    const stepIds = pendingImdbIds.slice(0, STEP_SIZE);
    const lookups = stepIds.map(createMovieIdLookup);
    const responses = await sendProviderRequests(context, lookups, {
      consumer: SYNC_CONSUMER,
      deadline,
    });
    const movies = [...responses.values()].flat();
    await saveTitles(context, movies);
    savedCount += movies.length;

    // Unanswered ids move to the end, so that an id on which OMDb always fails blocks no other.
    unansweredIds = stepIds.filter((_, index) => !responses.has(lookups[index].key));
    pendingImdbIds = [...pendingImdbIds.slice(STEP_SIZE), ...unansweredIds];
    await context.firestore.doc(STATE_PATH).set({ startedAt: pass.startedAt, pendingImdbIds });
  }
  return { savedCount, isComplete: pendingImdbIds.length === 0 };
}
