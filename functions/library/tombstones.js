import { FieldValue } from "firebase-admin/firestore";

/**
 * Deletes the library document at path and tells its owner's other devices, whose listeners resume
 * from a cursor and would not see the deletion. Adds two writes to writer, a batch or a transaction.
 */
export function deleteWithTombstone(firestore, writer, { ownerId, path, precondition }) {
  writer.delete(firestore.doc(path), precondition);
  writer.set(firestore.doc(`users/${ownerId}/tombstones/${path.replaceAll("/", "_")}`), {
    path,
    updatedAt: FieldValue.serverTimestamp(),
  });
}
