import { AppError } from "@backrow/domain/errors";
import { mapValues } from "es-toolkit";
import {
  Timestamp,
  disableNetwork,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from "firebase/firestore";

/** Returns a snapshot's fields with its id and with timestamps as milliseconds, or null. */
export function getDocument(snapshot) {
  if (!snapshot.exists()) {
    return null;
  }
  const fields = mapValues(snapshot.data({ serverTimestamps: "estimate" }), (value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return { ...fields, id: snapshot.id };
}

export async function fetchDocument(reference) {
  return getDocument(await getDocFromServer(reference));
}

export async function fetchDocuments(query) {
  return (await getDocsFromServer(query)).docs.map(getDocument);
}

/**
 * Passes on only the snapshots that the server has confirmed, because a cached one can be empty or
 * partial. An empty cached snapshot is reported as the error "offline"; the listener continues.
 */
export function subscribeToServerSnapshots(target, onServerSnapshot, onError) {
  function handleSnapshot(snapshot) {
    if (!snapshot.metadata.fromCache) {
      onServerSnapshot(snapshot);
    } else if (snapshot.empty ?? !snapshot.exists()) {
      onError(new AppError("offline", "Firestore is unreachable"));
    }
  }
  return onSnapshot(target, { includeMetadataChanges: true }, handleSnapshot, onError);
}

export function subscribeToDocument(reference, onData, onError) {
  return subscribeToServerSnapshots(
    reference,
    (snapshot) => onData(getDocument(snapshot)),
    onError,
  );
}

export function subscribeToDocuments(query, onData, onError) {
  return subscribeToServerSnapshots(query, ({ docs }) => onData(docs.map(getDocument)), onError);
}

/** Makes reads fail at once while offline, and skips the SDK's backoff on reconnection. */
export function setNetworkEnabled({ firestore }, isEnabled) {
  return isEnabled ? enableNetwork(firestore) : disableNetwork(firestore);
}
