import { closeDuePolls, closePollAsUser } from "../../../functions/polls/closePoll.js";
import { registerPushToken } from "../../../functions/social/push.js";
import {
  adminFirestore,
  callHandler,
  createTestContext,
  createTestUsers,
  readAdminCollection,
} from "../../support";
import { ALIEN_ID, HEAT_ID, JAWS_ID } from "../../support/library";
import { castVote, createVotePoll, readPoll } from "../../support/polls";

// The scheduler's tests run in 2001, where it cannot close the polls of any other test file.
const CLOSES_AT = Date.parse("2001-01-01T20:00:00Z");

let host, friend;

beforeEach(async () => {
  [host, friend] = await createTestUsers(2);
});

function createContextAt(now) {
  return createTestContext({ getNow: () => now });
}

function createPollWithVote(options, context) {
  const responses = [{ user: friend, titleId: HEAT_ID }];
  return createVotePoll({ host, invitees: [friend], responses, ...options }, context);
}

function createDuePoll() {
  return createPollWithVote({ closesAt: CLOSES_AT }, createContextAt(CLOSES_AT - 60_000));
}

function readResults(user) {
  return readAdminCollection(`users/${user.uid}/inbox`, { type: "pollResult" });
}

test("counts only the latest of a member's votes", async () => {
  const pollId = await createVotePoll({ host, invitees: [friend] });
  await castVote(host, pollId, ALIEN_ID);
  await castVote(host, pollId, JAWS_ID);

  await host.call("closePoll", { pollId });

  expect(await readPoll(pollId)).toMatchObject({ state: "closed", winnerTitleId: JAWS_ID });
});

test("closes a poll with zero votes without a winner", async () => {
  const pollId = await createVotePoll({ host, invitees: [friend] });

  await host.call("closePoll", { pollId });

  expect(await readPoll(pollId)).toMatchObject({ state: "closed", winnerTitleId: null });
});

test("refuses an early close by a member who is not the host", async () => {
  const pollId = await createPollWithVote();

  await expect(friend.call("closePoll", { pollId })).rejects.toMatchObject({
    code: "not-poll-host",
  });
});

test("lets any member close the poll after closesAt", async () => {
  const pollId = await createDuePoll();

  await friend.call("closePoll", { pollId });

  expect(await readPoll(pollId)).toMatchObject({ state: "closed" });
});

test("sends no result to an invitee who never joined", async () => {
  const pollId = await createVotePoll({ host, invitees: [friend] });

  await host.call("closePoll", { pollId });

  expect(await readResults(friend)).toEqual([]);
});

describe("closeDuePolls", () => {
  test("closes a poll at closesAt", async () => {
    const pollId = await createDuePoll();

    await closeDuePolls(createContextAt(CLOSES_AT));

    expect(await readPoll(pollId)).toMatchObject({ state: "closed", winnerTitleId: HEAT_ID });
  });

  test("leaves a poll open before closesAt", async () => {
    const pollId = await createDuePoll();

    await closeDuePolls(createContextAt(CLOSES_AT - 1));

    expect(await readPoll(pollId)).toMatchObject({ state: "open" });
  });

  test("sends the result of a close that stopped before notifying", async () => {
    const pollId = await createDuePoll();
    await adminFirestore.doc(`polls/${pollId}`).update({ state: "closed" });

    await closeDuePolls(createContextAt(CLOSES_AT));

    expect(await readResults(friend)).toMatchObject([{ pollId }]);
  });
});

describe("the host's close racing the scheduler", () => {
  async function raceClosers() {
    const pollId = await createDuePoll();
    const context = createContextAt(CLOSES_AT);
    await Promise.all([
      closePollAsUser(context, { userId: host.uid, input: { pollId } }),
      closeDuePolls(context),
    ]);
    return context;
  }

  test("gives each member one notification of the same winner", async () => {
    await raceClosers();

    const expectedResults = [{ title: { id: HEAT_ID } }];
    expect(await readResults(host)).toMatchObject(expectedResults);
    expect(await readResults(friend)).toMatchObject(expectedResults);
  });

  test("pushes the result once", async () => {
    await callHandler(registerPushToken, { user: friend, input: { token: friend.uid } });

    const { pushSender } = await raceClosers();

    expect(pushSender.messages).toMatchObject([{ tokens: [friend.uid], title: "Heat wins" }]);
  });
});
