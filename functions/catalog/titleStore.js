import { writeInBatches } from "../common/documents.js";
import { saveWebChannelAvailability } from "./availability/availabilityWriter.js";
import { readByIds } from "./readByIds.js";

/** Returns a Map from titleId to document for those of titleIds that are cached. */
export function readTitles(firestore, titleIds) {
  return readByIds(firestore.collection("titles"), titleIds);
}

/** Caches titles from a provider, with the availability that their web channels imply. */
export async function saveTitles({ firestore, getNow }, titles) {
  const cachedAt = getNow();
  const documents = titles.map((title) => ({ ...title, cachedAt }));
  await writeInBatches(firestore, documents, (batch, document) =>
    batch.set(firestore.doc(`titles/${document.id}`), document),
  );
  await saveWebChannelAvailability(firestore, documents);
}
