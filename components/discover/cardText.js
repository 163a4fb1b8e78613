import { getServiceName } from "@backrow/domain/streamingServices";
import { compact } from "es-toolkit";
import { formatTitleMeta } from "../../utils/format";

export function formatReason({ type, ...values }, t) {
  return t(`reasons.${type}`, { ...values, context: values.genre ? "genre" : undefined });
}

/** Returns everything that the card shows, as one label for screen readers. */
export function describeCard(card, t) {
  return compact([
    card.name,
    formatTitleMeta(card),
    card.rating && t("common:rating", { rating: card.rating.toFixed(1) }),
    ...card.genres,
    ...card.serviceIds.map(getServiceName),
    formatReason(card.reason, t),
  ]).join(", ");
}
