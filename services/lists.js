import { getListPath } from "@backrow/domain/paths";
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from "firebase/firestore";
import { fetchDocuments, subscribeToDocument } from "./firestore";

const PAGE_SIZE = 30;

export function subscribeToList({ firestore }, listId, onData, onError) {
  return subscribeToDocument(doc(firestore, getListPath(listId)), onData, onError);
}

function getRowSource(firestore, { listId, kind, ownerId }) {
  if (kind === "watched") {
    const entries = query(collection(firestore, "watchEntries"), where("userId", "==", ownerId));
    return { source: entries, sortField: "watchedAt", direction: "desc" };
  }
  return {
    source: collection(firestore, getListPath(listId), "items"),
    sortField: "position",
    direction: "asc",
  };
}

/** Returns one page of another user's public list. nextCursor is null after the last page. */
export async function fetchPublicListPage({ firestore }, list, cursor) {
  const { source, sortField, direction } = getRowSource(firestore, list);
  const page = query(
    source,
    orderBy(sortField, direction),
    orderBy(documentId(), direction),
    limit(PAGE_SIZE),
  );
  const rows = await fetchDocuments(cursor ? query(page, startAfter(...cursor)) : page);
  const lastRow = rows[PAGE_SIZE - 1];
  return { rows, nextCursor: lastRow ? [lastRow[sortField], lastRow.id] : null };
}
