import { getTitleSummary } from "@backrow/domain/titles";
import { memoize, uniqBy } from "es-toolkit";
import { addGroupNames } from "./groupNames.js";

function getQuery({ name, originalName, year, imdbId, type }) {
  return { name, originalName, year, imdbId, type };
}

function getQueryKey(row) {
  return Object.values(getQuery(row)).join("\n");
}

function getInitialStatus(row) {
  if (row.skipReason) {
    return "skipped";
  }
  return row.name || row.imdbId ? "waiting" : "unmatched";
}

/** Looks up the rows whose status is "waiting". A row that no provider could check keeps it. */
export async function matchWaitingRows(rows, resolveTitles) {
  const distinctRows = uniqBy(
    rows.filter((row) => row.status === "waiting"),
    getQueryKey,
  );
  const results = await resolveTitles(distinctRows.map(getQuery));
  const resultsByKey = new Map(
    distinctRows.map((row, index) => [getQueryKey(row), results[index]]),
  );
  const getSummary = memoize(getTitleSummary);

  const resolvedRows = rows.map((row) => {
    if (row.status !== "waiting") {
      return row;
    }
    const { status, title, alternatives, isEpisode } = resultsByKey.get(getQueryKey(row));
    return {
      ...row,
      status,
      title: title && getSummary(title),
      alternatives: status === "uncertain" ? alternatives.map(getSummary) : [],
      isEpisode: row.isEpisode || isEpisode,
    };
  });
  return addGroupNames(resolvedRows);
}

/** Adds `status`, `title`, `alternatives` and `groupName` to each parsed row. */
export function matchRows(parsedRows, resolveTitles) {
  // Node 20 copies an object several times slower when new keys follow the spread.
  const rows = parsedRows.map((row) => ({
    status: getInitialStatus(row),
    title: null,
    alternatives: [],
    groupName: row.name,
    ...row,
  }));
  return matchWaitingRows(rows, resolveTitles);
}
