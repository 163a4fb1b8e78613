import { uniq } from "es-toolkit";

/** Returns a Map from id to fields for those of ids that exist in collection. */
export async function readByIds(collection, ids) {
  if (ids.length === 0) {
    return new Map();
  }
  const references = uniq(ids).map((id) => collection.doc(id));
  const snapshots = await collection.firestore.getAll(...references);
  return new Map(
    snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.id, snapshot.data()]),
  );
}
