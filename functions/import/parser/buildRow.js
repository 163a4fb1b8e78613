import { MAX_REVIEW_LENGTH } from "@backrow/domain/reviews";
import { splitFinalYear } from "@backrow/domain/titleNames";
import { convertHtmlToText, parseImdbId, parseYear, truncateText } from "./cells.js";
import { parseDate } from "./dates.js";
import { getProfileName } from "./questions.js";
import { parseStars } from "./ratings.js";

const MAX_NAME_LENGTH = 300;
const MAX_WARNING_VALUE_LENGTH = 40;
/** What people and services write for "no value". TV Time's unknown release date is all zeros. */
const ABSENT_VALUE_PATTERN = /^([-–—?]*|n\/?a|no|none|null|unknown|000[01]-.*)$/i;

function createWarning(code, value = "") {
  return { code, value: truncateText(value, MAX_WARNING_VALUE_LENGTH) };
}

/** Returns a warning when a cell has a value that did not parse. */
function checkParsed(code, value, result) {
  return result === null && !ABSENT_VALUE_PATTERN.test(value) ? createWarning(code, value) : null;
}

function cleanName(value) {
  return truncateText(
    value
      .normalize("NFC")
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim(),
    MAX_NAME_LENGTH,
  );
}

function readTitle(values, { dateOrder }) {
  const { name, year: nameYear } = splitFinalYear(cleanName(values.name));
  // The year column can hold a release date in any spelling.
  const columnYear =
    parseYear(values.year) ?? parseYear(parseDate(values.year, { order: dateOrder }) ?? "");
  return {
    fields: {
      name,
      originalName: cleanName(values.originalName) || null,
      year: columnYear ?? nameYear,
      imdbId: parseImdbId(values.imdbId),
    },
    warning: checkParsed("unreadable-year", values.year, columnYear),
  };
}

function readDate(values, { format, dateOrder, timeZone, maxDate }) {
  const options = { order: dateOrder, isTimeUtc: format.isTimeUtc, timeZone };
  const value = values.date || values.inexactDate;
  const date = parseDate(value, options);
  const isFuture = date !== null && date > maxDate;
  const isUsable = date !== null && !isFuture;
  return {
    fields: { date: isUsable ? date : null, isDateExact: isUsable && values.date !== "" },
    warning: isFuture
      ? createWarning("future-date", value)
      : checkParsed("unreadable-date", value, date),
  };
}

function readRating(values, { ratingScale }) {
  const stars = parseStars(values.rating, Number(ratingScale));
  return { fields: { stars }, warning: checkParsed("unreadable-rating", values.rating, stars) };
}

function readReview(values, { format }) {
  const source = values.review.replace(/\r\n?/g, "\n");
  const text = format.hasHtmlReviews && source ? convertHtmlToText(source) : source;
  return {
    fields: { text: truncateText(text, MAX_REVIEW_LENGTH) },
    warning: text.length > MAX_REVIEW_LENGTH ? createWarning("long-review") : null,
  };
}

/** Returns the row for one record. settings holds the format and the answer to each question. */
export function buildRow({ rowNumber, values, overrides }, settings) {
  const results = [readTitle, readDate, readRating, readReview].map((read) =>
    read(values, settings),
  );
  const defaults = {
    fileName: settings.archivedFileName,
    rowNumber,
    type: settings.format.type ?? null,
    isEpisode: false,
    hasSpoiler: false,
    destination: settings.destination,
    skipReason: getProfileName(values) === settings.profile ? null : "other-profile",
    warnings: results.map(({ warning }) => warning).filter(Boolean),
  };
  return Object.assign(defaults, ...results.map(({ fields }) => fields), overrides);
}
