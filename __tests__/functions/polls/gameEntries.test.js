import { submitScore } from "../../../functions/polls/gameEntries.js";
import { callHandler, createTestContext, createTestUser, createTestUsers } from "../../support";
import { ALIEN_ID, HEAT_ID, JAWS_ID } from "../../support/library";
import { createGamePoll, readGameEntry, readPoll } from "../../support/polls";

let host, friend, pollId;

beforeEach(async () => {
  [host, friend] = await createTestUsers(2);
  const responses = [
    { user: host, titleId: ALIEN_ID },
    { user: friend, titleId: HEAT_ID },
  ];
  pollId = await createGamePoll({ host, invitees: [friend], responses });
});

function startRound(user, attemptId = "first") {
  return user.call("startGame", { pollId, attemptId });
}

async function playRound(user, score) {
  await startRound(user);
  await user.call("submitScore", { pollId, score });
}

describe("pickGameTitle", () => {
  test("changes a pick that has no score", async () => {
    await host.call("pickGameTitle", { pollId, titleId: JAWS_ID });

    expect(await readGameEntry(pollId, host)).toMatchObject({ title: { name: "Jaws" } });
  });

  test("refuses a change once the score is in", async () => {
    await playRound(host, 120);

    const request = host.call("pickGameTitle", { pollId, titleId: JAWS_ID });

    await expect(request).rejects.toMatchObject({ code: "pick-locked" });
  });

  test("refuses a non-member", async () => {
    const outsider = await createTestUser();

    const request = outsider.call("pickGameTitle", { pollId, titleId: JAWS_ID });

    await expect(request).rejects.toMatchObject({ code: "poll-not-found" });
  });

  test("refuses an invitee who has not joined", async () => {
    const otherPollId = await createGamePoll({ host, invitees: [friend] });

    const request = friend.call("pickGameTitle", { pollId: otherPollId, titleId: JAWS_ID });

    await expect(request).rejects.toMatchObject({ code: "not-poll-member" });
  });
});

describe("startGame", () => {
  test("refuses a member without a pick", async () => {
    const otherPollId = await createGamePoll({ host, invitees: [friend] });

    const request = host.call("startGame", { pollId: otherPollId, attemptId: "first" });

    await expect(request).rejects.toMatchObject({ code: "pick-required" });
  });

  test("accepts a retry of the same attempt", async () => {
    await startRound(host, "first");

    await expect(startRound(host, "first")).resolves.toBeNull();
  });

  test("refuses a second attempt after an abandoned round", async () => {
    await startRound(host, "first");

    await expect(startRound(host, "second")).rejects.toMatchObject({ code: "game-already-played" });
  });

  test("refuses a second attempt after a change of pick", async () => {
    await startRound(host, "first");
    await host.call("pickGameTitle", { pollId, titleId: JAWS_ID });

    await expect(startRound(host, "second")).rejects.toMatchObject({ code: "game-already-played" });
  });
});

describe("submitScore", () => {
  test.each([0, 500])("accepts a score of %d", async (score) => {
    await playRound(host, score);

    expect(await readGameEntry(pollId, host)).toMatchObject({ score });
  });

  test.each([501, -1, 12.5])("refuses a score of %d", async (score) => {
    await expect(playRound(host, score)).rejects.toMatchObject({ code: "invalid-input" });
  });

  test("refuses a score without a started round", async () => {
    const request = host.call("submitScore", { pollId, score: 120 });

    await expect(request).rejects.toMatchObject({ code: "game-not-started" });
  });

  test("refuses a second score", async () => {
    await playRound(host, 120);

    const request = host.call("submitScore", { pollId, score: 300 });

    await expect(request).rejects.toMatchObject({ code: "score-already-submitted" });
  });

  test("accepts a retry of the score that closed the poll, and changes nothing", async () => {
    await playRound(host, 120);
    await playRound(friend, 140);
    const entry = await readGameEntry(pollId, friend);

    await friend.call("submitScore", { pollId, score: 140 });

    expect(await readGameEntry(pollId, friend)).toEqual(entry);
  });

  test("refuses a score at closesAt, before the scheduled close has run", async () => {
    await startRound(host);
    const { closesAt } = await readPoll(pollId);
    const context = createTestContext({ getNow: () => closesAt });

    const request = callHandler(submitScore, {
      context,
      user: host,
      input: { pollId, score: 120 },
    });

    await expect(request).rejects.toMatchObject({ code: "poll-closed" });
  });
});

describe("the winner", () => {
  test("is undecided while a member has yet to play", async () => {
    await playRound(host, 120);

    expect(await readPoll(pollId)).toMatchObject({ state: "open" });
  });

  test("is the top scorer's pick as soon as everyone has played", async () => {
    await playRound(host, 120);
    await playRound(friend, 140);

    expect(await readPoll(pollId)).toMatchObject({
      winnerTitleId: HEAT_ID,
      winnerUserId: friend.uid,
    });
  });

  test("is the earlier submission in a score tie", async () => {
    await playRound(friend, 120);
    await playRound(host, 120);

    expect(await readPoll(pollId)).toMatchObject({ winnerTitleId: HEAT_ID });
  });

  test("excludes a member who never plays", async () => {
    await playRound(friend, 0);

    await host.call("closePoll", { pollId });

    expect(await readPoll(pollId)).toMatchObject({ winnerTitleId: HEAT_ID });
  });

  test("is null when nobody has a score", async () => {
    await host.call("closePoll", { pollId });

    expect(await readPoll(pollId)).toMatchObject({ state: "closed", winnerTitleId: null });
  });
});
