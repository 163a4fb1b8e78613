import { useTranslation } from "react-i18next";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useDisclosure } from "../../hooks/useDisclosure";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { IconButton } from "../common/IconButton";

/** Calls onDelete once the user has confirmed and the sheet has closed. */
export function DeleteReviewButton({ onDelete }) {
  const { t } = useTranslation("title");
  const sheet = useDisclosure();
  const { closeThenRun, onClosed } = useDeferredAction(sheet.close);

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t("review.delete")}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onClosed={onClosed}
        onConfirm={() => closeThenRun(onDelete)}
        icon="trash"
        title={t("review.deleteTitle")}
        message={t("review.deleteMessage")}
        confirmLabel={t("common:delete")}
      />
    </>
  );
}
