import { getInviteId } from "@backrow/domain/social";
import { range } from "es-toolkit";
import { createPoll } from "../../../functions/polls/createPoll.js";
import {
  callHandler,
  createTestContext,
  createTestUser,
  createTestUsers,
  readAdminCollection,
  readAdminDocument,
  waitUntil,
} from "../../support";
import { ALIEN_ID, HEAT_ID, JAWS_ID, createServerUser } from "../../support/library";
import { addFollowers, buildPollInput, createVotePoll, readPoll } from "../../support/polls";

let host, friend;

beforeEach(async () => {
  [host, friend] = await createTestUsers(2, { timeZone: "America/Los_Angeles" });
  await addFollowers(host, [friend]);
});

async function readPollCount(user) {
  const { polls } = await readAdminDocument(`usage/${user.uid}`);
  return polls.at(-1)?.count ?? 0;
}

function createPollAt(isoTime) {
  const context = createTestContext({ getNow: () => Date.parse(isoTime) });
  return createVotePoll({ host, invitees: [friend] }, context);
}

test("makes the host the only member until an invitee joins", async () => {
  const input = buildPollInput([friend]);

  await host.call("createPoll", input);

  expect(await readPoll(input.pollId)).toMatchObject({
    state: "open",
    memberIds: [host.uid],
    participantIds: [host.uid, friend.uid],
  });
});

test("keeps the host's order of candidates", async () => {
  const input = buildPollInput([friend], { candidateTitleIds: [JAWS_ID, HEAT_ID, ALIEN_ID] });

  await host.call("createPoll", input);

  const { candidates } = await readPoll(input.pollId);
  expect(candidates.map((title) => title.name)).toEqual(["Jaws", "Heat", "Alien"]);
});

test("delivers the invite to the inbox", async () => {
  const pollId = await createVotePoll({ host, invitees: [friend] });

  const path = `users/${friend.uid}/inbox/${getInviteId(pollId, friend.uid)}`;
  expect(await waitUntil(() => readAdminDocument(path))).toMatchObject({
    type: "pollInvite",
    pollId,
  });
});

test.each([
  ["one candidate", { candidateTitleIds: [ALIEN_ID] }, "invalid-input"],
  ["seven candidates", { candidateTitleIds: range(7).map((id) => `tvm:${id}`) }, "invalid-input"],
  ["a repeated candidate", { candidateTitleIds: [ALIEN_ID, ALIEN_ID] }, "invalid-input"],
  ["an unknown candidate", { candidateTitleIds: [ALIEN_ID, "tvm:999999999"] }, "title-not-found"],
  ["candidates in game mode", { mode: "game" }, "invalid-input"],
  ["no invitees", { inviteeIds: [] }, "invalid-input"],
  ["20 invitees", { inviteeIds: range(20).map((id) => `user-${id}`) }, "invalid-input"],
  ["a blank question", { question: "  " }, "invalid-input"],
  ["a closing time in the past", { closesAt: 1 }, "invalid-closing-time"],
  ["a closing time in 31 days", { closesAt: Date.now() + 31 * 86_400_000 }, "invalid-closing-time"],
])("refuses %s", async (_description, overrides, code) => {
  await expect(host.call("createPoll", buildPollInput([friend], overrides))).rejects.toMatchObject({
    code,
  });
});

test("refuses an invitee with no follow to or from the host", async () => {
  const input = buildPollInput([await createServerUser()]);

  await expect(host.call("createPoll", input)).rejects.toMatchObject({
    code: "invite-not-allowed",
  });
});

test("refuses the id of another host's poll", async () => {
  const pollId = await createVotePoll({ host, invitees: [friend] });

  const request = friend.call("createPoll", buildPollInput([host], { pollId }));

  await expect(request).rejects.toMatchObject({ code: "invalid-input" });
});

describe("quota", () => {
  test("is spent once when a request is retried", async () => {
    const input = buildPollInput([friend]);

    await host.call("createPoll", input);
    await host.call("createPoll", input);

    expect(await readPollCount(host)).toBe(1);
  });

  test("is not spent by a member who joins", async () => {
    await createVotePoll({ host, invitees: [friend], responses: [{ user: friend }] });

    expect(await readPollCount(friend)).toBe(0);
  });

  test("admits two of three concurrent polls", async () => {
    const results = await Promise.allSettled(
      range(3).map(() => callHandler(createPoll, { user: host, input: buildPollInput([friend]) })),
    );

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(["polls-limit"]);
  });

  test("does not limit a Pro host", async () => {
    const proHost = await createTestUser({ isPro: true });
    await createVotePoll({ host: proHost, invitees: [friend] });
    await createVotePoll({ host: proHost, invitees: [friend] });

    await proHost.call("createPoll", buildPollInput([friend]));

    expect(await readAdminCollection("polls", { hostId: proHost.uid })).toHaveLength(3);
  });

  describe("in the ISO week from 28 December 2026 to 3 January 2027", () => {
    beforeEach(async () => {
      await createPollAt("2026-12-28T00:00:00-08:00");
      await createPollAt("2026-12-31T23:59:00-08:00");
    });

    test.each([
      ["on New Year's Day", "2027-01-01T00:00:00-08:00"],
      ["in the last second of Sunday, local time", "2027-01-03T23:59:59-08:00"],
    ])("refuses a third poll %s", async (_description, isoTime) => {
      await expect(createPollAt(isoTime)).rejects.toMatchObject({ code: "polls-limit" });
    });

    test("resets at midnight on Monday, local time", async () => {
      await createPollAt("2027-01-04T00:00:00-08:00");

      expect(await readPollCount(host)).toBe(1);
    });
  });
});
