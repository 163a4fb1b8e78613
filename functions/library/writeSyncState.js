import { getCollectionId, getListPath } from "@backrow/domain/paths";
import { groupBy } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { computeListSummary } from "./listSummary.js";
import { deleteWithTombstone } from "./tombstones.js";

function getDocumentChanges(initialState, state) {
  return [...state.documents]
    .map(([path, after]) => ({ path, before: initialState.documents.get(path), after }))
    .filter(({ before, after }) => before !== after);
}

/** Updates itemCount and coverTitles, in state, of each list whose items changed. */
export async function updateListSummaries(firestore, transaction, { initialState, state }) {
  const changesByListId = groupBy(
    getDocumentChanges(initialState, state).filter(({ path }) => getCollectionId(path) === "items"),
    ({ before, after }) => (after ?? before).listId,
  );
  await Promise.all(
    Object.entries(changesByListId).map(async ([listId, itemChanges]) => {
      const list = state.documents.get(getListPath(listId));
      const summary = await computeListSummary(firestore, transaction, {
        listId,
        list,
        itemChanges,
      });
      state.documents.set(getListPath(listId), { ...list, ...summary });
    }),
  );
}

/** Adds the difference between initialState and state to the transaction. */
export function writeSyncState(firestore, transaction, { initialState, state }) {
  const { userId, clientId, client } = state;
  const hasNewMutations = client.lastSequence > initialState.client.lastSequence;
  if (hasNewMutations || state.isNewClient) {
    transaction.set(firestore.doc(`users/${userId}/clients/${clientId}`), client);
  }
  if (!hasNewMutations) {
    return;
  }

  const updatedAt = FieldValue.serverTimestamp();
  transaction.set(firestore.doc(`usage/${userId}`), state.usage);
  transaction.set(firestore.doc(`tasteProfiles/${userId}`), { ...state.taste, updatedAt });
  for (const { path, before, after } of getDocumentChanges(initialState, state)) {
    if (after) {
      transaction.set(firestore.doc(path), { ...after, updatedAt });
    } else {
      deleteWithTombstone(firestore, transaction, { ownerId: before.ownerId ?? userId, path });
    }
  }
  for (const [activityId, fields] of state.activityChanges) {
    const reference = firestore.doc(`activity/${activityId}`);
    if (fields) {
      transaction.set(reference, fields, { merge: true });
    } else {
      transaction.delete(reference);
    }
  }
}
