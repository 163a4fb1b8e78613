import { getOpenQuestions } from "@backrow/domain/imports";
import { createTitleMatcher } from "../../functions/catalog/matching/titleMatcher.js";
import { getCalendarDate } from "../../functions/import/calendarDate.js";
import { matchRows } from "../../functions/import/matchRows.js";
import { parseImportFile } from "../../functions/import/parser/parseImportFile.js";
import { planImport } from "../../functions/import/planImport.js";
import { findWarningRows } from "../../functions/import/sections.js";

function getLocation({ fileName, rowNumber }) {
  return fileName ? { fileName, rowNumber } : { rowNumber };
}

/** Runs the server's parser, matcher and planner on titles, for an empty account. */
export async function previewImport(titles, file) {
  const parsedFile = await parseImportFile(file);
  const { matchTitle } = createTitleMatcher(titles);
  const rows = await matchRows(parsedFile.rows, (queries) => queries.map(matchTitle));
  const plan = planImport(rows, { today: getCalendarDate(file.now, file.timeZone) });

  const getRows = (status) => rows.filter((row) => row.status === status);
  const certainTitleIds = new Set(getRows("matched").map((row) => row.title.id));
  const starsByTitleId = new Map(plan.reviews.map(({ title, stars }) => [title.id, stars]));
  return {
    sourceFormat: parsedFile.sourceFormat,
    entries: plan.entries.map(({ title, watchedAt, isDateExact }) => ({
      titleId: title.id,
      watchedAt,
      isDateExact,
      stars: starsByTitleId.get(title.id) ?? null,
      isUncertain: !certainTitleIds.has(title.id),
    })),
    wantToWatchTitleIds: plan.wantToWatchTitles.map((title) => title.id),
    unmatchedRows: getRows("unmatched").map((row) => ({ ...getLocation(row), name: row.name })),
    skippedRows: getRows("skipped").map((row) => ({ ...getLocation(row), reason: row.skipReason })),
    questions: getOpenQuestions(parsedFile).map(({ id, options, answer }) => ({
      id,
      options: options.map((option) => option.value),
      provisionalAnswer: answer,
    })),
    warnings: findWarningRows(rows).map((row) => ({ ...getLocation(row), ...row.warning })),
  };
}
