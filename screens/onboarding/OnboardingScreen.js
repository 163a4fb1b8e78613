import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RequestErrorNotice } from "../../components/auth/RequestErrorNotice";
import { SessionProgress } from "../../components/auth/SessionProgress";
import { Button } from "../../components/common/Button";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { TextLink } from "../../components/common/TextLink";
import { StepContent } from "../../components/onboarding/StepContent";
import { StepHeader } from "../../components/onboarding/StepHeader";
import { useDisclosure } from "../../hooks/useDisclosure";
import { ONBOARDING_STEPS, useOnboardingForm } from "../../hooks/useOnboardingForm";
import { useGetOnboardingDraftQuery } from "../../store/onboardingApi";
import { spacing } from "../../theme";
import { DeleteNewAccountScreen } from "./DeleteNewAccountScreen";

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
  const deletionPrompt = useDisclosure();

  if (deletionPrompt.isVisible) {
    return <DeleteNewAccountScreen onCancel={deletionPrompt.close} />;
  }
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
      {stepIndex === 0 && (
        <TextLink label={t("deletion.link")} onPress={deletionPrompt.open} style={styles.link} />
      )}
    </Screen>
  );
}

/** Calls `onImportChoice(shouldImport)` just before it creates the account. */
export function OnboardingScreen({ onImportChoice }) {
  const { data: draft, error, refetch } = useGetOnboardingDraftQuery();
  return draft ? (
    <OnboardingSteps draft={draft} onImportChoice={onImportChoice} />
  ) : (
    <SessionProgress error={error} onRetry={refetch} />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  question: { gap: spacing.xs, paddingVertical: spacing.xs },
  link: { alignSelf: "center" },
  gutter: { paddingHorizontal: spacing.gutter },
});
