import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useResumeImportMutation } from "../../store/importApi";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { Header } from "../common/Header";
import { Notice } from "../common/Notice";
import { OfflineBar } from "../common/OfflineBar";
import { Screen } from "../common/Screen";
import { showErrorToast } from "../common/toast";
import { GroupList } from "./GroupList";
import { RemoveImportSheet } from "./RemoveImportSheet";
import { TotalsCard } from "./TotalsCard";

function hasExistingDocuments({ added, planned, includesRatings }) {
  return (
    added.entries < planned.entries ||
    added.wantToWatch < planned.wantToWatch ||
    (includesRatings && added.reviews < planned.reviews)
  );
}

export function ImportSummary({ job }) {
  const { t } = useTranslation("import");
  const navigation = useNavigation();
  const [resumeImport, { isLoading: isChecking }] = useResumeImportMutation();
  const undoSheet = useDisclosure();
  const waitingRowCount = job.sections.waiting.rowCount;

  const listHeader = (
    <>
      <TotalsCard
        job={job}
        counts={job.added}
        gradient="teal"
        icon="checkmark-done"
        subtitle={t("summary.subtitle")}
      />
      {waitingRowCount > 0 && (
        <Notice
          icon="time"
          message={t(isChecking ? "summary.checking" : "summary.waiting", {
            count: waitingRowCount,
          })}
          actionLabel={!isChecking && t("summary.checkNow")}
          onAction={() => resumeImport({ jobId: job.id }).unwrap().catch(showErrorToast)}
        />
      )}
      {hasExistingDocuments(job) && <Notice message={t("summary.alreadyPresent")} />}
      {!job.includesRatings && <Notice message={t("summary.ratingsLeftOut")} />}
    </>
  );

  return (
    <Screen
      hasGutter={false}
      header={
        <>
          <Header hasBackButton title={t("summary.title")} subtitle={job.fileName} />
          <OfflineBar hasGutter />
        </>
      }
      footer={
        <View style={styles.actions}>
          <Button
            label={t("undo.action")}
            variant="secondary"
            onPress={undoSheet.open}
            style={styles.action}
          />
          <Button label={t("common:done")} onPress={navigation.goBack} style={styles.action} />
        </View>
      }
    >
      <GroupList job={job} header={listHeader} initialSection="unmatched" />
      <RemoveImportSheet
        jobId={job.id}
        action="undo"
        isVisible={undoSheet.isVisible}
        onClose={undoSheet.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
  action: { flex: 1 },
});
