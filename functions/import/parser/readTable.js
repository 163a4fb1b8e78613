import { AppError } from "@backrow/domain/errors";
import { MAX_IMPORT_ROW_COUNT } from "@backrow/domain/imports";
import { detect } from "chardet";
import { CsvError, parse } from "csv-parse/sync";
import { deburr, maxBy } from "es-toolkit";
import { decode, encodingExists } from "iconv-lite";
import { findFormat, getKnownHeaders } from "./formats.js";

const LINE_ENDS = ["\r\n", "\n", "\r"];
const AFTER_LINE_END = /(?<=\n|\r(?!\n))/;
const MAX_HEADER_OFFSET = 16_384;
const MAX_HEADER_LINE_INDEX = 50;

const CSV_OPTIONS = {
  record_delimiter: LINE_ENDS,
  ltrim: true,
  relax_column_count: true,
  relax_quotes: true,
};

const OTHER_FORMAT_PATTERN = /^\s*(\{|\[\s*[[{"\]]|<[!?a-z]|%PDF)/i;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n\r])\p{Cc}/u;

/** Removes case, accents, punctuation and a parenthesized unit: "Rating (1-10)" is "rating". */
function normalizeHeader(label) {
  return deburr(label.normalize("NFKC"))
    .toLowerCase()
    .replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, "");
}

/** Tab is always first, so that a one-column file keeps the commas in its titles. */
function getDelimiters(line) {
  return ["\t", ...[",", ";", "|"].filter((delimiter) => line.includes(delimiter))];
}

function readHeaderCandidate(line, lineIndex, delimiter) {
  const [labels = []] = parse(line, { ...CSV_OPTIONS, delimiter, skip_records_with_error: true });
  const headers = labels.map(normalizeHeader);
  const format = findFormat(headers);
  if (!format) {
    return null;
  }
  const knownHeaders = getKnownHeaders(format);
  const knownCount = headers.filter((header) => knownHeaders.includes(header)).length;
  // "Heat,1995,Movie" is a data row, although "Movie" can name a title column.
  const isDataRow = knownCount === 1 && headers.some((header) => /^\d+$/.test(header));
  return isDataRow ? null : { lineIndex, delimiter, labels, headers, format, knownCount };
}

/** Returns the line and delimiter that give the most known columns, or undefined. */
function findHeader(leadingText) {
  const candidates = leadingText
    .split(AFTER_LINE_END, MAX_HEADER_LINE_INDEX)
    .flatMap((line, lineIndex) =>
      getDelimiters(line).map((delimiter) => readHeaderCandidate(line, lineIndex, delimiter)),
    );
  return maxBy(candidates.filter(Boolean), (candidate) => candidate.knownCount);
}

function parseRecords(text, { lineIndex, delimiter }) {
  const headerRowNumber = lineIndex + 1;
  const tableText = text.slice(text.split(AFTER_LINE_END, lineIndex).join("").length);
  try {
    return parse(tableText, { ...CSV_OPTIONS, delimiter, to: MAX_IMPORT_ROW_COUNT + 2 })
      .map((cells, index) => ({
        rowNumber: headerRowNumber + index,
        cells: cells.map((cell) => cell.trim()),
      }))
      .slice(1);
  } catch (error) {
    if (error instanceof CsvError) {
      const rowNumber = headerRowNumber + error.records;
      throw new AppError("import-unclosed-quote", error.message, { rowNumber });
    }
    throw error;
  }
}

export function assertRowCount(rowCount) {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new AppError("import-too-many-rows", `rowCount must be at most ${MAX_IMPORT_ROW_COUNT}`, {
      maxRowCount: MAX_IMPORT_ROW_COUNT,
    });
  }
}

/** Returns `{ format, labels, headers, delimiter, records }` for a CSV file, without blank rows. */
export function readTable(bytes) {
  const encoding = detect(bytes);
  if (!encodingExists(encoding)) {
    throw new AppError("import-not-csv", `Unsupported encoding ${encoding}`);
  }
  const text = decode(bytes, encoding);
  if (text.trim() === "") {
    throw new AppError("import-empty", "The file has no text");
  }

  const leadingText = text.slice(0, MAX_HEADER_OFFSET);
  const header = findHeader(leadingText);
  const isBinary = !header && CONTROL_CHARACTER_PATTERN.test(leadingText);
  if (isBinary || OTHER_FORMAT_PATTERN.test(leadingText)) {
    throw new AppError("import-not-csv", "The file is binary, JSON, markup or PDF");
  }
  if (!header) {
    throw new AppError("import-no-title-column", "No leading line names a title column");
  }
  if (header.format.refusalCode) {
    throw new AppError(header.format.refusalCode, `Format ${header.format.id} has no viewings`);
  }

  const records = parseRecords(text, header);
  assertRowCount(records.length);
  return { ...header, records: records.filter(({ cells }) => cells.some(Boolean)) };
}
