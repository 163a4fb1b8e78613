import { AppError } from "@backrow/domain/errors";
import { MAX_POLL_DURATION_MS, isValidClosingTime } from "@backrow/domain/polls";
import { assertAccountExists } from "../common/callable.js";
import { spendQuota } from "../common/quota.js";
import { createInvites } from "../social/invites.js";
import { getPollReference, readTitleSummaries, readUserSummaries } from "./pollDocuments.js";

function assertValidClosingTime(closesAt, now) {
  if (!isValidClosingTime(closesAt, now)) {
    throw new AppError(
      "invalid-closing-time",
      `closesAt must be within ${MAX_POLL_DURATION_MS} ms after ${now}, received ${closesAt}`,
    );
  }
}

function buildPoll({ hostId, input, candidates, participants, createdAt }) {
  return {
    hostId,
    mode: input.mode,
    question: input.question,
    candidateTitleIds: input.candidateTitleIds,
    candidates,
    memberIds: [hostId],
    participantIds: [hostId, ...input.inviteeIds],
    participants,
    state: "open",
    closesAt: input.closesAt,
    winnerTitleId: null,
    winnerTitle: null,
    winnerUserId: null,
    isResultSent: false,
    createdAt,
  };
}

/** Creates the poll with its invites and spends the host's quota. A retry changes nothing. */
export async function createPoll(context, { userId, input }) {
  const { firestore, catalog, getNow } = context;
  const { pollId, inviteeIds } = input;
  const candidates = await readTitleSummaries(catalog, input.candidateTitleIds);

  await firestore.runTransaction(async (transaction) => {
    const [existingPoll, user, usage] = await transaction.getAll(
      getPollReference(firestore, pollId),
      firestore.doc(`users/${userId}`),
      firestore.doc(`usage/${userId}`),
    );
    assertAccountExists(user.data(), userId);
    if (existingPoll.get("hostId") === userId) {
      return;
    }
    if (existingPoll.exists) {
      throw new AppError("invalid-input", `pollId "${pollId}" belongs to another host`);
    }
    const now = getNow();
    assertValidClosingTime(input.closesAt, now);
    const polls = spendQuota({
      usage: usage.data(),
      quotaName: "polls",
      user: user.data(),
      at: now,
    });
    const participants = await readUserSummaries(transaction, firestore, [userId, ...inviteeIds]);

    await createInvites(transaction, context, {
      fromId: userId,
      toIds: inviteeIds,
      pollId,
      subject: input.question,
    });
    transaction.update(usage.ref, { polls });
    transaction.create(
      existingPoll.ref,
      buildPoll({ hostId: userId, input, candidates, participants, createdAt: now }),
    );
  });
}
