import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./ConfirmSheet";

/** Takes the `sheetProps` of useDiscardGuard. */
export function DiscardSheet(sheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="trash"
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      {...sheetProps}
    />
  );
}
