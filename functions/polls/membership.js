import { union, without } from "es-toolkit";
import { getPollReference, readPollAsParticipant } from "./pollDocuments.js";

/** Returns the poll's membership fields without userId. */
export function omitParticipant(poll, userId) {
  return {
    memberIds: without(poll.memberIds, userId),
    participantIds: without(poll.participantIds, userId),
    participants: poll.participants.filter((participant) => participant.id !== userId),
  };
}

/**
 * Makes an invitee a member, or removes them from the poll. It reads and then writes, so the
 * caller finishes its own reads first. Accepting after the close gives access to the result.
 */
export async function applyPollInviteResponse(
  transaction,
  { firestore, pollId, userId, isAccepted },
) {
  const pollReference = getPollReference(firestore, pollId);
  const poll = await readPollAsParticipant(transaction, pollReference, userId);
  transaction.update(
    pollReference,
    isAccepted ? { memberIds: union(poll.memberIds, [userId]) } : omitParticipant(poll, userId),
  );
}
