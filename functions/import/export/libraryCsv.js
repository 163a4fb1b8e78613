import { stringify } from "csv-stringify/sync";
import { groupBy, keyBy, sortBy } from "es-toolkit";
import { getMovieImdbId } from "../../catalog/providers/omdbMapper.js";
import { escapeFormula } from "../formulas.js";

// Letterboxd reads Title to Review and ignores the rest. It may read a byte-order mark as part of
// the first name, so that is one of the columns it ignores.
const COLUMNS = [
  "Type",
  "Title",
  "Year",
  "imdbID",
  "WatchedDate",
  "Rewatch",
  "Rating",
  "Review",
  "Spoiler",
  "LoggedDate",
  "Status",
];

function writeCsv(rows, showsById) {
  const records = rows.map(({ title, review, ...cells }) => ({
    ...cells,
    Type: title.type,
    Title: title.name,
    Year: title.year,
    imdbID: title.type === "movie" ? getMovieImdbId(title.id) : showsById.get(title.id)?.imdbId,
    Rating: review?.stars,
    Review: review?.text,
    Spoiler: review?.hasSpoiler,
  }));
  return stringify(records, {
    columns: COLUMNS,
    header: true,
    // Excel needs the mark to read UTF-8.
    bom: true,
    quoted_string: true,
    cast: { string: escapeFormula, boolean: String },
  });
}

/** Returns the rows for one title's entries. Its review goes with the last viewing. */
function buildViewingRows(entries, review) {
  const exactEntries = entries.filter((entry) => entry.isDateExact);
  const viewings = exactEntries.length > 0 ? exactEntries : entries.slice(-1);
  return viewings.map(({ title, watchedAt, isDateExact }, index) => ({
    title,
    review: index === viewings.length - 1 ? review : null,
    [isDateExact ? "WatchedDate" : "LoggedDate"]: watchedAt,
    Rewatch: index > 0,
    Status: "watched",
  }));
}

/** showsById supplies IMDb ids, which the embedded summaries lack. */
export function writeHistoryCsv({ entries, reviews, showsById }) {
  const reviewsByTitleId = keyBy(reviews, (review) => review.titleId);
  const entriesByTitleId = groupBy(sortBy(entries, ["watchedAt"]), (entry) => entry.titleId);
  const viewingRows = Object.entries(entriesByTitleId).flatMap(([titleId, titleEntries]) =>
    buildViewingRows(titleEntries, reviewsByTitleId[titleId]),
  );
  const reviewRows = reviews
    .filter((review) => !entriesByTitleId[review.titleId])
    .map((review) => ({ title: review.title, review, Status: "reviewed" }));
  return writeCsv([...viewingRows, ...reviewRows], showsById);
}

export function writeWatchlistCsv({ items, showsById }) {
  const rows = sortBy(items, ["position"]).map(({ title }) => ({ title, Status: "watchlist" }));
  return writeCsv(rows, showsById);
}
