import { getQuotaPeriod } from "../../functions/common/quota.js";

/** Sets how much of a quota user has spent in the period that contains context's time. */
export function setUsedCount({ firestore, getNow }, user, quotaName, count) {
  const period = getQuotaPeriod({ usage: { [quotaName]: [] }, quotaName, user, at: getNow() });
  return firestore.doc(`usage/${user.uid}`).update({ [quotaName]: [{ ...period, count }] });
}
