import { partition } from "es-toolkit";
import { AVAILABILITY_KINDS } from "./streamingServices.js";

export function getAvailabilityId(titleId, country) {
  return `${titleId}_${country}`;
}

/**
 * Returns `[{ kind, offers: [{ serviceId, isSubscribed }] }]` for each kind in services, the user's
 * own services first. A subscription does not cover a rental or purchase from the same service.
 */
export function groupOffers(services, subscribedIds) {
  return AVAILABILITY_KINDS.map((kind) => {
    const offers = services
      .filter((service) => service.kind === kind)
      .map(({ serviceId }) => ({
        serviceId,
        isSubscribed: kind === "subscription" && subscribedIds.includes(serviceId),
      }));
    return { kind, offers: partition(offers, (offer) => offer.isSubscribed).flat() };
  }).filter(({ offers }) => offers.length > 0);
}
