import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

const PRESET_DURATIONS_MS = {
  fifteenMinutes: 15 * millisecondsInMinute,
  oneHour: millisecondsInHour,
  threeHours: 3 * millisecondsInHour,
  oneDay: millisecondsInDay,
};

export const CLOSING_PRESETS = [...Object.keys(PRESET_DURATIONS_MS), "custom"];

/** A preset counts from `now`, so the time spent on the form does not shorten the poll. */
export function getClosingTime({ preset, customTime }, now) {
  return preset === "custom" ? customTime : now + PRESET_DURATIONS_MS[preset];
}

/** Converts the Create Poll form's values to the fields of pollFieldsSchema. */
export function getPollFields({ mode, question, invitees, candidates, closing }, now) {
  return {
    mode,
    question,
    inviteeIds: invitees.map((user) => user.id),
    candidateTitleIds: mode === "vote" ? candidates.map(({ title }) => title.id) : [],
    closesAt: getClosingTime(closing, now),
  };
}
