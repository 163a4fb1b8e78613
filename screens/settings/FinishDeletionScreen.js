import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { showErrorToast } from "../../components/common/toast";
import { ReauthenticationFields } from "../../components/settings/ReauthenticationFields";
import { useAccountDeletion } from "../../hooks/useAccountDeletion";
import { signOutUser } from "../../store/session";
import { spacing, useColor } from "../../theme";

/** Replaces the app from the moment a deletion starts, on this phone or another, until it ends. */
export function FinishDeletionScreen() {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const deletion = useAccountDeletion();
  const spinnerColor = useColor("textSecondary");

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
          <Button
            variant="danger"
            label={t("deletion.unfinished.confirm")}
            onPress={deletion.submitForm}
          />
          <Button
            variant="ghost"
            label={t("signOut.label")}
            onPress={() => dispatch(signOutUser()).catch(showErrorToast)}
          />
        </>
      }
    >
      <EmptyState
        icon="trash-outline"
        color="danger"
        title={t("deletion.unfinished.title")}
        message={t("deletion.unfinished.message")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: spacing.lg },
});
