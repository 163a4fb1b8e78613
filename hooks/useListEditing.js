import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { showErrorToast, showToast } from "../components/common/toast";
import { addTitleToList, removeTitleFromList } from "../store/listEdits";

const UNDO_DURATION_MS = 5000;

export function useListEditing(list) {
  const { t } = useTranslation("lists");
  const dispatch = useDispatch();

  function addTitle(title) {
    dispatch(addTitleToList(list, title)).catch(showErrorToast);
  }

  function removeItem(item) {
    function offerUndo(restoreItem) {
      showToast({
        icon: "trash",
        message: t("detail.removed", { name: item.title.name }),
        actionLabel: t("common:undo"),
        onAction: () => restoreItem().catch(showErrorToast),
        durationMs: UNDO_DURATION_MS,
      });
    }
    dispatch(removeTitleFromList(list, item)).then(offerUndo, showErrorToast);
  }

  return { addTitle, removeItem };
}
