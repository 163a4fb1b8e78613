import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useAccountDeletion } from "../../hooks/useAccountDeletion";
import { spacing, useColor } from "../../theme";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { ReauthenticationFields } from "./ReauthenticationFields";

/** A whole screen that confirms the user's identity and then shows the deletion's progress. */
export function DeletionPrompt({ title, message, confirmLabel, cancelLabel, onCancel }) {
  const { t } = useTranslation("settings");
  const deletion = useAccountDeletion();
  const spinnerColor = useColor("textSecondary");

  function handleCancel() {
    deletion.resetForm();
    onCancel();
  }

  if (deletion.isRunning) {
    return (
      <Screen>
        <EmptyState
          icon="trash-outline"
          color="danger"
          title={t("deletion.running.title")}
          message={t("deletion.running.message")}
        >
          <ActivityIndicator color={spinnerColor} style={styles.spinner} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      footer={
        <>
          <ReauthenticationFields deletion={deletion} />
          <Button variant="danger" label={confirmLabel} onPress={deletion.submitForm} />
          <Button variant="ghost" label={cancelLabel} onPress={handleCancel} />
        </>
      }
    >
      <EmptyState icon="trash-outline" color="danger" title={title} message={message} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: spacing.lg },
});
