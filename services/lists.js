import { getListPath } from "@backrow/domain/paths";
import { collection, doc, limit, orderBy, query, where } from "firebase/firestore";
import { fetchDocuments, subscribeToDocument } from "./firestore";

export function subscribeToList({ firestore }, listId, onData, onError) {
  return subscribeToDocument(doc(firestore, getListPath(listId)), onData, onError);
}

/** Returns the query for the rows of another user's public list. */
export function createPublicListQuery({ firestore }, { listId, kind, ownerId }) {
  return kind === "watched"
    ? query(
        collection(firestore, "watchEntries"),
        where("userId", "==", ownerId),
        orderBy("watchedAt", "desc"),
      )
    : query(collection(firestore, getListPath(listId), "items"), orderBy("position"));
}

export function fetchPublicListRows(firebase, { maxCount, ...list }) {
  return fetchDocuments(query(createPublicListQuery(firebase, list), limit(maxCount)));
}
