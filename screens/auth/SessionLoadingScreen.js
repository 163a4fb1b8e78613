import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Wordmark } from "../../components/auth/Wordmark";
import { Button } from "../../components/common/Button";
import { ErrorState } from "../../components/common/ErrorState";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSignOut } from "../../hooks/useSignOut";
import { accountLoadRetried, selectAccountLoadError } from "../../store/accountSlice";
import { OFFLINE_ERROR } from "../../store/api";
import { spacing, useTheme } from "../../theme";

/** Shown between the first sign-in on a device and the arrival of the account's documents. */
export function SessionLoadingScreen() {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const signOut = useSignOut();
  const loadError = useSelector(selectAccountLoadError);
  const error = useIsOnline() ? loadError : OFFLINE_ERROR;

  return (
    <Screen isScrollable>
      {error ? (
        <ErrorState error={error} onRetry={() => dispatch(accountLoadRetried())} />
      ) : (
        <View style={styles.progress}>
          <Wordmark />
          <ActivityIndicator color={colors.accent} />
          <Text color="textSecondary">{t("session.loading")}</Text>
        </View>
      )}
      <Button label={t("session.signOut")} variant="ghost" onPress={signOut} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
});
