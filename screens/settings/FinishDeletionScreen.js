import { useTranslation } from "react-i18next";
import { DeletionPrompt } from "../../components/settings/DeletionPrompt";
import { useSignOut } from "../../hooks/useSignOut";

/** Replaces the app from the moment a deletion starts, on this phone or another, until it ends. */
export function FinishDeletionScreen() {
  const { t } = useTranslation("settings");
  const signOut = useSignOut();
  return (
    <DeletionPrompt
      title={t("deletion.unfinished.title")}
      message={t("deletion.unfinished.message")}
      confirmLabel={t("deletion.unfinished.confirm")}
      cancelLabel={t("signOut.label")}
      onCancel={signOut}
    />
  );
}
