import { hash } from "node:crypto";
import { IMPORT_SECTIONS, getCorrectedMatch } from "@backrow/domain/imports";
import { groupBy, keyBy, pick } from "es-toolkit";
import { planReviews } from "./planImport.js";

/**
 * The rows that name one title form a group, which the user corrects as a whole. Except for
 * episodes, the id does not depend on the match, so a correction outlives a rebuilt preview.
 */
function getGroupId({ groupName, year, imdbId, type, skipReason, isEpisode, title }) {
  const key = [groupName, year, imdbId, type, skipReason, isEpisode && title?.id];
  return hash("sha1", JSON.stringify(key), "base64url");
}

function buildGroup(rows, id) {
  const [row] = rows;
  return {
    id,
    name: row.groupName,
    stars: rows.findLast(({ stars, isEpisode }) => stars && !isEpisode)?.stars ?? null,
    warning: row.warning ?? null,
    rowCount: rows.length,
    ...pick(row, ["status", "title", "alternatives", "skipReason", "destination"]),
    ...pick(row, ["fileName", "rowNumber", "year", "date", "isDateExact"]),
  };
}

function buildGroups(rows, getId) {
  return Object.entries(groupBy(rows, getId)).map(([id, groupRows]) => buildGroup(groupRows, id));
}

function findReviewWarningCode(row, review) {
  if (row.isEpisode) {
    return row.stars || row.text ? "episode-rating" : null;
  }
  if (!row.title || !row.text || row.text === review?.text) {
    return null;
  }
  return review ? "older-review" : "unrated-review";
}

/** Returns a copy of a row, with a `warning`, for each of its values that is not imported whole. */
export function findWarningRows(rows) {
  const reviewsByTitleId = keyBy(planReviews(rows), (review) => review.title.id);
  return rows
    .filter((row) => row.status !== "skipped")
    .flatMap((row) => {
      const code = findReviewWarningCode(row, reviewsByTitleId[row.title?.id]);
      const warnings = code ? [...row.warnings, { code, value: "" }] : row.warnings;
      return warnings.map((warning) => ({ ...row, warning }));
    });
}

/** Returns the groups that the app lists, by section. */
export function buildSections(rows) {
  const rowsBySection = { ...groupBy(rows, (row) => row.status), warnings: findWarningRows(rows) };
  const getId = (row) => [getGroupId(row), ...Object.values(row.warning ?? {})].join(" ");
  return Object.fromEntries(
    IMPORT_SECTIONS.map((section) => [section, buildGroups(rowsBySection[section] ?? [], getId)]),
  );
}

/** Applies the user's choices. titlesByGroupId has null for a group to leave out. */
export function applyCorrections(rows, titlesByGroupId) {
  return rows.map((row) => {
    const title = titlesByGroupId.get(getGroupId(row));
    const isCorrected = title !== undefined && row.status !== "skipped";
    return isCorrected ? { ...row, ...getCorrectedMatch(title) } : row;
  });
}
