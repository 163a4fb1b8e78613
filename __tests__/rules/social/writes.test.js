import { getBlockPath, getFollowPath } from "@backrow/domain/social";
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { assertFails, assertSucceeds, createTestClient, createTestUsers } from "../../support";
import { createSocialFixtures } from "../../support/social.js";

const { addBlock, addComment, addEvent, addFollow, deleteDocument, writeDocument } =
  createSocialFixtures();

let user, otherUser;

beforeEach(async () => {
  [user, otherUser] = await createTestUsers(2);
});

describe("follows", () => {
  function writeFollow(client, overrides) {
    const follow = {
      followerId: user.uid,
      followeeId: otherUser.uid,
      createdAt: serverTimestamp(),
      ...overrides,
    };
    return setDoc(
      doc(client.firestore, getFollowPath(follow.followerId, follow.followeeId)),
      follow,
    );
  }

  test("allows a user to follow another", () => assertSucceeds(writeFollow(user)));

  test("denies a signed-out follow", () => assertFails(writeFollow(createTestClient())));

  test("denies a follow on another user's behalf", () => assertFails(writeFollow(otherUser)));

  test("denies following oneself", () => assertFails(writeFollow(user, { followeeId: user.uid })));

  test.each([
    ["an unknown followee", { followeeId: "unknown" }],
    ["a client timestamp", { createdAt: new Date(0) }],
    ["an extra key", { note: "hello" }],
  ])("denies a follow with %s", (_, overrides) => assertFails(writeFollow(user, overrides)));

  test("denies following a blocked user", async () => {
    await addBlock(user, otherUser);

    await assertFails(writeFollow(user));
  });

  test("denies following one's blocker", async () => {
    await addBlock(otherUser, user);

    await assertFails(writeFollow(user));
  });

  test("denies a follow by a deleted account", async () => {
    await deleteDocument(`users/${user.uid}`);

    await assertFails(writeFollow(user));
  });

  test("allows the follower to unfollow", async () => {
    const follow = await addFollow(user, otherUser);

    await assertSucceeds(deleteDoc(doc(user.firestore, follow.path)));
  });

  test("denies the followee a deletion", async () => {
    const follow = await addFollow(user, otherUser);

    await assertFails(deleteDoc(doc(otherUser.firestore, follow.path)));
  });
});

describe("blocks", () => {
  function writeBlock(client, blockedId = otherUser.uid) {
    const block = { blockerId: user.uid, blockedId, createdAt: serverTimestamp() };
    return setDoc(doc(client.firestore, getBlockPath(user.uid, blockedId)), block);
  }

  test("allows a user to block another", () => assertSucceeds(writeBlock(user)));

  test("denies a block on another user's behalf", () => assertFails(writeBlock(otherUser)));

  test("denies blocking oneself", () => assertFails(writeBlock(user, user.uid)));

  test("allows the blocker to unblock", async () => {
    const block = await addBlock(user, otherUser);

    await assertSucceeds(deleteDoc(doc(user.firestore, block.path)));
  });

  test("denies the blocked user a deletion", async () => {
    const block = await addBlock(user, otherUser);

    await assertFails(deleteDoc(doc(otherUser.firestore, block.path)));
  });
});

describe("reports", () => {
  function writeReport(client, overrides) {
    return addDoc(collection(client.firestore, "reports"), {
      reporterId: user.uid,
      targetType: "user",
      targetId: otherUser.uid,
      targetUserId: otherUser.uid,
      reason: "spam",
      createdAt: serverTimestamp(),
      ...overrides,
    });
  }

  test.each([
    ["user", "ada"],
    ["review", "ada_omdb:tt0078748"],
    ["comment", "reviewed_ada_omdb:tt0078748/comments/x7Kq"],
    ["list", "ada_favorites"],
  ])("allows reporting a %s", (targetType, targetId) =>
    assertSucceeds(writeReport(user, { targetType, targetId })),
  );

  test("denies a targetId that is not a document id", () =>
    assertFails(writeReport(user, { targetId: "ada/feed" })));

  test("denies a report on another user's behalf", () => assertFails(writeReport(otherUser)));

  test("denies an unknown reason", () => assertFails(writeReport(user, { reason: "boring" })));
});

