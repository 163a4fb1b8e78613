import { randomUUID } from "node:crypto";
import { getCollectionId } from "@backrow/domain/paths";
import { difference } from "es-toolkit";
import { deleteAccountData } from "../../../functions/deletion/deleteAccountData";
import {
  PARENT_COLLECTIONS,
  USER_FIELDS_BY_COLLECTION,
  USER_FIELDS_BY_COLLECTION_GROUP,
  USER_KEYED_COLLECTIONS,
} from "../../../functions/deletion/userReferences";
import { callHandler, createTestUser, readAdminDocument, waitUntil } from "../../support";
import { exerciseEveryFeature, findDocumentPaths } from "../../support/deletion";
import { HEAT_ID, JAWS_ID } from "../../support/library";

const SETUP_TIMEOUT_MS = 300_000;

let user;
let friend;
let userContent;
let friendContent;
let initialUserPaths;
let initialFriendPaths;

function findPathsOfUser({ uid, username, email, displayName }) {
  return findDocumentPaths([uid, username, email, displayName]);
}

function readFriendEvent() {
  return readAdminDocument(`activity/reviewed_${friend.uid}_${HEAT_ID}`);
}

beforeAll(async () => {
  user = await createTestUser({ displayName: randomUUID() });
  friend = await createTestUser({ displayName: randomUUID() });
  const others = { bystander: await createTestUser(), blockedUser: await createTestUser() };
  userContent = await exerciseEveryFeature(user, { friend, ...others });
  friendContent = await exerciseEveryFeature(friend, { friend: user, ...others });
  initialUserPaths = await findPathsOfUser(user);
  initialFriendPaths = await findPathsOfUser(friend);

  await callHandler(deleteAccountData, { user });
  // Comments are among the last deletions, so their trigger follows the other triggers.
  await waitUntil(async () => (await readFriendEvent()).commentCount === 1);
}, SETUP_TIMEOUT_MS);

test("the user had a document in every collection that deletion lists", () => {
  const listedCollectionIds = [
    ...USER_KEYED_COLLECTIONS,
    ...Object.keys({ ...USER_FIELDS_BY_COLLECTION, ...USER_FIELDS_BY_COLLECTION_GROUP }),
    ...PARENT_COLLECTIONS.flatMap((parent) => [parent.collectionId, parent.subcollectionId]),
  ];

  expect(difference(listedCollectionIds, initialUserPaths.map(getCollectionId))).toEqual([]);
});

test("no path or field in the database holds the user's id or text", async () => {
  expect(await findPathsOfUser(user)).toEqual([]);
});

test("every document of the friend that did not name the user remains", async () => {
  const unrelatedPaths = difference(initialFriendPaths, initialUserPaths);

  expect(difference(unrelatedPaths, await findPathsOfUser(friend))).toEqual([]);
});

test("the friend's list loses the user as a member", async () => {
  const list = await readAdminDocument(`lists/${friendContent.listId}`);

  expect(list.memberIds).toEqual([friend.uid]);
});

test("an item that the user added to the friend's list stays, with no author", async () => {
  const item = await readAdminDocument(`lists/${friendContent.listId}/items/${JAWS_ID}`);

  expect(item).toMatchObject({ titleId: JAWS_ID, addedBy: null });
});

test("the user's open poll closes", async () => {
  expect(await readAdminDocument(`polls/${userContent.votePollId}`)).toMatchObject({
    state: "closed",
  });
});

test("the friend's poll stays open", async () => {
  expect(await readAdminDocument(`polls/${friendContent.votePollId}`)).toMatchObject({
    state: "open",
    question: friend.displayName,
  });
});
