const TOTAL_BUDGET_PATH = "catalogState/omdbBudget";

/** A consumer may spend its share of the daily request limit, counted in the document at path. */
export const SYNC_CONSUMER = { path: "catalogState/omdbSyncBudget", share: 0.6 };

export function getUserConsumer(userId) {
  return { path: `users/${userId}/budgets/omdb`, share: 0.1 };
}

/** An import stops short of the user's limit and of the total, leaving the rest to search and AI. */
export function getImportConsumer(userId) {
  return { ...getUserConsumer(userId), usableFraction: 0.8 };
}

/**
 * Adds up to requestCount, which can be negative, to the counters of consumer and of the total for
 * the current UTC day. Returns the number added.
 */
function updateBudgets({ firestore, getNow, catalogProviders }, consumer, requestCount) {
  const date = new Date(getNow()).toISOString().slice(0, 10);
  const budgets = [{ path: TOTAL_BUDGET_PATH, share: 1 }, consumer];
  const usableLimit = catalogProviders.omdb.dailyRequestLimit * (consumer.usableFraction ?? 1);

  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...budgets.map(({ path }) => firestore.doc(path)));
    const counters = snapshots.map((snapshot, index) => ({
      reference: snapshot.ref,
      usedCount: snapshot.get("date") === date ? snapshot.get("usedCount") : 0,
      limit: Math.floor(usableLimit * budgets[index].share),
    }));
    const remainingCounts = counters.map(({ usedCount, limit }) => Math.max(0, limit - usedCount));
    const addedCount = Math.min(requestCount, ...remainingCounts);
    if (addedCount !== 0) {
      for (const { reference, usedCount } of counters) {
        transaction.set(reference, { date, usedCount: Math.max(0, usedCount + addedCount) });
      }
    }
    return addedCount;
  });
}

/** Reserves up to requestCount OMDb requests and returns the number granted. */
export async function reserveOmdbRequests(context, consumer, requestCount) {
  return requestCount === 0 ? 0 : updateBudgets(context, consumer, requestCount);
}

/** Returns reserved requests that were never sent. */
export async function releaseOmdbRequests(context, consumer, requestCount) {
  if (requestCount > 0) {
    await updateBudgets(context, consumer, -requestCount);
  }
}
