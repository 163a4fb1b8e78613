import { getAvailabilityId } from "@backrow/domain/availability";
import { millisecondsInHour } from "date-fns/constants";
import { readByIds } from "../readByIds.js";

const SERVICE_CACHE_TTL_MS = millisecondsInHour;

export function createAvailabilityReader({ firestore, getNow }) {
  const serviceCache = new Map();

  /** Returns a Map from titleId to `[{ serviceId, kind }]`. An absent title has no data. */
  async function getAvailability(titleIds, country) {
    const ids = titleIds.map((titleId) => getAvailabilityId(titleId, country));
    const documents = await readByIds(firestore.collection("availability"), ids);
    return new Map([...documents.values()].map(({ titleId, services }) => [titleId, services]));
  }

  async function getTitleIdsOnService(country, serviceId) {
    const key = `${country}_${serviceId}`;
    const entry = serviceCache.get(key);
    if (entry && getNow() < entry.expiresAt) {
      return entry.titleIds;
    }
    const snapshot = await firestore
      .collection("availability")
      .where("country", "==", country)
      .where("services", "array-contains", { serviceId, kind: "subscription" })
      .select("titleId")
      .get();
    const titleIds = snapshot.docs.map((document) => document.get("titleId"));
    serviceCache.set(key, { titleIds, expiresAt: getNow() + SERVICE_CACHE_TTL_MS });
    return titleIds;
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
