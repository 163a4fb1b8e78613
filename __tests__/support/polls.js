import { randomUUID } from "node:crypto";
import { getListId } from "@backrow/domain/paths";
import { doc, setDoc } from "firebase/firestore";
import { connectInvitees, seedPoll } from "../../dev/seed/seedPoll.js";
import { adminContext, readAdminDocument } from "./admin.js";
import { ALIEN_ID, HEAT_ID, JAWS_ID, applyMutations } from "./library.js";

export const FIVE_TITLE_IDS = [ALIEN_ID, HEAT_ID, JAWS_ID, "omdb:tt0133093", "tvm:169"];

/** Creates a poll on Alien, Heat and Jaws, in that order. options are those of seedPoll. */
export function createVotePoll(options, context = adminContext) {
  return seedPoll(context, { candidateTitleIds: [ALIEN_ID, HEAT_ID, JAWS_ID], ...options });
}

export function createGamePoll(options, context = adminContext) {
  return seedPoll(context, { mode: "game", ...options });
}

export function addFollowers(user, followers) {
  return connectInvitees(adminContext, user, followers);
}

export function buildPollInput(invitees, overrides) {
  return {
    pollId: randomUUID(),
    mode: "vote",
    question: "Friday night?",
    inviteeIds: invitees.map((user) => user.uid),
    candidateTitleIds: [ALIEN_ID, HEAT_ID],
    closesAt: Date.now() + 3_600_000,
    ...overrides,
  };
}

/** Writes the vote with user's own client, so the rules apply. */
export function castVote(user, pollId, titleId) {
  const vote = { pollId, userId: user.uid, titleId };
  return setDoc(doc(user.firestore, "polls", pollId, "votes", user.uid), vote);
}

export function readPoll(pollId) {
  return readAdminDocument(`polls/${pollId}`);
}

export function readGameEntry(pollId, user) {
  return readAdminDocument(`polls/${pollId}/gameEntries/${user.uid}`);
}

export function addFavorites(user, titleIds) {
  const listId = getListId(user.uid, "favorites");
  return applyMutations(
    user,
    titleIds.map((titleId) => ({ type: "addListItem", listId, titleId })),
  );
}
