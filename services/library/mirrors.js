import { getCollectionId, getListPath } from "@backrow/domain/paths";
import { difference } from "es-toolkit";
import { collection, query, snapshotEqual, where } from "firebase/firestore";
import { subscribeToServerSnapshots } from "../firestore";
import { deleteListItems, getChildPathRange, storeServerDocuments } from "./documents";
import { getVersionedDocument } from "./replication";

/**
 * Keeps the stored documents that match condition equal to the result of source. The first snapshot
 * removes whatever it lacks. A later one removes only what the previous one held, because a
 * syncMutations response can store a new document before any snapshot contains it.
 */
function mirrorQuery(database, { source, condition, parameters }, { onStored, onError }) {
  let previousSnapshotsByPath = null;

  async function getPreviousPaths(connection) {
    if (previousSnapshotsByPath) {
      return [...previousSnapshotsByPath.keys()];
    }
    const rows = await connection.getAllAsync(
      `SELECT path FROM documents WHERE ${condition} AND server_data != 'null'`,
      parameters,
    );
    return rows.map((row) => row.path);
  }

  // docChanges() omits a change that first arrived in a cached snapshot, as on reconnection.
  function hasChanged(documentSnapshot) {
    const previousSnapshot = previousSnapshotsByPath?.get(documentSnapshot.ref.path);
    return !previousSnapshot || !snapshotEqual(previousSnapshot, documentSnapshot);
  }

  async function storeSnapshot(connection, changedCollections, { docs }) {
    const snapshotsByPath = new Map(docs.map((snapshot) => [snapshot.ref.path, snapshot]));
    const previousPaths = await getPreviousPaths(connection);
    for (const path of difference(previousPaths, [...snapshotsByPath.keys()])) {
      await connection.runAsync("UPDATE documents SET server_data = 'null' WHERE path = ?", [path]);
      await deleteListItems(connection, path);
      changedCollections.add(getCollectionId(path));
    }
    const changedDocuments = docs.filter(hasChanged).map(getVersionedDocument);
    await storeServerDocuments(connection, changedCollections, changedDocuments);
    previousSnapshotsByPath = snapshotsByPath;
  }

  function handleSnapshot(snapshot) {
    database
      .write((connection, changedCollections) =>
        storeSnapshot(connection, changedCollections, snapshot),
      )
      .then(onStored, onError);
  }

  return subscribeToServerSnapshots(source, handleSnapshot, onError);
}

/** Copies the lists of which the user is a member to SQLite. Returns a stop function. */
export function mirrorLists({ firebase, database }, userId, onError) {
  const source = query(
    collection(firebase.firestore, "lists"),
    where("memberIds", "array-contains", userId),
  );
  return mirrorQuery(
    database,
    { source, condition: "collection = ?", parameters: ["lists"] },
    { onError },
  );
}

/** Copies the items of another user's collaborative list to SQLite. Returns a stop function. */
export function mirrorListItems({ firebase, database }, listId, callbacks) {
  const listPath = getListPath(listId);
  const source = collection(firebase.firestore, listPath, "items");
  return mirrorQuery(
    database,
    { source, condition: "path BETWEEN ? AND ?", parameters: getChildPathRange(listPath) },
    callbacks,
  );
}
