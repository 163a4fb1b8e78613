import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useGetImportJobsQuery } from "../../store/importApi";
import { IMPORT_SOURCE_STYLES } from "../../theme/import";
import { formatDate } from "../../utils/format";
import { Notice } from "../common/Notice";
import { Pill } from "../common/Pill";
import { RowGroup } from "../common/RowGroup";
import { SettingsRow } from "../common/SettingsRow";

const STATUS_COLORS = {
  preview: "warning",
  done: "success",
  undone: "textSecondary",
  failed: "danger",
};

function PastImportRow({ job, onPress }) {
  const { t } = useTranslation("import");
  const [source] = job.sourceFormat.split("-");
  const status = job.state === "done" && job.sections.waiting.rowCount > 0 ? "waiting" : job.state;
  const statusLabel = t(`past.states.${status}`);
  return (
    <SettingsRow
      {...(IMPORT_SOURCE_STYLES[source] ?? IMPORT_SOURCE_STYLES.spreadsheet)}
      label={t(`sources.${source}.name`)}
      description={`${formatDate(job.createdAt)} · ${t("rowCount", { count: job.rows })}`}
      accessibilityLabel={`${job.fileName}, ${statusLabel}`}
      trailing={
        <View>
          <Pill label={statusLabel} color={STATUS_COLORS[status] ?? "accent"} />
        </View>
      }
      onPress={onPress}
    />
  );
}

export function PastImports({ onOpenJob }) {
  const { t } = useTranslation("import");
  const { data: jobs = [], error, refetch } = useGetImportJobsQuery();

  if (error && error.code !== "offline") {
    return (
      <Notice
        status="error"
        message={t("past.error")}
        actionLabel={t("common:retry")}
        onAction={refetch}
      />
    );
  }
  if (jobs.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t("past.title")}>
      {jobs.map((job) => (
        <PastImportRow key={job.id} job={job} onPress={() => onOpenJob(job.id)} />
      ))}
    </RowGroup>
  );
}
