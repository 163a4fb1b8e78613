import { SYSTEM_LIST_NAMES } from "@backrow/domain/lists";
import { getListId, getListPath } from "@backrow/domain/paths";
import { getUserSummary } from "@backrow/domain/users";
import { omit, uniq } from "es-toolkit";
import { assertAccountExists } from "../common/callable.js";
import { getDocument } from "../common/documents.js";

async function countCustomLists(firestore, transaction, userId) {
  const lists = firestore
    .collection("lists")
    .where("ownerId", "==", userId)
    .where("kind", "==", "custom");
  return (await transaction.get(lists.count())).data().count;
}

/** Reads everything that a batch of mutations depends on. paths are the batch's library paths. */
export async function readSyncState(
  firestore,
  transaction,
  { userId, clientId, mutations, paths, now },
) {
  const systemListPaths = Object.keys(SYSTEM_LIST_NAMES).map((kind) =>
    getListPath(getListId(userId, kind)),
  );
  const allPaths = [
    `users/${userId}`,
    `profiles/${userId}`,
    `usage/${userId}`,
    `tasteProfiles/${userId}`,
    `users/${userId}/clients/${clientId}`,
    ...(paths.length > 0 ? uniq([...systemListPaths, ...paths]) : []),
  ];
  const [user, profile, usage, taste, client, ...library] = await transaction.getAll(
    ...allPaths.map((path) => firestore.doc(path)),
  );
  assertAccountExists(user.data(), userId);

  const createsList = mutations.some(({ type }) => type === "createList");
  return {
    userId,
    clientId,
    readTime: user.readTime.toMillis(),
    user: user.data(),
    actor: getUserSummary(getDocument(profile)),
    usage: usage.data(),
    taste: omit(taste.data(), ["updatedAt"]),
    client: client.data() ?? { lastSequence: 0, lastBatchId: null, syncedUntil: now, refusals: [] },
    isNewClient: !client.exists,
    customListCount: createsList ? await countCustomLists(firestore, transaction, userId) : 0,
    documents: new Map(
      library.map((snapshot) => [
        snapshot.ref.path,
        snapshot.exists ? omit(snapshot.data(), ["updatedAt"]) : null,
      ]),
    ),
  };
}
