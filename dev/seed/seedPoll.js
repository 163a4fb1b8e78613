import { randomUUID } from "node:crypto";
import { getFollowPath, getInviteId } from "@backrow/domain/social";
import { millisecondsInHour } from "date-fns/constants";
import { difference } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { closePoll } from "../../functions/polls/closePoll.js";
import { createPoll } from "../../functions/polls/createPoll.js";
import { pickGameTitle, startGame, submitScore } from "../../functions/polls/gameEntries.js";
import { filterInvitableIds } from "../../functions/social/invites.js";
import { respondToInvite } from "../../functions/social/respondToInvite.js";

/** Makes each of invitees follow host, unless host can already invite them. */
export async function connectInvitees(context, host, invitees) {
  const { firestore } = context;
  const toIds = invitees.map((user) => user.uid);
  await firestore.runTransaction(async (transaction) => {
    const invitableIds = await filterInvitableIds(transaction, context, {
      fromId: host.uid,
      toIds,
    });
    for (const followerId of difference(toIds, invitableIds)) {
      transaction.set(firestore.doc(getFollowPath(followerId, host.uid)), {
        followerId,
        followeeId: host.uid,
        createdAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

async function addVote({ firestore }, { pollId, userId, titleId }) {
  await firestore.doc(`polls/${pollId}/votes/${userId}`).set({ pollId, userId, titleId });
}

async function addGameEntry(context, { pollId, userId, titleId, score }) {
  await pickGameTitle(context, { userId, input: { pollId, titleId } });
  if (score !== undefined) {
    await startGame(context, { userId, input: { pollId, attemptId: randomUUID() } });
    await submitScore(context, { userId, input: { pollId, score } });
  }
}

/**
 * Creates a poll through the real handlers and returns its id. The user of each of responses,
 * `{ user, titleId?, score? }`, joins, then votes for or picks titleId, then submits score.
 */
export async function seedPoll(context, { host, invitees, responses = [], isClosed, ...fields }) {
  const input = {
    pollId: randomUUID(),
    mode: "vote",
    question: "What are we watching tonight?",
    inviteeIds: invitees.map((user) => user.uid),
    candidateTitleIds: [],
    closesAt: context.getNow() + millisecondsInHour,
    ...fields,
  };
  const { pollId, mode } = input;
  await connectInvitees(context, host, invitees);
  await createPoll(context, { userId: host.uid, input });

  const addResponse = mode === "vote" ? addVote : addGameEntry;
  for (const { user, titleId, score } of responses) {
    const userId = user.uid;
    if (userId !== host.uid) {
      const inviteId = getInviteId(pollId, userId);
      await respondToInvite(context, { userId, input: { inviteId, isAccepted: true } });
    }
    if (titleId) {
      await addResponse(context, { pollId, userId, titleId, score });
    }
  }
  if (isClosed) {
    await closePoll(context, pollId);
  }
  return pollId;
}
