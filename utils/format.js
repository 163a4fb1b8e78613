import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { i18n } from "../translations";

/** Returns "2h 16m", or "" when runtimeMinutes is unknown. */
export function formatRuntime(runtimeMinutes) {
  if (!runtimeMinutes) return "";
  const hours = Math.floor(runtimeMinutes / 60);
  const minutes = runtimeMinutes % 60;
  if (hours === 0) return i18n.t("runtime.minutes", { minutes });
  if (minutes === 0) return i18n.t("runtime.hours", { hours });
  return i18n.t("runtime.hoursAndMinutes", { hours, minutes });
}

export function formatDate(instant) {
  return format(instant, "MMM d, yyyy");
}

export function formatTime(instant) {
  return format(instant, "h:mm a");
}

export function formatDateTime(instant) {
  return format(instant, "EEE, MMM d, h:mm a");
}

/** Formats a "YYYY-MM-DD" date without shifting it by the device's time zone. */
export function formatCalendarDate(calendarDate) {
  return formatDate(parseISO(calendarDate));
}

/** Returns "5m ago" for an instant within a week before `now`, and its date otherwise. */
export function formatRelativeTime(instant, now = Date.now()) {
  const minutes = differenceInMinutes(now, instant);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n.t("relativeTime.now");
  if (hours < 1) return i18n.t("relativeTime.minutes", { count: minutes });
  if (days < 1) return i18n.t("relativeTime.hours", { count: hours });
  if (days < 7) return i18n.t("relativeTime.days", { count: days });
  return isSameYear(instant, now) ? format(instant, "MMM d") : formatDate(instant);
}

/** Returns "1999 · Movie · 2h 16m", without the parts that are unknown. */
export function formatTitleMeta({ year, type, runtimeMinutes }) {
  return [year, i18n.t(type), formatRuntime(runtimeMinutes)].filter(Boolean).join(" · ");
}

export function formatCount(count) {
  return count.toLocaleString(i18n.language);
}
