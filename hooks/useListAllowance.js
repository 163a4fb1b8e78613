import { useAccount } from "./useAccount";
import { useLists } from "./useLists";

/** Only custom lists that the user owns count toward the limit. */
export function useListAllowance() {
  const { userId, limits } = useAccount();
  const { lists } = useLists();
  const ownedCount = lists.filter(
    ({ kind, ownerId }) => kind === "custom" && ownerId === userId,
  ).length;
  return { ownedCount, limit: limits.customLists, canCreateList: ownedCount < limits.customLists };
}
