import { readDocuments } from "./documents";

/** Returns the summary that an item, entry or review of titleId embeds, or null without one. */
export async function readTitleSummary(database, titleId) {
  const [summary = null] = await readDocuments(
    database,
    `SELECT data -> 'title' AS data FROM documents
     WHERE title_id = ? AND search_name IS NOT NULL LIMIT 1`,
    [titleId],
  );
  return summary;
}