describe("comments", () => {
  let event;

  beforeEach(async () => {
    event = await addEvent(otherUser);
  });

  function writeComment(client, overrides) {
    return addDoc(collection(client.firestore, `${event.path}/comments`), {
      activityId: event.id,
      authorId: user.uid,
      text: "Great pick",
      at: serverTimestamp(),
      ...overrides,
    });
  }

  test.each([1, 500])("allows a comment of %i characters", (length) =>
    assertSucceeds(writeComment(user, { text: "a".repeat(length) })),
  );

  test.each([
    ["blank text", { text: "  " }],
    ["501 characters", { text: "a".repeat(501) }],
    ["a client timestamp", { at: new Date(0) }],
    ["another activityId", { activityId: "other" }],
  ])("denies a comment with %s", (_, overrides) => assertFails(writeComment(user, overrides)));

  test("denies a comment id that deleteComment would refuse", () =>
    assertFails(
      setDoc(doc(user.firestore, event.path, "comments", "not valid"), {
        activityId: event.id,
        authorId: user.uid,
        text: "Great pick",
        at: serverTimestamp(),
      }),
    ));

  test("denies a signed-out comment", () => assertFails(writeComment(createTestClient())));

  test("denies a comment on another user's behalf", () => assertFails(writeComment(otherUser)));

  test("denies a comment on a deleted event", async () => {
    await deleteDocument(event.path);

    await assertFails(writeComment(user));
  });

  test("denies a comment on the event of one's blocker", async () => {
    await addBlock(otherUser, user);

    await assertFails(writeComment(user));
  });

  test("denies a comment on a blocked user's event", async () => {
    await addBlock(user, otherUser);

    await assertFails(writeComment(user));
  });

  test("denies the author an edit", async () => {
    const comment = await addComment(event, user);

    await assertFails(updateDoc(doc(user.firestore, comment.path), { text: "Edited" }));
  });

  test("allows the author to delete", async () => {
    const comment = await addComment(event, user);

    await assertSucceeds(deleteDoc(doc(user.firestore, comment.path)));
  });

  test("denies the event's owner a direct deletion", async () => {
    const comment = await addComment(event, user);

    await assertFails(deleteDoc(doc(otherUser.firestore, comment.path)));
  });
});

describe("inbox", () => {
  async function updateNotification(client, fields) {
    const { path } = await writeDocument(`users/${user.uid}/inbox/first`, {
      status: "pending",
      isRead: false,
    });
    return updateDoc(doc(client.firestore, path), fields);
  }

  test("allows the owner to mark a notification read", () =>
    assertSucceeds(updateNotification(user, { isRead: true })));

  test("denies the owner any other update", () =>
    assertFails(updateNotification(user, { status: "accepted" })));

  test("denies another user an update", () =>
    assertFails(updateNotification(otherUser, { isRead: true })));
});

describe("server-only documents", () => {
  const PATH_TEMPLATES = [
    "activity/{uid}",
    "invites/list_{uid}",
    "pushTokens/{uid}",
    "recentFollowees/{uid}",
    "users/{uid}/feed/first",
    "users/{uid}/inbox/first",
    "users/{uid}/rateLimits/invites",
  ];

  function getOwnedFields({ uid }) {
    return { actorId: uid, fromId: uid, toId: uid, userId: uid, status: "declined" };
  }

  test.each(PATH_TEMPLATES)("denies creating %s", async (template) => {
    const path = template.replace("{uid}", user.uid);

    await assertFails(setDoc(doc(user.firestore, path), getOwnedFields(user)));
  });

  test.each(PATH_TEMPLATES)("denies updating %s", async (template) => {
    const { path } = await writeDocument(template.replace("{uid}", user.uid), getOwnedFields(user));

    await assertFails(updateDoc(doc(user.firestore, path), { status: "accepted" }));
  });
});
