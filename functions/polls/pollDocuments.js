import { AppError } from "@backrow/domain/errors";
import { getTitleSummary } from "@backrow/domain/titles";
import { getDocument } from "../common/documents.js";

export function getPollReference(firestore, pollId) {
  return firestore.doc(`polls/${pollId}`);
}

/** Returns the poll, or throws "poll-not-found" when userId may not read it. */
export async function readPollAsParticipant(transaction, pollReference, userId) {
  const poll = getDocument(await transaction.get(pollReference));
  if (!poll?.participantIds.includes(userId)) {
    throw new AppError("poll-not-found", `${pollReference.path} has no participant ${userId}`);
  }
  return poll;
}

/** Returns the summaries in the order of titleIds, or throws "title-not-found". */
export async function readTitleSummaries(catalog, titleIds) {
  const titlesById = await catalog.getTitles(titleIds);
  return titleIds.map((titleId) => {
    if (!titlesById.has(titleId)) {
      throw new AppError("title-not-found", `titles/${titleId} does not exist`);
    }
    return getTitleSummary(titlesById.get(titleId));
  });
}
