import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSignOut } from "../../hooks/useSignOut";
import { spacing, useTheme } from "../../theme";
import { Button } from "../common/Button";
import { ErrorState } from "../common/ErrorState";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { Wordmark } from "./Wordmark";

/** Fills the screen while a signed-in user's data loads, or with the error of that load. */
export function SessionProgress({ error, onRetry }) {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();
  const signOut = useSignOut();

  return (
    <Screen isScrollable>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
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
