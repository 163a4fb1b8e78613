import { clamp } from "es-toolkit";
import {
  Timestamp,
  collection,
  collectionGroup,
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from "firebase/firestore";
import { readCachedValue, writeCachedValue } from "../cache";
import { getDocument } from "../firestore";
import { storeServerDocuments } from "./documents";

/** The SDK processes a whole page on the JavaScript thread without yielding. */
const PAGE_SIZE = 200;

/**
 * Concurrent commits can become visible out of updatedAt order. A cursor therefore passes a
 * document only once that document is this old.
 */
export const CURSOR_LAG_MS = 3000;

export function getVersionedDocument(snapshot) {
  const { updatedAt, ...data } = getDocument(snapshot);
  return { path: snapshot.ref.path, data, version: updatedAt };
}

function getVersionedDeletion(tombstone) {
  const { path, updatedAt } = getDocument(tombstone);
  return { path, data: null, version: updatedAt };
}

function getStreams(firestore, userId) {
  const defaults = { getCursorKey: (snapshot) => snapshot.id, parse: getVersionedDocument };
  return [
    ...["watchEntries", "reviews", "swipes"].map((name) => ({
      ...defaults,
      name,
      source: query(collection(firestore, name), where("userId", "==", userId)),
    })),
    {
      ...defaults,
      name: "items",
      source: query(collectionGroup(firestore, "items"), where("ownerId", "==", userId)),
      getCursorKey: (snapshot) => snapshot.ref.path,
    },
    {
      ...defaults,
      name: "tombstones",
      source: collection(firestore, "users", userId, "tombstones"),
      parse: getVersionedDeletion,
    },
  ];
}

function buildPageQuery(source, cursor) {
  const page = query(source, orderBy("updatedAt"), orderBy(documentId()), limit(PAGE_SIZE));
  return cursor
    ? query(page, startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.key))
    : page;
}

/** Listens to one page at a time, so memory and start-up reads do not grow with the library. */
function replicateStream(database, { name, source, getCursorKey, parse }, onError) {
  const cacheKey = `cursor:${name}`;
  // Stays rejected after a failed write, so the cursor never passes a document that is not stored.
  let allWrites = Promise.resolve();
  let unsubscribe;
  let cursorTimer;
  let isStopped = false;

  function storeChanges(snapshot) {
    const changes = snapshot.docChanges().filter(({ type }) => type !== "removed");
    if (changes.length > 0) {
      const write = database.write((connection, changedCollections) =>
        storeServerDocuments(
          connection,
          changedCollections,
          changes.map(({ doc }) => parse(doc)),
        ),
      );
      allWrites = allWrites.then(() => write);
      allWrites.catch(onError);
    }
  }

  async function advanceCursor({ docs }) {
    const { seconds, nanoseconds } = docs.at(-1).get("updatedAt");
    const cursor = { seconds, nanoseconds, key: getCursorKey(docs.at(-1)) };
    if (docs.length === PAGE_SIZE) {
      listenAfter(cursor);
    }
    await allWrites;
    if (!isStopped) {
      await writeCachedValue(database, cacheKey, cursor);
    }
  }

  function handleSnapshot(snapshot) {
    storeChanges(snapshot);
    clearTimeout(cursorTimer);
    if (!snapshot.empty && !snapshot.metadata.fromCache) {
      const ageMs = Date.now() - snapshot.docs.at(-1).get("updatedAt").toMillis();
      const delayMs = clamp(CURSOR_LAG_MS - ageMs, 0, CURSOR_LAG_MS);
      cursorTimer = setTimeout(() => advanceCursor(snapshot).catch(onError), delayMs);
    }
  }

  function listenAfter(cursor) {
    unsubscribe?.();
    if (!isStopped) {
      unsubscribe = onSnapshot(
        buildPageQuery(source, cursor),
        { includeMetadataChanges: true },
        handleSnapshot,
        onError,
      );
    }
  }

  readCachedValue(database, cacheKey).then(listenAfter).catch(onError);
  return () => {
    isStopped = true;
    clearTimeout(cursorTimer);
    unsubscribe?.();
  };
}

/** Copies the user's own items, entries, reviews and swipes to SQLite. Returns a stop function. */
export function replicateLibrary({ firebase, database }, userId, onError) {
  const stopFunctions = getStreams(firebase.firestore, userId).map((stream) =>
    replicateStream(database, stream, onError),
  );
  return () => stopFunctions.forEach((stop) => stop());
}
