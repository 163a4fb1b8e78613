import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RequestErrorNotice } from "../../components/auth/RequestErrorNotice";
import { Button } from "../../components/common/Button";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { StepContent } from "../../components/onboarding/StepContent";
import { StepHeader } from "../../components/onboarding/StepHeader";
import { ONBOARDING_STEPS, useOnboardingForm } from "../../hooks/useOnboardingForm";
import { useGetOnboardingDraftQuery } from "../../store/onboardingApi";
import { spacing } from "../../theme";
import { SessionLoadingScreen } from "../auth/SessionLoadingScreen";

function StepFooter({ form, answers, stepName, requestError, isSubmitting, submitStep }) {
  const { t } = useTranslation("onboarding");
  if (stepName === "finish") {
    return (
      <>
        <RequestErrorNotice error={requestError} />
        <Button
          label={t(answers.shouldImport ? "finish.submitToImport" : "finish.submit")}
          isLoading={isSubmitting}
          onPress={submitStep}
        />
      </>
    );
  }
  return (
    <>
      {stepName === "genres" && form.formState.errors.genres && (
        <Notice status="error" message={t("genres.error")} />
      )}
      <Button label={t("common:continue")} onPress={submitStep} />
    </>
  );
}

function OnboardingSteps({ draft, onImportChoice }) {
  const { t } = useTranslation("onboarding");
  const onboarding = useOnboardingForm({ draft, onImportChoice });
  const { stepIndex, stepName, goToPreviousStep } = onboarding;
  const hasOwnList = stepName === "country";

  return (
    <Screen
      key={stepName}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={ONBOARDING_STEPS.length}
          onBack={goToPreviousStep}
        />
      }
      footer={<StepFooter {...onboarding} />}
      isScrollable={!hasOwnList}
      hasGutter={!hasOwnList}
      contentStyle={styles.content}
    >
      <View style={[styles.question, hasOwnList && styles.gutter]}>
        <Text accessibilityRole="header" variant="title">
          {t(`${stepName}.title`)}
        </Text>
        <Text color="textSecondary">{t(`${stepName}.subtitle`)}</Text>
      </View>
      <StepContent {...onboarding} />
    </Screen>
  );
}

/** Calls `onImportChoice(shouldImport)` just before it creates the account. */
export function OnboardingScreen({ onImportChoice }) {
  const { data: draft } = useGetOnboardingDraftQuery();
  return draft ? (
    <OnboardingSteps draft={draft} onImportChoice={onImportChoice} />
  ) : (
    <SessionLoadingScreen />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  question: { gap: spacing.xs, paddingVertical: spacing.xs },
  gutter: { paddingHorizontal: spacing.gutter },
});
