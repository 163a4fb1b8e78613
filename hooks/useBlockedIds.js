import { useGetBlockedIdsQuery } from "../store/moderationApi";

const NO_IDS = [];

/** Returns the ids of the users whose content is hidden from the signed-in user. */
export function useBlockedIds() {
  return useGetBlockedIdsQuery().data ?? NO_IDS;
}
