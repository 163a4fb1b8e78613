import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

const DAY = { getStart: startOfDay, dayCount: 1 };
const ISO_WEEK = { getStart: startOfISOWeek, dayCount: 7 };

/** The calendar period after which each metered limit resets. */
export const QUOTA_PERIODS = { aiRequests: DAY, swipes: DAY, polls: ISO_WEEK };

/** Returns an unused period that begins at `start`, in the time zone of that date. */
export function createPeriod(start, dayCount) {
  return {
    key: lightFormat(start, "yyyy-MM-dd"),
    count: 0,
    startsAt: start.getTime(),
    resetsAt: addDays(start, dayCount).getTime(),
  };
}

/** Returns the period that has not reset at `now`, or undefined when nothing was spent. */
export function findCurrentPeriod(periods, now) {
  return periods.find((period) => now < period.resetsAt);
}
