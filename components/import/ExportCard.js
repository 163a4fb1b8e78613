import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ACTION_STYLES, spacing } from "../../theme";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";

const KIND_STYLES = {
  history: ACTION_STYLES.watched,
  watchlist: ACTION_STYLES.watchlist,
  account: { icon: "archive", color: "pro" },
};

export function ExportCard({ kind, isLoading, isDisabled, onExport }) {
  const { t } = useTranslation("import", { keyPrefix: `export.${kind}` });
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={KIND_STYLES[kind].icon} color={KIND_STYLES[kind].color} />
        <Text accessibilityRole="header" variant="section" style={styles.name}>
          {t("name")}
        </Text>
        <View>
          <Pill label={t("format")} color="textSecondary" />
        </View>
      </View>
      <Text variant="small" color="textSecondary">
        {t("description")}
      </Text>
      <Button
        label={t("action")}
        icon="share-outline"
        variant="secondary"
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={onExport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
});
