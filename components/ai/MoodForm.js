import { MAX_PROMPT_LENGTH, MIN_PROMPT_LENGTH, aiPromptSchema } from "@backrow/domain/ai";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { GENRE_STYLES, spacing } from "../../theme";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { FormField } from "../common/FormField";
import { Notice } from "../common/Notice";

const MOODS = [
  { name: "cozy", icon: "cafe", color: GENRE_STYLES.Adventure.color },
  { name: "funny", icon: "happy", color: GENRE_STYLES.Comedy.color },
  { name: "romantic", icon: "heart", color: GENRE_STYLES.Romance.color },
  { name: "twisty", icon: "planet", color: GENRE_STYLES["Sci-Fi"].color },
  { name: "scary", icon: "skull", color: GENRE_STYLES.Horror.color },
  { name: "moving", icon: "water", color: GENRE_STYLES.Drama.color },
];

export function MoodForm({ onSubmit }) {
  const { t } = useTranslation("ai");
  const isOnline = useIsOnline();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(aiPromptSchema),
    defaultValues: { prompt: "" },
  });
  const currentPrompt = useWatch({ control, name: "prompt" });
  const submitForm = handleSubmit(({ prompt }) => onSubmit(prompt));

  function renderMoodChip({ name, icon, color }) {
    const prompt = t(`moods.${name}.prompt`);
    return (
      <Chip
        key={name}
        icon={icon}
        color={color}
        label={t(`moods.${name}.label`)}
        isSelected={prompt === currentPrompt}
        onPress={() => setValue("prompt", prompt, { shouldValidate: true })}
        style={styles.chip}
      />
    );
  }

  return (
    <View style={styles.form}>
      {!isOnline && (
        <Notice
          status="warning"
          icon="cloud-offline"
          title={t("common:errors.offline")}
          message={t("offline")}
        />
      )}
      <FormField
        control={control}
        name="prompt"
        label={t("form.label")}
        placeholder={t("form.placeholder")}
        errorMessage={t("form.tooShort", { minLength: MIN_PROMPT_LENGTH })}
        multiline
        hasCounter
        maxLength={MAX_PROMPT_LENGTH}
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={isOnline ? submitForm : undefined}
      />
      <ChipGroup>{MOODS.map(renderMoodChip)}</ChipGroup>
      <Button
        icon="sparkles"
        label={t("form.submit")}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  chip: { flexGrow: 1 },
});
