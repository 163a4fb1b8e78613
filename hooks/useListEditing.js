import { UNDO_WINDOW_MS } from "@backrow/domain/mutations/schema";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { showErrorToast, showToast } from "../components/common/toast";
import { addTitleToList, removeTitleFromList, undoRemoval } from "../store/listEdits";

export function useListEditing(list) {
  const { t } = useTranslation("lists");
  const dispatch = useDispatch();

  function addTitle(title) {
    dispatch(addTitleToList(list, title)).catch(showErrorToast);
  }

  async function restoreTitle(mutationIds) {
    if (!(await dispatch(undoRemoval(mutationIds)))) {
      showToast({ status: "error", message: t("detail.undoExpired") });
    }
  }

  function removeTitle(title) {
    function offerUndo(mutationIds) {
      showToast({
        icon: "trash",
        message: t("detail.removed", { name: title.name }),
        actionLabel: t("common:undo"),
        onAction: () => restoreTitle(mutationIds).catch(showErrorToast),
        durationMs: UNDO_WINDOW_MS,
      });
    }
    dispatch(removeTitleFromList(list, title.id)).then(offerUndo, showErrorToast);
  }

  return { addTitle, removeTitle };
}
