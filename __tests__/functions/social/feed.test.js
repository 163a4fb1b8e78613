import { range } from "es-toolkit";
import { MAX_BATCH_SIZE, writeInBatches } from "../../../functions/common/documents.js";
import { BACKFILL_EVENT_COUNT, fanOutEvent, retractEvent } from "../../../functions/social/feed.js";
import { applyFollow, applyUnfollow } from "../../../functions/social/follows.js";
import { createSocialFixtures, createTriggerlessContext } from "../../support/social.js";

const context = createTriggerlessContext();
const { firestore } = context;
const {
  addEvent,
  addFollow,
  createAccounts,
  deleteDocument,
  readDocument,
  readFeed,
  readInbox,
  updateDocument,
} = createSocialFixtures(context);

let actor, follower, follow;

beforeEach(async () => {
  [actor, follower] = await createAccounts(2);
  follow = await addFollow(follower, actor);
});

function deliverEvent(event) {
  return fanOutEvent(context, { activityId: event.id, actorId: event.actorId });
}

describe("fanOutEvent", () => {
  test("copies an event once when delivered twice", async () => {
    const event = await addEvent(actor);

    await deliverEvent(event);
    await deliverEvent(event);

    expect(await readFeed(follower)).toMatchObject([{ id: event.id, title: { name: "Alien" } }]);
  });

  test("copies nothing to a user whom the actor follows", async () => {
    await deliverEvent(await addEvent(follower));

    expect(await readFeed(actor)).toEqual([]);
  });

  test("reaches followers beyond the first batch", async () => {
    await writeInBatches(firestore, range(MAX_BATCH_SIZE), (batch, index) =>
      batch.set(firestore.doc(`follows/follower-${index}_${actor.uid}`), {
        followerId: `follower-${index}`,
        followeeId: actor.uid,
      }),
    );
    const event = await addEvent(actor);

    await deliverEvent(event);

    const copies = await firestore
      .collectionGroup("feed")
      .where("activityId", "==", event.id)
      .get();
    expect(copies.size).toBe(MAX_BATCH_SIZE + 1);
  });

  test("copies an edit", async () => {
    const event = await addEvent(actor, { review: { stars: 3 } });
    await deliverEvent(event);
    await updateDocument(event.path, { review: { stars: 5 } });

    await deliverEvent(event);

    expect(await readFeed(follower)).toMatchObject([{ review: { stars: 5 } }]);
  });

  test("copies nothing when delivered after the event's deletion", async () => {
    const event = await addEvent(actor);
    await deleteDocument(event.path);

    await deliverEvent(event);

    expect(await readFeed(follower)).toEqual([]);
  });

  test("copies nothing once the actor's account deletion has started", async () => {
    const event = await addEvent(actor);
    await deleteDocument(`users/${actor.uid}`);

    await deliverEvent(event);

    expect(await readFeed(follower)).toEqual([]);
  });
});

describe("retractEvent", () => {
  test("removes the copies of a deleted event", async () => {
    const event = await addEvent(actor);
    await deliverEvent(event);
    await deleteDocument(event.path);

    await retractEvent(context, { activityId: event.id });

    expect(await readFeed(follower)).toEqual([]);
  });

  test("keeps the copies of an event that was created again", async () => {
    const event = await addEvent(actor);
    await deleteDocument(event.path);
    await deliverEvent(await addEvent(actor, { id: event.id }));

    await retractEvent(context, { activityId: event.id });

    expect(await readFeed(follower)).toHaveLength(1);
  });
});

describe("applyFollow", () => {
  test("backfills only the followee's newest events", async () => {
    await Promise.all(range(BACKFILL_EVENT_COUNT + 1).map((at) => addEvent(actor, { at })));

    await applyFollow(context, follow);

    const instants = (await readFeed(follower)).map(({ at }) => at).sort((a, b) => a - b);
    expect(instants).toEqual(range(1, BACKFILL_EVENT_COUNT + 1));
  });

  test("notifies the followee", async () => {
    await applyFollow(context, follow);

    expect(await readInbox(actor)).toMatchObject([
      { type: "follow", actor: { username: follower.username } },
    ]);
  });

  test("records the followee once when delivered twice", async () => {
    await applyFollow(context, follow);
    await applyFollow(context, follow);

    expect(await readDocument(`recentFollowees/${follower.uid}`)).toMatchObject({
      userIds: [actor.uid],
    });
  });

  test("backfills nothing when delivered after the unfollow", async () => {
    await addEvent(actor);
    await deleteDocument(follow.path);

    await applyFollow(context, follow);

    expect(await readFeed(follower)).toEqual([]);
  });

  test("backfills nothing once the follower's account deletion has started", async () => {
    await addEvent(actor);
    await deleteDocument(`users/${follower.uid}`);

    await applyFollow(context, follow);

    expect(await readFeed(follower)).toEqual([]);
  });
});

describe("applyUnfollow", () => {
  test("removes only the followee's events", async () => {
    const [otherActor] = await createAccounts(1);
    await addFollow(follower, otherActor);
    await deliverEvent(await addEvent(actor));
    await deliverEvent(await addEvent(otherActor));
    await deleteDocument(follow.path);

    await applyUnfollow(context, follow);

    expect(await readFeed(follower)).toMatchObject([{ actorId: otherActor.uid }]);
  });

  test("removes the followee from the recent followees", async () => {
    await applyFollow(context, follow);
    await deleteDocument(follow.path);

    await applyUnfollow(context, follow);

    expect(await readDocument(`recentFollowees/${follower.uid}`)).toMatchObject({ userIds: [] });
  });

  test("removes nothing when delivered after a new follow", async () => {
    await deliverEvent(await addEvent(actor));

    await applyUnfollow(context, follow);

    expect(await readFeed(follower)).toHaveLength(1);
  });
});
