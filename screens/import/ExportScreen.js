import { EXPORT_KINDS } from "@backrow/domain/imports";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { FeatureCard } from "../../components/common/FeatureCard";
import { Header } from "../../components/common/Header";
import { Notice } from "../../components/common/Notice";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { showErrorToast } from "../../components/common/toast";
import { ExportCard } from "../../components/import/ExportCard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useShareExportMutation } from "../../store/importApi";
import { selectPendingMutations } from "../../store/outboxSlice";

export function ExportScreen() {
  const { t } = useTranslation("import");
  const isOnline = useIsOnline();
  const pendingCount = useSelector((state) => selectPendingMutations(state).length);
  const [shareExport, { isLoading, originalArgs: requestedKind }] = useShareExportMutation();

  return (
    <Screen
      isScrollable
      header={
        <>
          <Header hasBackButton title={t("export.title")} subtitle={t("export.subtitle")} />
          <OfflineBar hasGutter message={t("export.offline")} />
        </>
      }
    >
      <FeatureCard
        gradient="teal"
        icon="share"
        title={t("export.hero.title")}
        subtitle={t("export.hero.subtitle")}
      />
      {pendingCount > 0 && (
        <Notice status="warning" message={t("export.unsynced", { count: pendingCount })} />
      )}
      {EXPORT_KINDS.map((kind) => (
        <ExportCard
          key={kind}
          kind={kind}
          isLoading={isLoading && kind === requestedKind}
          isDisabled={!isOnline || (isLoading && kind !== requestedKind)}
          onExport={() => shareExport(kind).unwrap().catch(showErrorToast)}
        />
      ))}
    </Screen>
  );
}
