import { readAdminCollection, waitUntil } from "../../support";
import { HEAT_ID, applyMutations, createCustomList } from "../../support/library.js";
import { createSocialFixtures } from "../../support/social.js";

const {
  addBlock,
  addComment,
  addEvent,
  addFollow,
  createAccounts,
  deleteDocument,
  readFeed,
  readInbox,
  updateDocument,
} = createSocialFixtures();

let actor, follower, event;

beforeEach(async () => {
  [actor, follower] = await createAccounts(2);
  await addFollow(follower, actor);
  event = await addEvent(actor);
  await waitUntil(readFeedCopy);
});

async function readFeedCopy() {
  return (await readFeed(follower))[0];
}

async function hasCommentNotification() {
  return (await readInbox(actor)).some(({ type }) => type === "comment");
}

test("deleting an event removes its feed copy", async () => {
  await deleteDocument(event.path);

  await waitUntil(async () => !(await readFeedCopy()));
});

test("deleting an event removes the notifications of its comments", async () => {
  await addComment(event, follower);
  await waitUntil(hasCommentNotification);

  await deleteDocument(event.path);

  await waitUntil(async () => !(await hasCommentNotification()));
});

test("deleting a review and writing a new one in the same batch removes the comments", async () => {
  const review = { type: "saveReview", titleId: HEAT_ID, stars: 4, text: "", hasSpoiler: false };
  await applyMutations(actor, [review]);
  const [{ id }] = await readAdminCollection("activity", { actorId: actor.uid, verb: "reviewed" });
  await addComment({ id, path: `activity/${id}` }, follower);

  await applyMutations(actor, [{ type: "deleteReview", titleId: HEAT_ID }, review]);

  await waitUntil(async () => (await readAdminCollection(`activity/${id}/comments`)).length === 0);
});

test("a comment updates the count in the feed copy", async () => {
  await addComment(event, follower);

  await waitUntil(async () => (await readFeedCopy()).commentCount === 1);
});

test("a profile edit reaches the feed copy", async () => {
  await updateDocument(`profiles/${actor.uid}`, { displayName: "Ripley" });

  await waitUntil(async () => (await readFeedCopy()).actor.displayName === "Ripley");
});

test("blocking a follower empties their feed", async () => {
  await addBlock(actor, follower);

  await waitUntil(async () => !(await readFeedCopy()));
});

test("making a list private removes its events from a follower's feed", async () => {
  const listId = await createCustomList(actor, { visibility: "public", titleIds: [HEAT_ID] });
  const hasListEvent = async () =>
    (await readFeed(follower)).some((copy) => copy.listId === listId);
  await waitUntil(hasListEvent);

  await applyMutations(actor, [{ type: "updateList", listId, visibility: "private" }]);

  await waitUntil(async () => !(await hasListEvent()));
});
