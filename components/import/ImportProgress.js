import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { spacing, useTheme } from "../../theme";
import { EmptyState } from "../common/EmptyState";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";

/** progress runs from 0 to 1. Without it, the duration is unknown. */
export function ImportProgress({ title, message, progress }) {
  const { t } = useTranslation("import");
  const { colors } = useTheme();
  return (
    <EmptyState icon="film-outline" title={title} message={message}>
      <View style={styles.indicator}>
        {progress === undefined ? (
          <ActivityIndicator accessibilityLabel={title} size="large" color={colors.accent} />
        ) : (
          <>
            <ProgressBar label={title} progress={progress} />
            <Text variant="section" align="center">
              {t("progress.percent", { percent: Math.round(progress * 100) })}
            </Text>
          </>
        )}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  indicator: { alignSelf: "stretch", gap: spacing.md, marginTop: spacing.xl },
});
