import { lightFormat } from "date-fns/lightFormat";
import { z } from "zod";

export const calendarDateSchema = z.iso.date();

/** Returns the YYYY-MM-DD of date in its own time zone, which for a plain Date is the device's. */
export function getCalendarDate(date) {
  return lightFormat(date, "yyyy-MM-dd");
}

export function buildWatchEntry({ userId, title, watchedAt, isDateExact, source, createdAt }) {
  return { userId, titleId: title.id, title, watchedAt, isDateExact, source, createdAt };
}

/** Returns the YYYY-MM in which an entry counts, or null when its date is not exact. */
export function getEntryMonth({ watchedAt, isDateExact }) {
  return isDateExact ? watchedAt.slice(0, 7) : null;
}
