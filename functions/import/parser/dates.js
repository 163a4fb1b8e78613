import { millisecondsInDay } from "date-fns/constants";
import { isExists } from "date-fns/isExists";
import { deburr, range, uniq } from "es-toolkit";
import { getCalendarDate } from "../calendarDate.js";

const MAX_DATE_LENGTH = 80;
const MIN_YEAR = 1900;
const TWO_DIGIT_YEAR_PIVOT = 70;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const MONTH_NAME_LOCALES = ["en-US", "en-GB", "de", "es", "fr", "it", "nl", "pt", "sv", "tr"];

const TIME_PATTERN =
  /T?(?<hour>\d{1,2}):(?<minute>\d\d)(:\d\d([.,]\d+)?)?\s*(?<period>[ap]m)?\s*(?<utc>Z|UTC|GMT)?\s*(?<offset>[+-]\d\d(:?\d\d)?)?/i;

/** The indexes of the year, month and day among a date's three numbers. */
const FIELD_INDEXES = { dayFirst: [2, 1, 0], monthFirst: [2, 0, 1], yearFirst: [0, 1, 2] };

function getWords(text) {
  return deburr(text.toLowerCase()).match(/[a-z]+/g) ?? [];
}

const MONTHS_BY_NAME = new Map(
  MONTH_NAME_LOCALES.flatMap((locale) =>
    ["long", "short"].flatMap((month) => {
      const formatter = new Intl.DateTimeFormat(locale, { month });
      return range(12).map((index) => [
        getWords(formatter.format(new Date(2000, index, 15)))[0],
        String(index + 1),
      ]);
    }),
  ),
);

/** Rewrites a spreadsheet's serial number or a YYYYMMDD number as a year-first date. */
function expandNumericDate(text) {
  if (!/^\d{5}([.,]\d+)?$/.test(text)) {
    return text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  }
  const dayCount = Number(text.replace(",", "."));
  const timestamp = new Date(SPREADSHEET_EPOCH + dayCount * millisecondsInDay).toISOString();
  return timestamp.slice(0, Number.isInteger(dayCount) ? 10 : 16);
}

/** Returns the year, month and day of dateText as digit strings, or null. */
function splitDate(dateText, order) {
  const numbers = dateText.match(/\d+/g) ?? [];
  const startsWithYear = numbers[0]?.length === 4;
  if (numbers.length === 3) {
    return FIELD_INDEXES[startsWithYear ? "yearFirst" : order].map((index) => numbers[index]);
  }
  const monthName = getWords(dateText).findLast((word) => MONTHS_BY_NAME.has(word));
  if (numbers.length !== 2 || !monthName) {
    return null;
  }
  const [year, day] = startsWithYear ? numbers : [numbers[1], numbers[0]];
  return [year, MONTHS_BY_NAME.get(monthName), day];
}

function parseCalendarDate(dateText, order) {
  const fields = splitDate(dateText, order);
  if (!fields) {
    return null;
  }
  const [yearText, month, day] = fields;
  const century = Number(yearText) < TWO_DIGIT_YEAR_PIVOT ? "20" : "19";
  const year = yearText.length === 2 ? century + yearText : yearText;
  const date = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const isValid =
    date.length === 10 &&
    Number(year) >= MIN_YEAR &&
    isExists(Number(year), Number(month) - 1, Number(day));
  return isValid ? date : null;
}

function parseInstant(date, { hour, minute, period, offset = "+00" }) {
  const periodStartHour = period?.toLowerCase() === "pm" ? 12 : 0;
  const hourOfDay = period ? (Number(hour) % 12) + periodStartHour : Number(hour);
  const offsetMinute = offset.length > 3 ? offset.slice(-2) : "00";
  const time = `${String(hourOfDay).padStart(2, "0")}:${minute}`;
  return Date.parse(`${date}T${time}${offset.slice(0, 3)}:${offsetMinute}`);
}

/**
 * Returns value as a YYYY-MM-DD date, or null when it is not a date. An instant is converted to
 * timeZone; a calendar date or a local time is not.
 */
export function parseDate(value, { order, isTimeUtc = false, timeZone = "UTC" }) {
  if (value.length > MAX_DATE_LENGTH) {
    return null;
  }
  const text = expandNumericDate(value.normalize("NFKC"));
  const time = TIME_PATTERN.exec(text)?.groups;
  const date = parseCalendarDate(text.replace(TIME_PATTERN, " "), order);
  const isInstant = time && (isTimeUtc || time.utc || time.offset);
  if (!date || !isInstant) {
    return date;
  }
  const instant = parseInstant(date, time);
  // Trakt writes the epoch for a viewing whose date is unknown.
  return instant > 0 ? getCalendarDate(instant, timeZone) : null;
}

function countYears(dates) {
  return new Set(dates.filter(Boolean).map((date) => date.slice(0, 4))).size;
}

/**
 * Returns the field orders that values allow, as `{ order, example: { text, date } }`, the one
 * that reads most values first. The result is empty when no value depends on the order.
 */
export function findDateOrders(values, maxDate) {
  const texts = uniq(values).filter((value) =>
    /^\D*\d\d?[^\d:]+\d\d?[^\d:]+\d/.test(value.normalize("NFKC")),
  );
  const [dayFirst, monthFirst, yearFirst] = Object.keys(FIELD_INDEXES).map((order) => {
    const dates = texts
      .map((text) => parseDate(text, { order }))
      .map((date) => (date && date <= maxDate ? date : null));
    return { order, dates, dateCount: dates.filter(Boolean).length };
  });

  const [best, second] =
    monthFirst.dateCount > dayFirst.dateCount ? [monthFirst, dayFirst] : [dayFirst, monthFirst];
  // Most two-digit dates also read year-first, but that misreading scatters them over more years.
  const isYearFirstPlausible =
    countYears(yearFirst.dates) < countYears(best.dates) || yearFirst.dateCount > best.dateCount;
  const rivals = [second, ...(isYearFirstPlausible ? [yearFirst] : [])].filter((rival) =>
    rival.dates.some((date, index) =>
      rival.dateCount === best.dateCount ? date !== best.dates[index] : date && !best.dates[index],
    ),
  );

  const readings = [best, ...rivals].filter(({ dateCount }) => dateCount > 0);
  return readings
    .sort((first, other) => other.dateCount - first.dateCount)
    .map(({ order, dates }) => {
      const index = dates.findIndex(
        (date, dateIndex) => date && readings.some((other) => other.dates[dateIndex] !== date),
      );
      return { order, example: index < 0 ? null : { text: texts[index], date: dates[index] } };
    });
}
