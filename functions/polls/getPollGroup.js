import { filterInvitableIds } from "../social/invites.js";
import { getPollReference, readPollAsParticipant, readUserSummaries } from "./pollDocuments.js";

/** Returns the other participants of an earlier poll whom the caller may invite now. */
export function getPollGroup(context, { userId, input: { pollId } }) {
  const { firestore } = context;

  async function readGroup(transaction) {
    const pollReference = getPollReference(firestore, pollId);
    const { participantIds } = await readPollAsParticipant(transaction, pollReference, userId);
    const [invitableIds, users] = await Promise.all([
      filterInvitableIds(transaction, context, { fromId: userId, toIds: participantIds }),
      readUserSummaries(transaction, firestore, participantIds),
    ]);
    return { invitees: users.filter((user) => invitableIds.includes(user.id)) };
  }

  return firestore.runTransaction(readGroup, { readOnly: true });
}
