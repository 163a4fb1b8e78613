import { tzOffset } from "@date-fns/tz";
import { addMinutes } from "date-fns/addMinutes";

/** Returns the YYYY-MM-DD date in timeZone at an instant given in epoch milliseconds. */
export function getCalendarDate(instant, timeZone) {
  return addMinutes(instant, tzOffset(timeZone, new Date(instant)))
    .toISOString()
    .slice(0, 10);
}
