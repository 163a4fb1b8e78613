import { getCollectionId, getDocumentId } from "@backrow/domain/paths";
import { deburr } from "es-toolkit";

/** Returns text as the search_name column holds it: in lower case, without accents. */
export function getSearchName(text) {
  return deburr(text).toLowerCase();
}

/** Returns documents, each `{ path, data, version }`, as one JSON parameter for json_each. */
export function serializeDocuments(documents) {
  return JSON.stringify(
    documents.map(({ path, data, version }) => ({
      path,
      version,
      collection: getCollectionId(path),
      searchName: data?.title ? getSearchName(data.title.name) : null,
      data: data && { ...data, id: getDocumentId(path) },
    })),
  );
}

/** Runs a query that selects `data`, and returns the parsed documents. */
export async function readDocuments(database, sql, parameters) {
  const rows = await database.readRows(sql, parameters);
  return rows.map((row) => JSON.parse(row.data));
}

/** Returns bounds between which lie exactly the paths that start with `${parentPath}/`. */
export function getChildPathRange(parentPath) {
  return [`${parentPath}/`, `${parentPath}/\uffff`];
}

export function deleteListItems(connection, listPath) {
  return connection.runAsync(
    `DELETE FROM documents WHERE path BETWEEN ? AND ?
       AND EXISTS (SELECT 1 FROM documents WHERE path = ? AND server_data = 'null')`,
    [...getChildPathRange(listPath), listPath],
  );
}

/**
 * Stores the server's copy of each document unless a later version is stored. Null data records a
 * deletion, so a delayed older copy cannot restore the document.
 */
export async function storeServerDocuments(connection, changedCollections, documents) {
  await connection.runAsync(
    `INSERT INTO documents (path, collection, search_name, version, server_data)
       SELECT value ->> 'path', value ->> 'collection', value ->> 'searchName',
         value ->> 'version', value -> 'data'
       FROM json_each(?) WHERE true
     ON CONFLICT (path) DO UPDATE SET
       search_name = coalesce(excluded.search_name, search_name),
       version = excluded.version,
       server_data = excluded.server_data
     WHERE excluded.version >= version`,
    [serializeDocuments(documents)],
  );
  for (const { path, data } of documents) {
    changedCollections.add(getCollectionId(path));
    if (data === null && getCollectionId(path) === "lists") {
      await deleteListItems(connection, path);
    }
  }
}
