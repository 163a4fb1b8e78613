import { useTranslation } from "react-i18next";
import { Button } from "../../components/common/Button";
import { FeatureCard } from "../../components/common/FeatureCard";
import { Header } from "../../components/common/Header";
import { Notice } from "../../components/common/Notice";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { ImportProgress } from "../../components/import/ImportProgress";
import { PastImports } from "../../components/import/PastImports";
import { SourceGrid } from "../../components/import/SourceGrid";
import { useImportUpload } from "../../hooks/useImportUpload";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../translations/errorMessage";

export function ImportScreen({ navigation }) {
  const { t } = useTranslation("import");
  const isOnline = useIsOnline();

  function openJob(jobId) {
    // An upload can finish after the user has left this screen.
    if (navigation.isFocused()) {
      navigation.navigate("ImportJob", { jobId });
    }
  }

  const { fileName, isUploading, error, chooseFile } = useImportUpload(openJob);
  const header = (
    <>
      <Header hasBackButton title={t("title")} subtitle={t("subtitle")} />
      <OfflineBar hasGutter message={t("offline")} />
    </>
  );

  if (isUploading) {
    return (
      <Screen header={header}>
        <ImportProgress
          title={t("progress.uploaded")}
          message={t("progress.uploadingMessage", { fileName })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <Button
          label={t("chooseFile")}
          icon="folder-open"
          isDisabled={!isOnline}
          onPress={chooseFile}
        />
      }
    >
      {error ? (
        <Notice
          status="error"
          title={fileName && t("refused", { fileName })}
          message={getErrorMessage(error)}
        />
      ) : (
        <FeatureCard icon="cloud-upload" title={t("hero.title")} subtitle={t("hero.subtitle")} />
      )}
      <SourceGrid canChooseFile={isOnline} onChooseFile={chooseFile} />
      <PastImports onOpenJob={openJob} />
    </Screen>
  );
}
