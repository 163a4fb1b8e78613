import { getListId } from "@backrow/domain/paths";
import { MAX_SEARCH_RESULT_COUNT, SUGGESTION_COUNT } from "@backrow/domain/search";
import { getSearchName, readDocuments } from "./documents";

/** Returns the library's titles whose name contains query, the earliest occurrence first. */
export function searchLibraryTitles(database, query) {
  const searchName = getSearchName(query);
  return readDocuments(
    database,
    `SELECT data -> 'title' AS data FROM documents
     WHERE instr(search_name, ?) > 0 AND title_id IS NOT NULL
     GROUP BY title_id
     ORDER BY instr(search_name, ?), search_name
     LIMIT ?`,
    [searchName, searchName, MAX_SEARCH_RESULT_COUNT],
  );
}

/** Returns the titles at the top of Want to Watch. */
export function readSavedSuggestions(database, userId) {
  return readDocuments(
    database,
    "SELECT data -> 'title' AS data FROM items WHERE list_id = ? ORDER BY position LIMIT ?",
    [getListId(userId, "want"), SUGGESTION_COUNT],
  );
}
