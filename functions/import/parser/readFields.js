import { mapValues } from "es-toolkit";
import { unescapeFormula } from "../formulas.js";

const FIELDS = [
  "name",
  "originalName",
  "year",
  "imdbId",
  "date",
  "inexactDate",
  "rating",
  "review",
  "profile",
];

const TOTALS_LABEL_PATTERN = /^((grand )?totals?|sum|average):?$/i;

/** A column named "Watched" or "Seen" holds either dates or yes-or-no flags. */
function resolveHeaders({ headers, records }) {
  return headers.map((header, index) => {
    const isDateColumn =
      ["watched", "seen"].includes(header) &&
      records.some(({ cells }) => /\d\d/.test(cells[index] ?? ""));
    return isDateColumn ? "watchedon" : header;
  });
}

function findSkipReason(table, cells, nameIndex) {
  const name = cells[nameIndex] ?? "";
  if (cells.slice(table.headers.length).some(Boolean)) {
    return "extra-cells";
  }
  if (/[\r\n]/.test(name) && name.includes(table.delimiter)) {
    return "unclosed-quote";
  }
  if (TOTALS_LABEL_PATTERN.test(cells.find(Boolean))) {
    return "totals";
  }
  const isHeader = table.labels.every((label, index) => label.trim() === (cells[index] ?? ""));
  return isHeader ? "repeated-header" : null;
}

/**
 * Applies the table's format. Returns `{ records, ratingLabel, ignoredLabels }`, where a record has
 * its cells by field name in `values`, and the results of the format's rules in `overrides`.
 */
export function readFields(table) {
  const { format, labels } = table;
  const headers = resolveHeaders(table);
  const findIndexes = (names = []) =>
    names.map((name) => headers.indexOf(name)).filter((index) => index >= 0);
  const indexesByField = Object.fromEntries(
    FIELDS.map((field) => [field, findIndexes(format.columns[field])]),
  );
  // Beside "My Rating", a column named "Rating" is someone else's.
  indexesByField.rating = indexesByField.rating.slice(0, 1);
  const rules = (format.rules ?? [])
    .map((rule) => ({ ...rule, index: headers.indexOf(rule.header) }))
    .filter(({ index }) => index >= 0);

  const records = table.records.map(({ rowNumber, cells }) => {
    const values = mapValues(indexesByField, (indexes) => {
      const value = cells[indexes.find((index) => cells[index])] ?? "";
      return format.hasEscapedFormulas ? unescapeFormula(value) : value;
    });
    const matchingRules = rules.filter(({ pattern, index }) => pattern.test(cells[index] ?? ""));
    const overrides = Object.assign({}, ...matchingRules.map((rule) => rule.fields));
    const skipReason = findSkipReason(table, cells, indexesByField.name[0]);
    return { rowNumber, values, overrides: skipReason ? { skipReason } : overrides };
  });

  const usedIndexes = [...Object.values(indexesByField).flat(), ...rules.map(({ index }) => index)];
  return {
    records,
    ratingLabel: labels[indexesByField.rating[0]] ?? "",
    ignoredLabels: labels.filter((label, index) => label.trim() && !usedIndexes.includes(index)),
  };
}
