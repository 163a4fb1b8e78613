import { randomUUID } from "node:crypto";
import { buildList } from "@backrow/domain/lists";
import { getListId, getListPath } from "@backrow/domain/paths";
import { getBlockPath, getFollowPath } from "@backrow/domain/social";
import { getUserSummary } from "@backrow/domain/users";
import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { createUniqueAccount } from "../../dev/seed/createAccount.js";
import { getDocument, readDocument } from "../../functions/common/documents.js";
import { createTestContext } from "./index.js";

export const ALIEN = {
  id: "omdb:tt0078748",
  type: "movie",
  name: "Alien",
  year: 1979,
  genres: ["Horror", "Sci-Fi"],
  rating: 8.5,
  posterUrl: null,
  runtimeMinutes: 117,
};

/**
 * Returns a context on a second database, where no trigger fires. A test then decides how often and
 * in which order the handlers run.
 */
export function createTriggerlessContext(overrides) {
  return createTestContext({ firestore: getFirestore("triggerless"), ...overrides });
}

/** Returns functions that write and read social documents in context's database. */
export function createSocialFixtures(context = createTestContext()) {
  const { firestore } = context;
  const createdAt = FieldValue.serverTimestamp();

  async function readCollection(path) {
    return (await firestore.collection(path).get()).docs.map(getDocument);
  }

  async function writeDocument(path, fields) {
    await firestore.doc(path).set(fields);
    return { ...fields, id: firestore.doc(path).id, path };
  }

  return {
    readCollection,
    writeDocument,
    readDocument: (path) => readDocument(firestore, path),
    readFeed: (user) => readCollection(`users/${user.uid}/feed`),
    readInbox: (user) => readCollection(`users/${user.uid}/inbox`),
    updateDocument: (path, fields) => firestore.doc(path).update(fields),
    deleteDocument: (path) => firestore.doc(path).delete(),
    createAccounts: (count) =>
      Promise.all(Array.from({ length: count }, () => createUniqueAccount(context))),
    addFollow: ({ uid: followerId }, { uid: followeeId }) =>
      writeDocument(getFollowPath(followerId, followeeId), { followerId, followeeId, createdAt }),
    addBlock: ({ uid: blockerId }, { uid: blockedId }) =>
      writeDocument(getBlockPath(blockerId, blockedId), { blockerId, blockedId, createdAt }),
    addEvent: (actor, { id = randomUUID(), title = ALIEN, ...overrides } = {}) =>
      writeDocument(`activity/${id}`, {
        actorId: actor.uid,
        actor: getUserSummary({ ...actor, id: actor.uid, avatarUrl: null }),
        verb: "watched",
        titleId: title.id,
        title,
        refId: null,
        listId: null,
        review: null,
        at: Date.now(),
        ...overrides,
      }),
    addComment: (event, author, text = "Great pick") =>
      writeDocument(`${event.path}/comments/${randomUUID()}`, {
        activityId: event.id,
        authorId: author.uid,
        text,
        at: createdAt,
      }),
    addList: (owner, overrides) =>
      writeDocument(getListPath(getListId(owner.uid, randomUUID())), {
        ...buildList({
          ownerId: owner.uid,
          name: "Movie night",
          kind: "custom",
          visibility: "collaborative",
          createdAt: Date.now(),
        }),
        updatedAt: createdAt,
        ...overrides,
      }),
  };
}
