import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

export function TieRule({ mode }) {
  const { t } = useTranslation("polls");
  return (
    <View style={styles.rule}>
      <Icon name="information-circle-outline" size={18} color="textSecondary" />
      <Text variant="small" color="textSecondary" style={styles.text}>
        {t(`modes.${mode}.tieRule`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
});
