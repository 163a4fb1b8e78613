import { COVER_TITLE_COUNT, SYSTEM_LIST_NAMES } from "@backrow/domain/lists";
import { getListId } from "@backrow/domain/paths";
import { sortBy } from "es-toolkit";
import { getSearchName, readDocuments } from "./documents";

const LIST_KIND_ORDER = [...Object.keys(SYSTEM_LIST_NAMES), "custom"];

const ORDER_BY_SORT = {
  name: "search_name",
  year: "data ->> '$.title.year' DESC, search_name",
  rating: "data ->> '$.title.rating' DESC, search_name",
  runtime: "data ->> '$.title.runtimeMinutes' NULLS LAST, search_name",
  random: "random()",
};

/** The Watched list shows each title once, by its latest entry. */
const LATEST_ENTRIES = `
  diary_entries AS latest WHERE NOT EXISTS (
    SELECT 1 FROM diary_entries WHERE title_id = latest.title_id AND watched_at > latest.watched_at
  )`;

/**
 * Returns the first `limit` rows of a list whose title contains `search` and, unless titleIds is
 * null, is one of titleIds. sort is "position" or a key of ORDER_BY_SORT. A row is a list item or,
 * for the Watched list, a watch entry.
 */
export function readListItems(database, options) {
  const { userId, listId, search = "", titleIds = null, sort = "position", limit } = options;
  const filter = "instr(search_name, ?) AND (? OR title_id IN (SELECT value FROM json_each(?)))";
  const parameters = [
    getSearchName(search.trim()),
    Number(titleIds === null),
    JSON.stringify(titleIds),
    limit,
  ];
  if (listId === getListId(userId, "watched")) {
    const order = ORDER_BY_SORT[sort] ?? "watched_at DESC, title_id DESC";
    return readDocuments(
      database,
      `SELECT data FROM ${LATEST_ENTRIES} AND ${filter} ORDER BY ${order} LIMIT ?`,
      parameters,
    );
  }
  const order = ORDER_BY_SORT[sort] ?? "position, title_id";
  return readDocuments(
    database,
    `SELECT data FROM items WHERE list_id = ? AND ${filter} ORDER BY ${order} LIMIT ?`,
    [listId, ...parameters],
  );
}

export async function readListTitleIds(database, { userId, listId }) {
  const rows =
    listId === getListId(userId, "watched")
      ? await database.readRows("SELECT DISTINCT title_id AS titleId FROM watch_entries")
      : await database.readRows("SELECT title_id AS titleId FROM items WHERE list_id = ?", [
          listId,
        ]);
  return rows.map((row) => row.titleId);
}

/** Returns every entry of a title, those that the diary hides included. */
export function readWatchEntries(database, titleId) {
  return readDocuments(database, "SELECT data FROM watch_entries WHERE title_id = ?", [titleId]);
}

async function readWatchedSummary(database, userId) {
  const [{ itemCount }] = await database.readRows(
    "SELECT count(DISTINCT title_id) AS itemCount FROM watch_entries",
  );
  const entries = await readListItems(database, {
    userId,
    listId: getListId(userId, "watched"),
    limit: COVER_TITLE_COUNT,
  });
  return { itemCount, coverTitles: entries.map((entry) => entry.title) };
}

/** Returns the user's lists: the system lists, then the others from newest to oldest. */
export async function readLists(database, userId) {
  const rows = await database.readRows(
    `SELECT data,
       (SELECT count(*) FROM items WHERE list_id = lists.data ->> 'id') AS itemCount,
       (SELECT json_group_array(data -> 'title') FROM (
         SELECT data FROM items WHERE list_id = lists.data ->> 'id' ORDER BY position LIMIT ?
       )) AS coverTitles
     FROM lists ORDER BY created_at DESC`,
    [COVER_TITLE_COUNT],
  );
  const watchedSummary = await readWatchedSummary(database, userId);
  const lists = rows.map(({ data, itemCount, coverTitles }) => {
    const list = JSON.parse(data);
    // The items of another user's list are stored only while it is open, so the server's summary stands.
    if (list.ownerId !== userId) return list;
    if (list.kind === "watched") return { ...list, ...watchedSummary };
    return { ...list, itemCount, coverTitles: JSON.parse(coverTitles) };
  });
  return sortBy(lists, [(list) => LIST_KIND_ORDER.indexOf(list.kind)]);
}
