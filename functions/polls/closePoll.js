import { AppError } from "@backrow/domain/errors";
import { computeVoteWinner, rankGameEntries } from "@backrow/domain/polls";
import pLimit from "p-limit";
import { getDocument, readDocument } from "../common/documents.js";
import { drainQuery } from "../common/drainQuery.js";
import { notifyUsers } from "../social/notify.js";
import { assertParticipant, getPollReference } from "./pollDocuments.js";

const CLOSE_CONCURRENCY = 10;

async function readVoteWinner(transaction, pollReference, poll) {
  const votes = await transaction.get(pollReference.collection("votes"));
  const titleId = computeVoteWinner(poll.candidateTitleIds, votes.docs.map(getDocument));
  return { title: poll.candidates.find((candidate) => candidate.id === titleId) };
}

async function readGameWinner(transaction, pollReference) {
  const entries = await transaction.get(pollReference.collection("gameEntries"));
  return rankGameEntries(entries.docs.map(getDocument))[0] ?? {};
}

/** Returns the closed poll. The transaction lets only the first of concurrent calls decide. */
function decideWinner({ firestore, getNow }, pollReference) {
  return firestore.runTransaction(async (transaction) => {
    const poll = getDocument(await transaction.get(pollReference));
    if (poll.state === "closed") {
      return poll;
    }
    const readWinner = poll.mode === "vote" ? readVoteWinner : readGameWinner;
    const { title = null, userId = null } = await readWinner(transaction, pollReference, poll);
    const result = {
      state: "closed",
      closesAt: Math.min(poll.closesAt, getNow()),
      winnerTitleId: title?.id ?? null,
      winnerTitle: title,
      winnerUserId: userId,
    };
    transaction.update(pollReference, result);
    return { ...poll, ...result };
  });
}

/** Closes the poll and notifies each member once, however many times it is called. */
export async function closePoll(context, pollId) {
  const pollReference = getPollReference(context.firestore, pollId);
  const poll = await decideWinner(context, pollReference);
  if (poll.isResultSent) {
    return;
  }
  await notifyUsers(context, {
    recipientIds: poll.memberIds,
    id: `pollResult_${pollId}`,
    type: "pollResult",
    actorId: poll.hostId,
    pollId,
    subject: poll.question,
    title: poll.winnerTitle,
  });
  await pollReference.update({ isResultSent: true });
}

/** The host can close at any time. After closesAt any participant can, ahead of the scheduler. */
export async function closePollAsUser(context, { userId, input: { pollId } }) {
  const poll = await readDocument(context.firestore, `polls/${pollId}`);
  assertParticipant(poll, { pollId, userId });
  if (poll.hostId !== userId && context.getNow() < poll.closesAt) {
    throw new AppError("not-poll-host", `${userId} is not the host of polls/${pollId}`);
  }
  await closePoll(context, pollId);
}

/** Closes every poll past its closesAt, and finishes any close that failed before notifying. */
export async function closeDuePolls(context) {
  const limitConcurrency = pLimit(CLOSE_CONCURRENCY);
  const duePolls = context.firestore
    .collection("polls")
    .where("isResultSent", "==", false)
    .where("closesAt", "<=", context.getNow());
  await drainQuery(duePolls, ({ id }) => limitConcurrency(() => closePoll(context, id)));
}
