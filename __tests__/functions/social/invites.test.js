import { MAX_INVITES_PER_HOUR, MAX_LIST_MEMBER_COUNT, getInviteId } from "@backrow/domain/social";
import { range } from "es-toolkit";
import { applyBlock } from "../../../functions/social/blocks.js";
import { syncInviteNotification } from "../../../functions/social/invites.js";
import { cancelListInvite, inviteToList } from "../../../functions/social/listInvites.js";
import { respondToInvite } from "../../../functions/social/respondToInvite.js";
import { createSocialFixtures, createTriggerlessContext } from "../../support/social.js";

const context = createTriggerlessContext();
const {
  addBlock,
  addFollow,
  addList,
  createAccounts,
  deleteDocument,
  readDocument,
  readInbox,
  updateDocument,
  writeDocument,
} = createSocialFixtures(context);

let owner, invitee, follow, list, inviteId;

beforeEach(async () => {
  [owner, invitee] = await createAccounts(2);
  follow = await addFollow(owner, invitee);
  list = await addList(owner);
  inviteId = getInviteId(list.id, invitee.uid);
});

function sendInvite(sender = owner) {
  return inviteToList(context, {
    userId: sender.uid,
    input: { listId: list.id, toIds: [invitee.uid] },
  });
}

function answerInvite(isAccepted, user = invitee) {
  return respondToInvite(context, { userId: user.uid, input: { inviteId, isAccepted } });
}

function deliverInvite() {
  return syncInviteNotification(context, { inviteId });
}

function readInvite() {
  return readDocument(`invites/${inviteId}`);
}

describe("inviteToList", () => {
  test("invites a followee", async () => {
    await sendInvite();

    expect(await readInvite()).toMatchObject({ fromId: owner.uid, status: "pending" });
  });

  test("invites a follower", async () => {
    await deleteDocument(follow.path);
    await addFollow(invitee, owner);

    await sendInvite();

    expect(await readInvite()).toMatchObject({ status: "pending" });
  });

  test("refuses a stranger", async () => {
    await deleteDocument(follow.path);

    await expect(sendInvite()).rejects.toMatchObject({ code: "invite-not-allowed" });
  });

  test("refuses a user who blocks the owner", async () => {
    await addBlock(invitee, owner);

    await expect(sendInvite()).rejects.toMatchObject({ code: "invite-not-allowed" });
  });

  test("refuses a sender who is only a member", async () => {
    const [member] = await createAccounts(1);
    await addFollow(member, invitee);
    await updateDocument(list.path, { memberIds: [owner.uid, member.uid] });

    await expect(sendInvite(member)).rejects.toMatchObject({ code: "list-not-found" });
  });

  test.each(["private", "public"])("refuses a %s list", async (visibility) => {
    await updateDocument(list.path, { visibility });

    await expect(sendInvite()).rejects.toMatchObject({ code: "list-not-collaborative" });
  });

  test("refuses a full list", async () => {
    await updateDocument(list.path, { memberIds: range(MAX_LIST_MEMBER_COUNT).map(String) });

    await expect(sendInvite()).rejects.toMatchObject({ code: "list-members-limit" });
  });

  test("refuses the invite after the last one of the hour", async () => {
    await writeDocument(`users/${owner.uid}/rateLimits/invites`, {
      count: MAX_INVITES_PER_HOUR - 1,
      resetsAt: Date.now() + 600_000,
    });
    await sendInvite();
    await answerInvite(false);

    await expect(sendInvite()).rejects.toMatchObject({ code: "invites-limit" });
  });

  test("invites again after the rate limit resets", async () => {
    await writeDocument(`users/${owner.uid}/rateLimits/invites`, {
      count: MAX_INVITES_PER_HOUR,
      resetsAt: Date.now(),
    });

    await sendInvite();

    expect(await readInvite()).toMatchObject({ status: "pending" });
  });

  test("skips a member", async () => {
    await updateDocument(list.path, { memberIds: [owner.uid, invitee.uid] });

    await sendInvite();

    expect(await readInvite()).toBeNull();
  });
});

