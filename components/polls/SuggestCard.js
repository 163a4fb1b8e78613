import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { spacing, useTheme } from "../../theme";
import { FeatureCard } from "../common/FeatureCard";
import { Icon } from "../common/Icon";

export function SuggestCard({ hasSuggestions, isLoading, onPress }) {
  const { t } = useTranslation("polls");
  const { colors } = useTheme();
  const title = t(hasSuggestions ? "suggest.againTitle" : "suggest.title");
  const message = t(hasSuggestions ? "suggest.againMessage" : "suggest.message");
  return (
    <FeatureCard
      gradient="teal"
      icon="sparkles"
      title={title}
      subtitle={isLoading ? t("suggest.loading") : message}
      trailing={
        isLoading ? (
          <ActivityIndicator color={colors.onFill} />
        ) : (
          <Icon name={hasSuggestions ? "shuffle" : "arrow-forward"} color="onFill" />
        )
      }
      accessibilityLabel={title}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingLeft: spacing.md },
});
