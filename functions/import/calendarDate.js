import { tzOffset } from "@date-fns/tz";
import { addMinutes } from "date-fns/addMinutes";

/** Returns the YYYY-MM-DD date in timeZone at an instant given in epoch milliseconds. */
export function getCalendarDate(instant, timeZone) {
  return addMinutes(instant, tzOffset(timeZone, new Date(instant)))
    .toISOString()
    .slice(0, 10);
}

/** Returns noon of a YYYY-MM-DD date in timeZone, in epoch milliseconds. */
export function getNoonInstant(date, timeZone) {
  const utcNoon = new Date(`${date}T12:00Z`);
  return addMinutes(utcNoon, -tzOffset(timeZone, utcNoon)).getTime();
}
