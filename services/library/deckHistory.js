import {
  HIGH_STAR_RATINGS,
  MAX_EXCLUDED_TITLE_COUNT,
  MAX_SEEDS_PER_KIND,
  SKIP_EXCLUSION_DAYS,
} from "@backrow/domain/deckPool";
import { getListId } from "@backrow/domain/paths";
import { subDays } from "date-fns/subDays";
import { uniqBy } from "es-toolkit";

/** The rows that keep a title out of the deck. ?1 is the user's id, ?2 the oldest counted skip. */
const EXCLUSION_SOURCES = [
  "(SELECT title_id FROM watch_entries)",
  "(SELECT title_id FROM reviews)",
  "(SELECT title_id FROM items WHERE data ->> 'addedBy' = ?1)",
  "(SELECT title_id FROM swipes WHERE at > ?2 OR data ->> 'action' != 'skip')",
];

function getExclusionParameters({ userId, now }) {
  return [userId, subDays(now, SKIP_EXCLUSION_DAYS).getTime()];
}

/** Aggregates in SQLite, because one string reaches JavaScript faster than thousands of rows. */
async function readTitleIds(database, sql, parameters) {
  const [{ title_ids: titleIds }] = await database.readRows(
    `SELECT json_group_array(title_id) AS title_ids FROM (${sql})`,
    parameters,
  );
  return JSON.parse(titleIds);
}

/** Returns the ids of the titles that the user watched, reviewed, saved or recently skipped. */
export function readExcludedTitleIds(database, { userId, now }) {
  const queries = EXCLUSION_SOURCES.map((source) => `SELECT title_id FROM ${source}`);
  return readTitleIds(
    database,
    `${queries.join(" UNION ")} LIMIT ${MAX_EXCLUDED_TITLE_COUNT}`,
    getExclusionParameters({ userId, now }),
  );
}

/** Returns those of titleIds that are excluded, in a time that does not grow with the library. */
export function findExcludedTitleIds(database, { userId, now, titleIds }) {
  const conditions = EXCLUSION_SOURCES.map(
    (source) => `EXISTS (SELECT 1 FROM ${source} WHERE title_id = candidate.value)`,
  );
  return readTitleIds(
    database,
    `SELECT value AS title_id FROM json_each(?3) AS candidate WHERE ${conditions.join(" OR ")}`,
    [...getExclusionParameters({ userId, now }), JSON.stringify(titleIds)],
  );
}

/** Returns the user's latest favorites, high ratings and saves as `{ titleId, kind }`. */
export async function readSeeds(database, userId) {
  const itemsSql = "SELECT title_id FROM items WHERE list_id = ? ORDER BY position";
  const reviewsSql =
    "SELECT title_id FROM reviews WHERE data ->> 'stars' >= ? ORDER BY created_at DESC";

  async function readKind(kind, sql, parameter) {
    const titleIds = await readTitleIds(database, `${sql} LIMIT ?`, [
      parameter,
      MAX_SEEDS_PER_KIND,
    ]);
    return titleIds.map((titleId) => ({ titleId, kind }));
  }

  const seedsByKind = await Promise.all([
    readKind("favorite", itemsSql, getListId(userId, "favorites")),
    readKind("rated", reviewsSql, Math.min(...HIGH_STAR_RATINGS)),
    readKind("saved", itemsSql, getListId(userId, "want")),
  ]);
  return uniqBy(seedsByKind.flat(), ({ titleId }) => titleId);
}
