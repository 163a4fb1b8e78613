import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createStyles, radius, spacing } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** hasGutter adds the margins for a screen or list that has none of its own. */
export function OfflineBar({ message, hasGutter = false, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View
      accessible
      accessibilityLiveRegion="polite"
      style={[styles.bar, hasGutter && styles.gutter, style]}
    >
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="small" weight="bold" color="warning">
        {t("offlineBar.title")}
      </Text>
      <Text variant="small" style={styles.message}>
        {message ?? t("offlineBar.message")}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.warningSurface,
  },
  gutter: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  message: { flex: 1 },
}));
