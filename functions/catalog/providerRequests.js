import { releaseOmdbRequests, reserveOmdbRequests } from "./omdbBudget.js";
import { ProviderError } from "./providers/ProviderError.js";

const CONCURRENCY = 4;

/** Sends requests to one provider, in order, until the deadline or an outage. */
async function sendUntilOutage({ catalogProviders, getNow }, requests, deadline) {
  const responses = new Map();
  let sentCount = 0;
  let hasOutage = false;

  async function runWorker() {
    while (sentCount < requests.length && !hasOutage && getNow() < deadline) {
      const request = requests[sentCount];
      sentCount += 1;
      try {
        responses.set(request.key, await request.send(catalogProviders));
      } catch (error) {
        if (!(error instanceof ProviderError)) throw error;
        hasOutage ||= error.isOutage;
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return { responses, sentCount };
}

async function sendWithinBudget(context, requests, { consumer, deadline }) {
  const grantedCount = await reserveOmdbRequests(context, consumer, requests.length);
  const outcome = await sendUntilOutage(context, requests.slice(0, grantedCount), deadline);
  await releaseOmdbRequests(context, consumer, grantedCount - outcome.sentCount);
  return outcome;
}

/**
 * Sends requests, each `{ key, provider, send(catalogProviders) }`, and returns a Map from key to
 * response. A request that failed, exceeded consumer's OMDb budget or missed the deadline is absent.
 */
export async function sendProviderRequests(context, requests, { consumer, deadline }) {
  const omdbRequests = requests.filter((request) => request.provider === "omdb");
  const tvmazeRequests = requests.filter((request) => request.provider === "tvmaze");
  const [omdb, tvmaze] = await Promise.all([
    sendWithinBudget(context, omdbRequests, { consumer, deadline }),
    sendUntilOutage(context, tvmazeRequests, deadline),
  ]);
  return new Map([...omdb.responses, ...tvmaze.responses]);
}
