import { randomUUID } from "node:crypto";
import { getFirestore } from "firebase-admin/firestore";
import { createFakeCatalogProviders } from "../../dev/functions/fakes/catalogProviders.js";
import { ProviderError } from "../../functions/catalog/providers/ProviderError.js";
import { saveTitles } from "../../functions/catalog/titleStore.js";
import { createTestContext } from "./admin.js";
import { addCleanup } from "./cleanup.js";

/**
 * Returns a context on a database of its own, because the index, the budget and the sync cursors
 * are global. The catalog holds cachedTitles, and the fake providers know providerTitles.
 */
export async function createCatalogContext({
  cachedTitles = [],
  providerTitles = [],
  dailyRequestLimit = 1000,
} = {}) {
  const firestore = getFirestore(`test-${randomUUID()}`);
  addCleanup(() => firestore.terminate());
  const catalogProviders = createFakeCatalogProviders(() => providerTitles);
  catalogProviders.omdb.dailyRequestLimit = dailyRequestLimit;

  let now = Date.parse("2027-03-01T12:00:00Z");
  const context = createTestContext({ firestore, catalogProviders, getNow: () => now });
  await saveTitles(context, cachedTitles);
  return {
    ...context,
    advanceClock(durationMs) {
      now += durationMs;
    },
  };
}

/** Makes one provider method fail until `mockRestore()` is called on the result. */
export function simulateOutage(provider, methodName) {
  return jest.spyOn(provider, methodName).mockRejectedValue(new ProviderError("HTTP 503"));
}
