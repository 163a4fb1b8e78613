import { MAX_ANSWER_LENGTH } from "@backrow/domain/imports";
import { truncateText } from "./cells.js";
import { findDateOrders } from "./dates.js";
import { RATING_SCALES, inferRatingScale } from "./ratings.js";

const MAX_PROFILE_COUNT = 20;

export function getProfileName(values) {
  return truncateText(values.profile, MAX_ANSWER_LENGTH);
}

function buildDateOrderQuestion({ records, maxDate }) {
  const dateValues = records.flatMap(({ values }) => [values.date, values.inexactDate]);
  const orders = findDateOrders(dateValues, maxDate);
  return {
    id: "dateOrder",
    options: orders.map(({ order, example }) => ({ value: order, example })),
    answer: orders[0]?.order ?? "dayFirst",
    isOpen: orders.length > 1,
  };
}

function buildProfileQuestion({ records }) {
  const rowCounts = new Map();
  for (const { values } of records) {
    const profileName = getProfileName(values);
    rowCounts.set(profileName, (rowCounts.get(profileName) ?? 0) + 1);
  }
  const options = [...rowCounts]
    .map(([value, rowCount]) => ({ value, rowCount }))
    .sort((first, second) => second.rowCount - first.rowCount)
    .slice(0, MAX_PROFILE_COUNT);
  return { id: "profile", options, answer: options[0]?.value ?? "", isOpen: options.length > 1 };
}

function buildDestinationQuestion({ format, fileName, records }) {
  if (!format.hasAmbiguousDestination || format.historyFileName?.test(fileName)) {
    return { id: "destination", options: [], answer: format.destination ?? "history" };
  }
  const hasWatchlistName = /watch.?list|wish.?list|to.?(watch|see)/i.test(fileName);
  const hasViewings = records.some(({ values }) => values.date || values.rating);
  const hasHistoryEvidence =
    hasViewings ||
    /watched|history|diary|seen/i.test(fileName) ||
    records.some(({ overrides }) => overrides.destination);
  return {
    id: "destination",
    options: [{ value: "history" }, { value: "watchlist" }],
    answer: hasWatchlistName && !hasHistoryEvidence ? "watchlist" : "history",
    isOpen: hasWatchlistName === hasHistoryEvidence,
  };
}

function buildRatingScaleQuestion({ format, records, ratingLabel }) {
  const ratings = records.map(({ values }) => values.rating);
  const inference = format.ratingScale ? null : inferRatingScale(ratingLabel, ratings);
  if (!inference) {
    return { id: "ratingScale", options: [], answer: String(format.ratingScale ?? 5) };
  }
  return {
    id: "ratingScale",
    options: RATING_SCALES.map((scale) => ({ value: String(scale) })),
    answer: String(inference.scale),
    isOpen: !inference.isCertain,
  };
}

/**
 * Returns how to read a file, as `{ id, options, answer, isOpen }` for each question. The answer is
 * the user's, else inferred from the file; while `isOpen`, it is only a provisional guess.
 */
export function buildQuestions(file, answers) {
  const records = file.records.filter(({ overrides }) => !overrides.skipReason);
  return [
    buildProfileQuestion,
    buildDateOrderQuestion,
    buildDestinationQuestion,
    buildRatingScaleQuestion,
  ].map((buildQuestion) => {
    const question = buildQuestion({ ...file, records });
    const answer = answers[question.id];
    const isAnswered = question.options.some((option) => option.value === answer);
    return isAnswered ? { ...question, answer, isOpen: false } : question;
  });
}
