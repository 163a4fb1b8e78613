import { AppError } from "@backrow/domain/errors";
import { isPollOpen, rankGameEntries } from "@backrow/domain/polls";
import { getDocument } from "../common/documents.js";
import { closePoll } from "./closePoll.js";
import { getPollReference, readPollAsParticipant, readTitleSummaries } from "./pollDocuments.js";

function assertCanPlay(poll, userId, now) {
  if (poll.mode !== "game") {
    throw new AppError("invalid-input", `polls/${poll.id} has mode "${poll.mode}", not "game"`);
  }
  if (!poll.memberIds.includes(userId)) {
    throw new AppError("not-poll-member", `${userId} has not joined polls/${poll.id}`);
  }
  if (!isPollOpen(poll, now)) {
    throw new AppError("poll-closed", `polls/${poll.id} is not open at ${now}`);
  }
}

function hasScore(entry) {
  return entry !== null && entry.score !== null;
}

/**
 * Merges `getChanges(entry, now)` into the member's entry, in one transaction. When
 * `isApplied(entry)` holds, the call is a retry and succeeds even if the poll has closed since.
 */
async function updateGameEntry({ firestore, getNow }, { pollId, userId, isApplied, getChanges }) {
  const pollReference = getPollReference(firestore, pollId);
  const entryReference = pollReference.collection("gameEntries").doc(userId);
  await firestore.runTransaction(async (transaction) => {
    const poll = await readPollAsParticipant(transaction, pollReference, userId);
    const entry = getDocument(await transaction.get(entryReference));
    if (entry !== null && isApplied(entry)) {
      return;
    }
    const now = getNow();
    assertCanPlay(poll, userId, now);
    transaction.set(entryReference, getChanges(entry, now), { merge: true });
  });
}

/** Sets the member's pick, which can change until their score is in. */
export async function pickGameTitle(context, { userId, input: { pollId, titleId } }) {
  const [title] = await readTitleSummaries(context.catalog, [titleId]);
  await updateGameEntry(context, {
    pollId,
    userId,
    isApplied: (entry) => entry.titleId === titleId,
    getChanges(entry) {
      if (hasScore(entry)) {
        throw new AppError("pick-locked", `${userId} already has a score in polls/${pollId}`);
      }
      const attemptId = entry?.attemptId ?? null;
      return { pollId, userId, titleId, title, attemptId, score: null, submittedAt: null };
    },
  });
}

/** Spends the member's one attempt before they see the sequence, so leaving grants no other. */
export async function startGame(context, { userId, input: { pollId, attemptId } }) {
  await updateGameEntry(context, {
    pollId,
    userId,
    isApplied: (entry) => entry.attemptId === attemptId && !hasScore(entry),
    getChanges(entry) {
      if (entry === null) {
        throw new AppError("pick-required", `${userId} has no pick in polls/${pollId}`);
      }
      if (entry.attemptId !== null) {
        throw new AppError("game-already-played", `${userId} already started polls/${pollId}`);
      }
      return { attemptId };
    },
  });
}

async function hasEveryoneScored(pollReference) {
  const [poll, entries] = await Promise.all([
    pollReference.get(),
    pollReference.collection("gameEntries").get(),
  ]);
  const scoreCount = rankGameEntries(entries.docs.map(getDocument)).length;
  return scoreCount === poll.get("participantIds").length;
}

/** Records the member's one score. The last participant's score closes the poll. */
export async function submitScore(context, { userId, input: { pollId, score } }) {
  await updateGameEntry(context, {
    pollId,
    userId,
    isApplied: (entry) => entry.score === score,
    getChanges(entry, now) {
      if (hasScore(entry)) {
        throw new AppError("score-already-submitted", `${userId} already scored ${entry.score}`);
      }
      if (!entry?.attemptId) {
        throw new AppError("game-not-started", `${userId} has not started polls/${pollId}`);
      }
      return { score, submittedAt: now };
    },
  });
  if (await hasEveryoneScored(getPollReference(context.firestore, pollId))) {
    await closePoll(context, pollId);
  }
}
