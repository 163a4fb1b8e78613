import { LIMITS, isProActive } from "@backrow/domain/limits";
import { QUOTA_PERIODS, createPeriod, findCurrentPeriod } from "@backrow/domain/quotaPeriods";
import { applyMutationToGenreWeights } from "@backrow/domain/taste";
import { createSelector } from "@reduxjs/toolkit";
import {
  getAppliedSequence,
  selectClientId,
  selectTaste,
  selectUsage,
  selectUser,
} from "./accountSlice";
import { selectNow } from "./clockSlice";
import { selectPendingMutations } from "./outboxSlice";

/** A snapshot can include a mutation whose response has not arrived; it must not count twice. */
function getUnappliedMutations(mutations, document, clientId) {
  const appliedSequence = getAppliedSequence(document, clientId);
  return mutations.filter(({ sequence }) => sequence === null || sequence > appliedSequence);
}

/** The device's calendar stands in until the server has recorded a use in the current period. */
function estimatePeriod(quotaName, now) {
  const { getStart, dayCount } = QUOTA_PERIODS[quotaName];
  return createPeriod(getStart(now), dayCount);
}

export function selectIsPro(state) {
  const user = selectUser(state);
  return Boolean(user) && isProActive(user, selectNow(state));
}

export function selectLimits(state) {
  return selectIsPro(state) ? LIMITS.pro : LIMITS.free;
}

/** Returns the genre weights with the queued mutations applied. */
export const selectGenreWeights = createSelector(
  [selectTaste, selectUser, selectPendingMutations, selectClientId],
  (taste, user, mutations, clientId) =>
    getUnappliedMutations(mutations, taste, clientId).reduce(
      (genreWeights, mutation) =>
        applyMutationToGenreWeights(genreWeights, mutation, user?.genres ?? []),
      taste?.genreWeights ?? {},
    ),
);

/** Returns the current use of "swipes", "aiRequests" or "polls", queued swipes included. */
export function selectQuota(state, quotaName) {
  const usage = selectUsage(state);
  const now = selectNow(state);
  const period = findCurrentPeriod(usage?.[quotaName] ?? [], now) ?? estimatePeriod(quotaName, now);
  let usedCount = period.count;
  if (quotaName === "swipes") {
    const mutations = getUnappliedMutations(
      selectPendingMutations(state),
      usage,
      selectClientId(state),
    );
    usedCount += mutations.filter(
      ({ type, createdAt }) => type === "swipe" && createdAt >= period.startsAt,
    ).length;
  }
  const limit = selectLimits(state)[quotaName];
  return {
    usedCount,
    limit,
    remainingCount: Math.max(0, limit - usedCount),
    resetsAt: period.resetsAt,
  };
}
