import { getDocument } from "../common/documents.js";
import { drainQuery } from "../common/drainQuery.js";
import { closePoll } from "./closePoll.js";
import { omitParticipant } from "./membership.js";

function getPollChanges(poll, userId, now) {
  const changes = omitParticipant(poll, userId);
  if (poll.winnerUserId === userId) {
    changes.winnerUserId = null;
  }
  if (poll.hostId === userId) {
    changes.hostId = null;
    changes.question = null;
    // Makes the poll due, so the scheduler closes it if this run is interrupted.
    changes.closesAt = Math.min(poll.closesAt, now);
  }
  return changes;
}

async function removeUserFromPoll(context, pollReference, userId) {
  const shouldClose = await context.firestore.runTransaction(async (transaction) => {
    const poll = getDocument(await transaction.get(pollReference));
    if (poll === null) {
      return false;
    }
    const changes = getPollChanges(poll, userId, context.getNow());
    transaction.delete(pollReference.collection("votes").doc(userId));
    transaction.delete(pollReference.collection("gameEntries").doc(userId));
    if (changes.memberIds.length === 0) {
      transaction.delete(pollReference);
      return false;
    }
    transaction.update(pollReference, changes);
    return poll.hostId === userId;
  });
  if (shouldClose) {
    await closePoll(context, pollReference.id);
  }
}

/**
 * Removes a deleted user's id, summary, questions, votes and game entries from every poll, and
 * closes the polls that they host. It is idempotent.
 */
export async function removeUserFromPolls(context, userId) {
  const polls = context.firestore
    .collection("polls")
    .where("participantIds", "array-contains", userId);
  await drainQuery(polls, (pollReference) => removeUserFromPoll(context, pollReference, userId));
}
