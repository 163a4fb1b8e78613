import { getEntryMonth } from "@backrow/domain/watchEntries";

/** Puts a heading row before each month of a diary. The month of the undated entries is null. */
export function buildDiaryRows({ rows: entries, countsByMonth }) {
  return entries.flatMap((entry, index) => {
    const month = getEntryMonth(entry);
    const entryRow = { type: "entry", id: entry.id, entry };
    if (index > 0 && getEntryMonth(entries[index - 1]) === month) {
      return [entryRow];
    }
    return [
      { type: "heading", id: month ?? "undated", month, viewingCount: countsByMonth[month] },
      entryRow,
    ];
  });
}
