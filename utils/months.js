import { monthsInYear } from "date-fns/constants";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { subMonths } from "date-fns/subMonths";
import { rangeRight } from "es-toolkit";

const MONTH_PATTERNS = { long: "MMMM yyyy", short: "MMM yyyy", initial: "MMMMM" };

/** Returns the YYYY-MM of instant in the device's time zone. */
export function getCalendarMonth(instant) {
  return format(instant, "yyyy-MM");
}

/** Returns the 12 months, oldest first, that end yearOffset years before currentMonth. */
export function getTwelveMonths(currentMonth, yearOffset) {
  const lastMonth = subMonths(parseISO(currentMonth), yearOffset * monthsInYear);
  return rangeRight(monthsInYear).map((offset) => getCalendarMonth(subMonths(lastMonth, offset)));
}

/** Formats a YYYY-MM. length is a key of MONTH_PATTERNS. */
export function formatMonth(month, length = "long") {
  return format(parseISO(month), MONTH_PATTERNS[length]);
}
