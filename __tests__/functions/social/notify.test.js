import { notifyUsers } from "../../../functions/social/notify.js";
import { registerPushToken, unregisterPushToken } from "../../../functions/social/push.js";
import { refreshUserSummaries } from "../../../functions/social/userSummaries.js";
import { allowConsoleMessage } from "../../support";
import { ALIEN, createSocialFixtures, createTriggerlessContext } from "../../support/social.js";

const {
  addBlock,
  addEvent,
  addFollow,
  createAccounts,
  deleteDocument,
  readDocument,
  readInbox,
  updateDocument,
  writeDocument,
} = createSocialFixtures(createTriggerlessContext());

let context, actor, recipient, token;

beforeEach(async () => {
  context = createTriggerlessContext();
  [actor, recipient] = await createAccounts(2);
  token = `token-${recipient.uid}`;
  await registerPushToken(context, { userId: recipient.uid, input: { token } });
});

function notifyRecipient(fields) {
  return notifyUsers(context, {
    recipientIds: [recipient.uid],
    id: "first",
    type: "follow",
    actorId: actor.uid,
    ...fields,
  });
}

describe("notifyUsers", () => {
  test("pushes once when called twice with one id", async () => {
    await notifyRecipient();
    await notifyRecipient();

    expect(context.pushSender.messages).toEqual([
      {
        tokens: [token],
        title: "New follower",
        body: "Sam Rivera started following you",
        data: { id: "first", type: "follow", actorId: actor.uid },
      },
    ]);
  });

  test.each([
    ["follow", "followers"],
    ["comment", "comments"],
    ["pollResult", "pollResults"],
    ["listInvite", "invites"],
    ["pollInvite", "invites"],
  ])("pushes no %s when the %s toggle is off", async (type, toggleName) => {
    await addFollow(recipient, actor);
    await updateDocument(`users/${recipient.uid}`, { [`notifications.${toggleName}`]: false });

    await notifyRecipient({ type, title: ALIEN });

    expect(context.pushSender.messages).toEqual([]);
  });

  test("writes to the inbox when the toggle is off", async () => {
    await updateDocument(`users/${recipient.uid}`, { "notifications.followers": false });

    await notifyRecipient();

    expect(await readInbox(recipient)).toMatchObject([{ type: "follow", isRead: false }]);
  });

  test("pushes an invite from a followee", async () => {
    await addFollow(recipient, actor);

    await notifyRecipient({ type: "listInvite", subject: "Movie night" });

    expect(context.pushSender.messages).toMatchObject([{ body: "Movie night" }]);
  });

  test("pushes no invite from a user whom the recipient does not follow", async () => {
    await notifyRecipient({ type: "listInvite", subject: "Movie night" });

    expect(context.pushSender.messages).toEqual([]);
  });

  test("writes to the inbox when the push fails", async () => {
    allowConsoleMessage(/pushSender.send failed/);
    context.pushSender.send = () => Promise.reject(new Error("Service unavailable"));

    await notifyRecipient();

    expect(await readInbox(recipient)).toHaveLength(1);
  });

  test("delivers a notification that has no actor", async () => {
    await notifyRecipient({ type: "pollResult", actorId: null, subject: null, title: ALIEN });

    expect(await readInbox(recipient)).toMatchObject([{ type: "pollResult", actor: null }]);
  });

  test("writes nothing from a blocked actor", async () => {
    await addBlock(recipient, actor);

    await notifyRecipient();

    expect(await readInbox(recipient)).toEqual([]);
  });

  test.each(["actor", "recipient"])(
    "writes nothing once the %s's deletion has started",
    async (role) => {
      await deleteDocument(`users/${{ actor, recipient }[role].uid}`);

      await notifyRecipient();

      expect(await readInbox(recipient)).toEqual([]);
    },
  );
});

describe("push tokens", () => {
  test("stop receiving after they are unregistered", async () => {
    await unregisterPushToken(context, { userId: recipient.uid, input: { token } });

    await notifyRecipient();

    expect(context.pushSender.messages).toEqual([]);
  });

  test("belong to the account that registered them last", async () => {
    await registerPushToken(context, { userId: actor.uid, input: { token } });

    await notifyRecipient();

    expect(context.pushSender.messages).toEqual([]);
  });
});

describe("refreshUserSummaries", () => {
  async function renameActor(displayName) {
    await updateDocument(`profiles/${actor.uid}`, { displayName });
    await refreshUserSummaries(context, { userId: actor.uid });
  }

  test("renames the actor of a notification", async () => {
    await notifyRecipient();

    await renameActor("Ripley");

    expect(await readInbox(recipient)).toMatchObject([{ actor: { displayName: "Ripley" } }]);
  });

  test("renames the actor of an event", async () => {
    const event = await addEvent(actor);

    await renameActor("Ripley");

    expect(await readDocument(event.path)).toMatchObject({ actor: { displayName: "Ripley" } });
  });

  test("renames a participant of an open poll", async () => {
    const poll = await writeDocument(`polls/${actor.uid}`, {
      state: "open",
      participantIds: [actor.uid, recipient.uid],
      participants: [
        { id: actor.uid, displayName: "Sam" },
        { id: recipient.uid, displayName: "Dallas" },
      ],
    });

    await renameActor("Ripley");

    expect(await readDocument(poll.path)).toMatchObject({
      participants: [{ displayName: "Ripley" }, { displayName: "Dallas" }],
    });
  });
});
