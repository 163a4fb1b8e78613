import { AppError } from "@backrow/domain/errors";
import { omit, sortBy } from "es-toolkit";

/** Each sign-in is a new client, so appliedSequences keeps only those that synced last. */
export const RETAINED_CLIENT_COUNT = 20;

/**
 * Returns the mutations that client has not applied, or throws "sequence-mismatch". Only the last
 * applied batch can be replayed: another with used sequences comes from a copy of the client, such
 * as a restored backup, and acknowledging it would lose its mutations.
 */
export function getNewMutations({ lastSequence, lastBatchId }, { batchId, mutations }) {
  const newMutations =
    batchId === lastBatchId
      ? mutations.filter(({ sequence }) => sequence > lastSequence)
      : mutations;
  newMutations.forEach(({ sequence }, index) => {
    const expectedSequence = lastSequence + index + 1;
    if (sequence !== expectedSequence) {
      throw new AppError(
        "sequence-mismatch",
        `sequence must be ${expectedSequence}, received ${sequence}`,
      );
    }
  });
  return newMutations;
}

/** Returns appliedSequences with the last sequence of clientId. */
export function recordAppliedSequence(appliedSequences, { clientId, sequence, at }) {
  const otherEntries = Object.entries(omit(appliedSequences, [clientId]));
  const entries = [
    ...sortBy(otherEntries, [([, entry]) => entry.at]),
    [clientId, { sequence, at }],
  ];
  return Object.fromEntries(entries.slice(-RETAINED_CLIENT_COUNT));
}
