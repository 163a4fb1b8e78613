import { useTranslation } from "react-i18next";
import { Button } from "../../components/common/Button";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { FeatureCard } from "../../components/common/FeatureCard";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { SectionPlaceholder } from "../../components/common/SectionPlaceholder";
import { showErrorToast, showToast } from "../../components/common/toast";
import { ChartCard } from "../../components/profile/ChartCard";
import { WeightBars } from "../../components/profile/WeightBars";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useGenreWeights } from "../../hooks/useGenreWeights";
import { useLibraryActions } from "../../hooks/useLibraryActions";

export function TasteScreen() {
  const { t } = useTranslation("profile");
  const { positiveWeights, negativeWeights } = useGenreWeights();
  const { resetTaste } = useLibraryActions();
  const resetSheet = useDisclosure();

  function confirmReset() {
    resetSheet.close();
    resetTaste().then(() => showToast({ message: t("taste.resetDone") }), showErrorToast);
  }

  return (
    <Screen
      isScrollable
      header={<Header hasBackButton title={t("taste.title")} subtitle={t("taste.subtitle")} />}
    >
      <FeatureCard
        gradient="violet"
        icon="sparkles"
        title={t("taste.explanationTitle")}
        subtitle={t("taste.explanation")}
      />
      <ChartCard title={t("taste.positive")}>
        {positiveWeights.length > 0 ? (
          <WeightBars weights={positiveWeights} />
        ) : (
          <SectionPlaceholder icon="sparkles-outline" message={t("taste.empty")} />
        )}
      </ChartCard>
      {negativeWeights.length > 0 && (
        <ChartCard title={t("taste.negative")}>
          <WeightBars weights={negativeWeights} />
        </ChartCard>
      )}
      <Button
        variant="secondary"
        icon="refresh"
        label={t("taste.reset")}
        onPress={resetSheet.open}
      />
      <ConfirmSheet
        isVisible={resetSheet.isVisible}
        onClose={resetSheet.close}
        onConfirm={confirmReset}
        icon="refresh"
        title={t("taste.resetTitle")}
        message={t("taste.resetMessage")}
        confirmLabel={t("taste.resetConfirm")}
      />
    </Screen>
  );
}
