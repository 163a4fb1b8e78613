import { useTranslation } from "react-i18next";
import { DeletionPrompt } from "../../components/settings/DeletionPrompt";
import { useHardwareBack } from "../../hooks/useHardwareBack";

/** Deletes an account that has no profile, whose user cannot reach Settings. */
export function DeleteNewAccountScreen({ onCancel }) {
  const { t } = useTranslation("onboarding");
  useHardwareBack(onCancel);
  return (
    <DeletionPrompt
      title={t("deletion.title")}
      message={t("deletion.message")}
      confirmLabel={t("settings:deletion.confirm")}
      cancelLabel={t("deletion.cancel")}
      onCancel={onCancel}
    />
  );
}
