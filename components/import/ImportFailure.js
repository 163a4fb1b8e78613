import { useTranslation } from "react-i18next";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useResumeImportMutation } from "../../store/importApi";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { showErrorToast } from "../common/toast";
import { RemoveImportSheet } from "./RemoveImportSheet";

export function ImportFailure({ job }) {
  const { t } = useTranslation("import");
  const [resumeImport] = useResumeImportMutation();
  const removeSheet = useDisclosure();
  const removeAction = job.failedState === "matching" ? "discard" : "undo";

  return (
    <EmptyState
      icon="pause-circle-outline"
      color="warning"
      title={t("failed.title")}
      message={t("failed.message")}
      actionLabel={t("common:continue")}
      onAction={() => resumeImport({ jobId: job.id }).unwrap().catch(showErrorToast)}
    >
      <Button label={t(`${removeAction}.action`)} variant="ghost" onPress={removeSheet.open} />
      <RemoveImportSheet
        jobId={job.id}
        action={removeAction}
        isVisible={removeSheet.isVisible}
        onClose={removeSheet.close}
      />
    </EmptyState>
  );
}
