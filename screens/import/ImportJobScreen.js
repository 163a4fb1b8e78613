import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { ErrorState } from "../../components/common/ErrorState";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { SkeletonRows } from "../../components/common/Skeleton";
import { ImportFailure } from "../../components/import/ImportFailure";
import { ImportPreview } from "../../components/import/ImportPreview";
import { ImportProgress } from "../../components/import/ImportProgress";
import { ImportSummary } from "../../components/import/ImportSummary";
import { useGetImportJobQuery } from "../../store/importApi";

export function ImportJobScreen({ navigation, route }) {
  const { t } = useTranslation("import");
  const { data, error, refetch } = useGetImportJobQuery(route.params.jobId);
  const job = error ? undefined : data;

  // An answer matches the file again. The preview stays up meanwhile, and keeps its corrections.
  if (job?.state === "preview" || (job?.state === "matching" && job.revision > 0)) {
    return <ImportPreview job={job} />;
  }
  if (job?.state === "done") {
    return <ImportSummary job={job} />;
  }

  function renderEnding(name, icon) {
    return (
      <EmptyState
        icon={icon}
        title={t(`${name}.title`)}
        message={t(`${name}.message`)}
        actionLabel={t("common:done")}
        onAction={navigation.goBack}
      />
    );
  }

  function renderStatus() {
    // The rules deny reading a job that does not exist.
    if (job === null || error?.code === "permission-denied") {
      return renderEnding("gone", "document-outline");
    }
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!job) return <SkeletonRows />;
    if (job.state === "undone") return renderEnding("undone", "arrow-undo-outline");
    if (job.state === "failed") return <ImportFailure job={job} />;
    return (
      <ImportProgress
        title={t(`progress.${job.state}`)}
        message={t("progress.message")}
        progress={["importing", "undoing"].includes(job.state) ? job.progress : undefined}
      />
    );
  }

  return (
    <Screen
      isScrollable
      header={<Header hasBackButton title={t("title")} subtitle={job?.fileName} />}
    >
      {renderStatus()}
    </Screen>
  );
}
