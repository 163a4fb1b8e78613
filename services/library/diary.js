import { getEntryMonth } from "@backrow/domain/watchEntries";
import { readDocuments } from "./documents";
import { readMonthlyCounts } from "./statistics";

/**
 * Returns in rows the first `limit` entries, each with isRewatch and its review's stars, and the
 * viewing count of each of their months. Dated entries come first, from newest to oldest.
 */
export async function readDiary(database, { limit }) {
  const rows = await database.readRows(
    `SELECT data,
       (SELECT stars FROM reviews WHERE title_id = entry.title_id) AS stars,
       EXISTS (
         SELECT 1 FROM watch_entries
         WHERE title_id = entry.title_id AND is_date_exact AND watched_at < entry.watched_at
       ) AS isRewatch
     FROM diary_entries AS entry
     ORDER BY is_date_exact DESC, watched_at DESC, created_at DESC LIMIT ?`,
    [limit],
  );
  const entries = rows.map(({ data, stars, isRewatch }) => ({
    ...JSON.parse(data),
    stars,
    isRewatch: Boolean(isRewatch),
  }));
  const months = entries.map(getEntryMonth).filter(Boolean);
  const countsByMonth =
    months.length > 0
      ? await readMonthlyCounts(database, { firstMonth: months.at(-1), lastMonth: months[0] })
      : {};
  return { rows: entries, countsByMonth };
}

/** Returns in rows the user's `limit` newest reviews. */
export async function readReviews(database, { limit }) {
  const rows = await readDocuments(
    database,
    "SELECT data FROM reviews ORDER BY created_at DESC LIMIT ?",
    [limit],
  );
  return { rows };
}
