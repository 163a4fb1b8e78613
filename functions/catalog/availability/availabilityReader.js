import { getAvailabilityId } from "@backrow/domain/availability";
import { millisecondsInHour } from "date-fns/constants";
import { readByIds } from "../readByIds.js";

export const AVAILABILITY_TTL_MS = millisecondsInHour;
const MAX_CACHED_DOCUMENT_COUNT = 100_000;

/** Reads through a per-instance cache, because different users' decks mostly share their titles. */
export function createAvailabilityReader({ firestore, getNow }) {
  let cache = null;

  function getCache() {
    const isValid =
      cache !== null &&
      getNow() < cache.expiresAt &&
      cache.servicesByDocumentId.size < MAX_CACHED_DOCUMENT_COUNT;
    if (!isValid) {
      cache = {
        expiresAt: getNow() + AVAILABILITY_TTL_MS,
        servicesByDocumentId: new Map(),
        titleIdsByService: new Map(),
      };
    }
    return cache;
  }

  /** Returns a Map from titleId to `[{ serviceId, kind }]`. An absent title has no data. */
  async function getAvailability(titleIds, country) {
    const { servicesByDocumentId } = getCache();
    const ids = titleIds.map((titleId) => getAvailabilityId(titleId, country));
    const uncachedIds = ids.filter((id) => !servicesByDocumentId.has(id));
    const documents = await readByIds(firestore.collection("availability"), uncachedIds);
    for (const id of uncachedIds) {
      servicesByDocumentId.set(id, documents.get(id)?.services ?? null);
    }
    const entries = titleIds.map((titleId, index) => [
      titleId,
      servicesByDocumentId.get(ids[index]),
    ]);
    return new Map(entries.filter(([, services]) => services !== null));
  }

  async function getTitleIdsOnService(country, serviceId) {
    const { titleIdsByService } = getCache();
    const key = `${country}_${serviceId}`;
    if (!titleIdsByService.has(key)) {
      const snapshot = await firestore
        .collection("availability")
        .where("country", "==", country)
        .where("services", "array-contains", { serviceId, kind: "subscription" })
        .select("titleId")
        .get();
      const titleIds = snapshot.docs.map((document) => document.get("titleId"));
      titleIdsByService.set(key, titleIds);
    }
    return titleIdsByService.get(key);
  }

  /** Returns the Set of titleIds that a subscription to any of serviceIds includes. */
  async function getTitleIdsOnServices(country, serviceIds) {
    const titleIds = await Promise.all(
      serviceIds.map((serviceId) => getTitleIdsOnService(country, serviceId)),
    );
    return new Set(titleIds.flat());
  }

  return { getAvailability, getTitleIdsOnServices };
}
