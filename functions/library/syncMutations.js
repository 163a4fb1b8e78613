import { getMutationPaths, requiresTitle } from "@backrow/domain/mutations/plan";
import { mutationSchema } from "@backrow/domain/mutations/schema";
import { getListOwnerId, getListPath } from "@backrow/domain/paths";
import { uniq } from "es-toolkit";
import { applyBatch } from "./applyBatch.js";
import { cleanUpList } from "./cleanUpList.js";
import { readSyncState } from "./readSyncState.js";
import { updateListSummaries, writeSyncState } from "./writeSyncState.js";

/** Returns the document at path, or null when it is in a list of which the user is not a member. */
function getReadableDocument({ userId, documents }, path) {
  const [collectionId, listId] = path.split("/");
  if (collectionId === "lists" && !documents.get(getListPath(listId))?.memberIds.includes(userId)) {
    return null;
  }
  return documents.get(path);
}

/** Returns the ids of the user's own lists that mutations update or delete. */
function getEditedListIds(mutations, userId) {
  const listIds = mutations
    .filter(({ type }) => type === "updateList" || type === "deleteList")
    .map(({ listId }) => listId);
  return uniq(listIds).filter((listId) => getListOwnerId(listId) === userId);
}

/**
 * Applies a batch of queued mutations exactly once. The response holds every document that the
 * batch concerns, after a replay too, so the app can drop the mutations without waiting for its
 * listeners. `version` orders those documents against a snapshot's updatedAt.
 */
export async function syncMutations({ firestore, catalog, getNow }, { userId, input }) {
  const now = getNow();
  const validMutations = input.mutations.filter(
    (mutation) => mutationSchema.safeParse(mutation).success,
  );
  const paths = uniq(validMutations.flatMap((mutation) => getMutationPaths(mutation, userId)));
  const titleIds = validMutations.filter(requiresTitle).map(({ titleId }) => titleId);
  const titles = await catalog.getTitles(titleIds);

  const finalState = await firestore.runTransaction(async (transaction) => {
    const initialState = await readSyncState(firestore, transaction, {
      userId,
      clientId: input.clientId,
      mutations: validMutations,
      paths,
      now,
    });
    const state = applyBatch(initialState, { ...input, titles, now });
    await updateListSummaries(firestore, transaction, { initialState, state });
    writeSyncState(firestore, transaction, { initialState, state });
    return state;
  });

  for (const listId of getEditedListIds(validMutations, userId)) {
    await cleanUpList(firestore, listId, finalState.documents.get(getListPath(listId)));
  }

  return {
    lastSequence: finalState.client.lastSequence,
    refusals: finalState.client.refusals,
    version: finalState.readTime,
    documents: paths.map((path) => ({ path, data: getReadableDocument(finalState, path) })),
    usage: finalState.usage,
    taste: finalState.taste,
  };
}
