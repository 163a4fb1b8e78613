import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { SkeletonRows } from "../common/Skeleton";
import { Text } from "../common/Text";

export function ProviderSearchFooter({ status, onSearch }) {
  const { t } = useTranslation("search");
  switch (status) {
    case "optional":
      return (
        <Button
          variant="ghost"
          icon="telescope-outline"
          label={t("providers.optional")}
          onPress={onSearch}
        />
      );
    case "pending":
      return <SkeletonRows count={1} />;
    case "complete":
      return (
        <Text variant="small" color="textSecondary" align="center" style={styles.note}>
          {t("providers.complete")}
        </Text>
      );
    case "incomplete":
      return (
        <Notice
          status="warning"
          message={t("providers.incomplete")}
          actionLabel={t("common:retry")}
          onAction={onSearch}
        />
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.md },
});