describe("respondToInvite", () => {
  beforeEach(() => sendInvite());

  test("adds the member once when accepted twice", async () => {
    await answerInvite(true);
    await answerInvite(true);

    expect(await readDocument(list.path)).toMatchObject({ memberIds: [owner.uid, invitee.uid] });
  });

  test("adds no member when declined", async () => {
    await answerInvite(false);

    expect(await readDocument(list.path)).toMatchObject({ memberIds: [owner.uid] });
  });

  test("does not readmit a removed member through the old invite", async () => {
    await answerInvite(true);
    await updateDocument(list.path, { memberIds: [owner.uid] });

    await answerInvite(true);

    expect(await readDocument(list.path)).toMatchObject({ memberIds: [owner.uid] });
  });

  test("refuses an acceptance after a decline", async () => {
    await answerInvite(false);

    await expect(answerInvite(true)).rejects.toMatchObject({ code: "invite-answered" });
  });

  test("refuses anyone but the recipient", async () => {
    await expect(answerInvite(true, owner)).rejects.toMatchObject({ code: "invite-not-found" });
  });

  test("refuses a list that has filled up since the invite", async () => {
    await updateDocument(list.path, { memberIds: range(MAX_LIST_MEMBER_COUNT).map(String) });

    await expect(answerInvite(true)).rejects.toMatchObject({ code: "list-members-limit" });
  });

  test("refuses a list that is no longer collaborative", async () => {
    await updateDocument(list.path, { visibility: "private" });

    await expect(answerInvite(true)).rejects.toMatchObject({ code: "invite-not-found" });
  });
});

describe("syncInviteNotification", () => {
  beforeEach(async () => {
    await sendInvite();
    await deliverInvite();
  });

  test("puts a pending invite in the inbox", async () => {
    expect(await readInbox(invitee)).toMatchObject([
      { id: inviteId, type: "listInvite", subject: "Movie night", status: "pending" },
    ]);
  });

  test("records the answer", async () => {
    await answerInvite(true);

    await deliverInvite();

    expect(await readInbox(invitee)).toMatchObject([{ status: "accepted", isRead: true }]);
  });

  test("removes a cancelled invite", async () => {
    await cancelListInvite(context, {
      userId: owner.uid,
      input: { listId: list.id, toId: invitee.uid },
    });

    await deliverInvite();

    expect(await readInbox(invitee)).toEqual([]);
  });

  test("notifies a former member who is invited again", async () => {
    await answerInvite(true);
    await deliverInvite();
    await updateDocument(list.path, { memberIds: [owner.uid] });

    await sendInvite();
    await deliverInvite();

    expect(await readInbox(invitee)).toMatchObject([{ status: "pending", isRead: false }]);
  });
});

describe("applyBlock", () => {
  test("removes the follows in both directions", async () => {
    const reverseFollow = await addFollow(invitee, owner);

    await applyBlock(context, await addBlock(invitee, owner));

    expect([await readDocument(follow.path), await readDocument(reverseFollow.path)]).toEqual([
      null,
      null,
    ]);
  });

  test("declines a pending invite that the blocker sent", async () => {
    await sendInvite();

    await applyBlock(context, await addBlock(owner, invitee));

    expect(await readInvite()).toMatchObject({ status: "declined" });
  });

  test("removes the blocked user's notifications", async () => {
    await sendInvite();
    await deliverInvite();

    await applyBlock(context, await addBlock(invitee, owner));

    expect(await readInbox(invitee)).toEqual([]);
  });

  test("removes nothing when delivered after the unblock", async () => {
    const block = await addBlock(invitee, owner);
    await deleteDocument(block.path);

    await applyBlock(context, block);

    expect(await readDocument(follow.path)).not.toBeNull();
  });
});
