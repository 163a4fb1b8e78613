import { getInviteId } from "@backrow/domain/social";
import { removeUserFromPolls } from "../../../functions/polls/removeUserFromPolls.js";
import { createTestContext, createTestUsers, readAdminCollection } from "../../support";
import { ALIEN_ID, HEAT_ID, createServerUser } from "../../support/library";
import { createGamePoll, createVotePoll, readPoll } from "../../support/polls";

let host, friend;

beforeEach(async () => {
  [host, friend] = await createTestUsers(2);
});

test("declining an invite removes the invitee from the poll", async () => {
  const pollId = await createVotePoll({ host, invitees: [friend] });

  await friend.call("respondToInvite", {
    inviteId: getInviteId(pollId, friend.uid),
    isAccepted: false,
  });

  expect(JSON.stringify(await readPoll(pollId))).not.toContain(friend.uid);
});

test("getPollGroup omits the participants whom the caller cannot invite", async () => {
  const pollId = await createVotePoll({ host, invitees: [friend, await createServerUser()] });

  const { invitees } = await friend.call("getPollGroup", { pollId });

  expect(invitees).toMatchObject([{ id: host.uid }]);
});

describe("removeUserFromPolls", () => {
  const context = createTestContext();

  function getPollOptions() {
    const responses = [
      { user: host, titleId: ALIEN_ID, score: 200 },
      { user: friend, titleId: HEAT_ID, score: 100 },
    ];
    return { host, invitees: [friend], question: "Birthday film?", responses };
  }

  async function readPollTree(pollId) {
    return {
      poll: await readPoll(pollId),
      votes: await readAdminCollection(`polls/${pollId}/votes`),
      gameEntries: await readAdminCollection(`polls/${pollId}/gameEntries`),
    };
  }

  test.each([
    ["an open vote poll", createVotePoll],
    ["a game poll that they won", createGamePoll],
  ])("leaves no id, name or text of the host in %s", async (_description, createPoll) => {
    const pollId = await createPoll(getPollOptions());

    await removeUserFromPolls(context, host.uid);

    const pattern = new RegExp(`${host.uid}|${host.username}|Birthday`);
    expect(JSON.stringify(await readPollTree(pollId))).not.toMatch(pattern);
  });

  test("closes the host's open poll with the remaining votes", async () => {
    const pollId = await createVotePoll(getPollOptions());

    await removeUserFromPolls(context, host.uid);

    expect(await readPoll(pollId)).toMatchObject({ state: "closed", winnerTitleId: HEAT_ID });
  });

  test("keeps another host's poll open with their vote", async () => {
    const pollId = await createVotePoll(getPollOptions());

    await removeUserFromPolls(context, friend.uid);

    expect(await readPollTree(pollId)).toMatchObject({
      poll: { state: "open", question: "Birthday film?", memberIds: [host.uid] },
      votes: [{ userId: host.uid }],
    });
  });

  test("deletes a poll that has no member left", async () => {
    const pollId = await createVotePoll({ host, invitees: [friend] });

    await removeUserFromPolls(context, host.uid);

    expect(await readPoll(pollId)).toBeNull();
  });

  test("changes nothing on a second run", async () => {
    const pollId = await createVotePoll(getPollOptions());
    await removeUserFromPolls(context, host.uid);
    const expectedTree = await readPollTree(pollId);

    await removeUserFromPolls(context, host.uid);

    expect(await readPollTree(pollId)).toEqual(expectedTree);
  });
});
