import { chunk } from "es-toolkit";

export const MAX_BATCH_SIZE = 500;

/** The most values that Firestore accepts in an `in` filter. */
export const MAX_IN_FILTER_SIZE = 30;

/** Returns a snapshot's fields with its id, or null when the document does not exist. */
export function getDocument(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

export async function readDocument(firestore, path) {
  return getDocument(await firestore.doc(path).get());
}

export async function readDocuments(query) {
  return (await query.get()).docs.map(getDocument);
}

/** Returns the documents of query whose titleId is one of titleIds. */
export async function readDocumentsOfTitles(query, titleIds) {
  const pages = await Promise.all(
    chunk(titleIds, MAX_IN_FILTER_SIZE).map((ids) =>
      readDocuments(query.where("titleId", "in", ids)),
    ),
  );
  return pages.flat();
}

/**
 * Calls `addWrite(batch, item)` for each item, and commits one batch per MAX_BATCH_SIZE items. The
 * commits are sequential, because concurrent ones time out waiting for locks on a busy database.
 */
export async function writeInBatches(firestore, items, addWrite) {
  for (const batchItems of chunk(items, MAX_BATCH_SIZE)) {
    const batch = firestore.batch();
    batchItems.forEach((item) => addWrite(batch, item));
    await batch.commit();
  }
}

/** Deletes every document that matches query, one page in memory at a time. Subcollections remain. */
export async function deleteQueryResults(query) {
  let page;
  do {
    page = await query.select().limit(MAX_BATCH_SIZE).get();
    await writeInBatches(query.firestore, page.docs, (batch, snapshot) =>
      batch.delete(snapshot.ref),
    );
  } while (page.size === MAX_BATCH_SIZE);
}
