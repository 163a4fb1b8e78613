import { useTranslation } from "react-i18next";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useDiscardImportMutation, useUndoImportMutation } from "../../store/importApi";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { showErrorToast } from "../common/toast";

/** action is "discard" for a job that was never confirmed, and "undo" for one that was. */
export function RemoveImportSheet({ jobId, action, isVisible, onClose, onRemoving }) {
  const { t } = useTranslation("import", { keyPrefix: action });
  const [discardImport] = useDiscardImportMutation();
  const [undoImport] = useUndoImportMutation();

  function removeImport() {
    const request = action === "undo" ? undoImport({ jobId }) : discardImport({ jobId });
    request.unwrap().catch(showErrorToast);
    onRemoving?.();
  }

  const { closeThenRun, onClosed } = useDeferredAction(onClose);
  return (
    <ConfirmSheet
      icon={action === "undo" ? "arrow-undo" : "trash"}
      title={t("title")}
      message={t("message")}
      confirmLabel={t("confirm")}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}
      onConfirm={() => closeThenRun(removeImport)}
    />
  );
}
