import { shallowEqual, useSelector } from "react-redux";
import { selectQuota } from "../store/accountSelectors";

/** Returns `{ usedCount, limit, remainingCount, resetsAt }` for "swipes", "aiRequests" or "polls". */
export function useQuota(quotaName) {
  return useSelector((state) => selectQuota(state, quotaName), shallowEqual);
}
