import { getListId } from "@backrow/domain/paths";
import { readDocuments } from "./documents";

/** Returns everything that the user's library holds about one title. entries are newest first. */
export async function readTitleStatus(database, { userId, titleId }) {
  const [items, entries, [review = null]] = await Promise.all([
    readDocuments(database, "SELECT data FROM items WHERE title_id = ?", [titleId]),
    readDocuments(
      database,
      "SELECT data FROM diary_entries WHERE title_id = ? ORDER BY watched_at DESC",
      [titleId],
    ),
    readDocuments(database, "SELECT data FROM reviews WHERE title_id = ?", [titleId]),
  ]);
  const listIds = items.map((item) => item.listId);
  return {
    listIds,
    entries,
    review,
    isSaved: listIds.includes(getListId(userId, "want")),
    isFavorite: listIds.includes(getListId(userId, "favorites")),
    isWatched: entries.length > 0,
  };
}
