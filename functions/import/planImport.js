import { groupBy, sortBy, uniqBy } from "es-toolkit";

const EMPTY_LIBRARY = { entries: [], reviewedTitleIds: [], wantToWatchTitleIds: [] };

function groupByTitle(rows) {
  return Object.values(groupBy(rows, (row) => row.title.id));
}

/** Returns the new entries for the rows of one title. */
function planTitleEntries(rows, existingEntries, today) {
  const [{ title }] = rows;
  const exactDates = new Set(rows.filter((row) => row.isDateExact).map((row) => row.date));
  if (exactDates.size === 0 && existingEntries.length === 0) {
    const latestDate = sortBy(
      rows.filter((row) => row.date),
      ["date"],
    ).at(-1)?.date;
    return [{ title, watchedAt: latestDate ?? today, isDateExact: false }];
  }
  const existingDates = new Set(existingEntries.map((entry) => entry.watchedAt));
  return [...exactDates]
    .filter((date) => !existingDates.has(date))
    .map((watchedAt) => ({ title, watchedAt, isDateExact: true }));
}

/**
 * Returns one review for each rated title: its latest rating, with its latest text. An episode's
 * rating is not its show's.
 */
export function planReviews(rows) {
  const reviewRows = rows.filter((row) => row.title && !row.isEpisode && (row.stars || row.text));
  return groupByTitle(reviewRows).flatMap((titleRows) => {
    const sortedRows = sortBy(titleRows, [(row) => row.date ?? ""]);
    const ratedRow = sortedRows.findLast((row) => row.stars);
    if (!ratedRow) {
      return [];
    }
    const { title, text, hasSpoiler, date } = sortedRows.findLast((row) => row.text) ?? ratedRow;
    return [{ title, stars: ratedRow.stars, text, hasSpoiler, date }];
  });
}

/** Returns `{ entries, reviews, wantToWatchTitles }`: what matched rows add to a library. */
export function planImport(rows, { today, library = EMPTY_LIBRARY }) {
  const getRows = (destination) =>
    rows.filter((row) => row.title && row.destination === destination);
  const entriesByTitleId = groupBy(library.entries, (entry) => entry.titleId);
  const reviewedTitleIds = new Set(library.reviewedTitleIds);
  const wantToWatchTitleIds = new Set(library.wantToWatchTitleIds);

  return {
    entries: groupByTitle(getRows("history")).flatMap((titleRows) =>
      planTitleEntries(titleRows, entriesByTitleId[titleRows[0].title.id] ?? [], today),
    ),
    reviews: planReviews(rows).filter(({ title }) => !reviewedTitleIds.has(title.id)),
    wantToWatchTitles: uniqBy(getRows("watchlist"), (row) => row.title.id)
      .map((row) => row.title)
      .filter((title) => !wantToWatchTitleIds.has(title.id)),
  };
}
