import { randomUUID } from "node:crypto";
import { AppError } from "@backrow/domain/errors";
import { millisecondsInHour } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";
import { assertAccountExists } from "../common/callable.js";
import { getDocument } from "../common/documents.js";
import { spendQuota } from "../common/quota.js";

/** Bounds the model calls per user and hour that are in progress or ended without a charge. */
export const MAX_UNCHARGED_ATTEMPT_COUNT = 10;

async function readDocuments(firestore, transaction, paths) {
  const snapshots = await transaction.getAll(...paths.map((path) => firestore.doc(path)));
  return snapshots.map(getDocument);
}

/**
 * Records an uncharged attempt before the model is called, and returns it. Throws
 * "aiRequests-limit" or "aiAttempts-limit".
 */
export function startAttempt({ firestore, getNow }, userId) {
  const attempt = { id: randomUUID(), at: getNow() };
  return firestore.runTransaction(async (transaction) => {
    const [user, usage, attempts] = await readDocuments(firestore, transaction, [
      `users/${userId}`,
      `usage/${userId}`,
      `aiAttempts/${userId}`,
    ]);
    assertAccountExists(user, userId);
    // Called for its limit check alone: chargeAttempt writes the count.
    spendQuota({ usage, quotaName: "aiRequests", user, at: attempt.at });

    const uncharged = (attempts?.uncharged ?? []).filter(
      ({ at }) => attempt.at - at < millisecondsInHour,
    );
    if (uncharged.length >= MAX_UNCHARGED_ATTEMPT_COUNT) {
      throw new AppError("aiAttempts-limit", `${uncharged.length} uncharged attempts in one hour`);
    }
    transaction.set(firestore.doc(`aiAttempts/${userId}`), { uncharged: [...uncharged, attempt] });
    return attempt;
  });
}

/**
 * Spends one AI request, stores request at requestPath and returns the stored request. When a
 * parallel attempt already stored one there, returns that and spends nothing.
 */
export function chargeAttempt({ firestore }, { attempt, requestPath, request }) {
  const { userId, at } = request;
  return firestore.runTransaction(async (transaction) => {
    const [user, usage, storedRequest] = await readDocuments(firestore, transaction, [
      `users/${userId}`,
      `usage/${userId}`,
      requestPath,
    ]);
    assertAccountExists(user, userId);
    if (storedRequest) {
      return storedRequest;
    }
    transaction.update(firestore.doc(`usage/${userId}`), {
      aiRequests: spendQuota({ usage, quotaName: "aiRequests", user, at }),
    });
    transaction.update(firestore.doc(`aiAttempts/${userId}`), {
      uncharged: FieldValue.arrayRemove(attempt),
    });
    transaction.create(firestore.doc(requestPath), request);
    return request;
  });
}
