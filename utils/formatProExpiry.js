import { i18n } from "../translations";
import { formatDate } from "./format";

export function formatProExpiry(proExpiresAt) {
  return proExpiresAt === null
    ? i18n.t("pro:paywall.activeWithoutExpiry")
    : i18n.t("pro:paywall.activeUntil", { date: formatDate(proExpiresAt) });
}
