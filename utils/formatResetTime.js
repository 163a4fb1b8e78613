import { millisecondsInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import { i18n } from "../translations";
import { formatTime } from "./format";

/** Returns "Resets at midnight", with the weekday when resetsAt is more than a day after `now`. */
export function formatResetTime(resetsAt, now = Date.now()) {
  if (resetsAt - now > millisecondsInDay) {
    return i18n.t("pro:reset.weekday", {
      weekday: format(resetsAt, "EEEE"),
      time: formatTime(resetsAt),
    });
  }
  return startOfDay(resetsAt).getTime() === resetsAt
    ? i18n.t("pro:reset.midnight")
    : i18n.t("pro:reset.time", { time: formatTime(resetsAt) });
}
