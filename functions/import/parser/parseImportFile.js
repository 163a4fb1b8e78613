import { AppError } from "@backrow/domain/errors";
import { assertImportSize } from "@backrow/domain/imports";
import { millisecondsInDay } from "date-fns/constants";
import { uniqBy } from "es-toolkit";
import { getCalendarDate } from "../calendarDate.js";
import { buildRow } from "./buildRow.js";
import { truncateText } from "./cells.js";
import { buildQuestions } from "./questions.js";
import { isArchive, readArchive } from "./readArchive.js";
import { readFields } from "./readFields.js";
import { assertRowCount, readTable } from "./readTable.js";

const MAX_LISTED_NAME_COUNT = 50;
const MAX_LISTED_NAME_LENGTH = 60;

function limitNames(names) {
  return names
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((name) => truncateText(name.trim(), MAX_LISTED_NAME_LENGTH));
}

function parseCsvFile({ fileName, bytes }, { answers, timeZone, maxDate, hasSeveralFiles }) {
  const table = readTable(bytes);
  const { format } = table;
  const { records, ratingLabel, ignoredLabels } = readFields(table);
  const questions = buildQuestions({ format, fileName, records, ratingLabel, maxDate }, answers);
  const settings = {
    ...Object.fromEntries(questions.map(({ id, answer }) => [id, answer])),
    format,
    timeZone,
    maxDate,
    archivedFileName: hasSeveralFiles ? fileName : null,
  };
  return {
    sourceFormat: (settings.destination === "watchlist" && format.watchlistId) || format.id,
    rows: records.map((record) => buildRow(record, settings)),
    // In a service's ZIP, each file's name settles its destination.
    questions: questions.filter(
      ({ id, options }) => options.length > 1 && !(hasSeveralFiles && id === "destination"),
    ),
    ignoredColumns: format.reportsIgnoredColumns ? ignoredLabels : [],
  };
}

/**
 * Reads a CSV or ZIP file, or throws an AppError that names the cause. Returns
 * `{ sourceFormat, rows, questions, ignoredColumns, ignoredFileNames }`.
 */
export async function parseImportFile({ fileName, bytes, answers = {}, timeZone, now }) {
  assertImportSize(bytes.length);
  const { archiveId, files, ignoredFileNames } = isArchive(bytes)
    ? await readArchive(bytes)
    : { archiveId: null, files: [{ fileName, bytes }], ignoredFileNames: [] };

  // A file from a time zone further east can already hold tomorrow's date.
  const maxDate = getCalendarDate(now + millisecondsInDay, timeZone);
  const options = { answers, timeZone, maxDate, hasSeveralFiles: files.length > 1 };
  const results = files.map((file) => parseCsvFile(file, options));
  const rows = results.flatMap((result) => result.rows);
  if (rows.length === 0) {
    throw new AppError("import-no-rows", `${fileName} has a header and no rows`);
  }
  assertRowCount(rows.length);
  const questions = results.flatMap((result) => result.questions);
  return {
    sourceFormat: archiveId ?? results[0].sourceFormat,
    rows,
    questions: uniqBy(questions, (question) => question.id),
    ignoredColumns: limitNames(results.flatMap((result) => result.ignoredColumns)),
    ignoredFileNames: limitNames(ignoredFileNames),
  };
}
