import { AppError } from "@backrow/domain/errors";
import { getTitleSummary } from "@backrow/domain/titles";
import { getUserSummary } from "@backrow/domain/users";
import { compact } from "es-toolkit";
import { getDocument } from "../common/documents.js";

export function getPollReference(firestore, pollId) {
  return firestore.doc(`polls/${pollId}`);
}

/** One code covers a missing poll and a foreign one, so an outsider learns nothing. */
export function assertParticipant(poll, { pollId, userId }) {
  if (!poll?.participantIds.includes(userId)) {
    throw new AppError("poll-not-found", `polls/${pollId} has no participant ${userId}`);
  }
}

export async function readPollAsParticipant(transaction, pollReference, userId) {
  const poll = getDocument(await transaction.get(pollReference));
  assertParticipant(poll, { pollId: pollReference.id, userId });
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

/** Returns the summaries of those of userIds that have a profile. */
export async function readUserSummaries(transaction, firestore, userIds) {
  const profiles = await transaction.getAll(
    ...userIds.map((id) => firestore.doc(`profiles/${id}`)),
  );
  return compact(profiles.map(getDocument)).map(getUserSummary);
}
