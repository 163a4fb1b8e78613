import { showErrorToast } from "../components/common/toast";
import { playHaptic } from "../services/haptics";
import { useLibraryActions } from "./useLibraryActions";
import { useTitleStatus } from "./useTitleStatus";

/** Returns whether title is in Want to Watch, and a function that adds or removes it. */
export function useSaveToggle(title) {
  const { isSaved } = useTitleStatus(title.id);
  const { setSystemListItem } = useLibraryActions();

  function toggleSaved() {
    playHaptic("selection");
    setSystemListItem({ kind: "want", title, isIncluded: !isSaved }).catch(showErrorToast);
  }

  return { isSaved, toggleSaved };
}
