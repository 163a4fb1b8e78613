import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLegalPages } from "../../hooks/useLegalPages";
import { spacing } from "../../theme";
import { Text } from "../common/Text";
import { TextLink } from "../common/TextLink";

export function LegalLinks({ note }) {
  const { t } = useTranslation("auth");
  const { openPage } = useLegalPages();
  return (
    <View style={styles.container}>
      <Text variant="caption" weight="regular" color="textSecondary" align="center">
        {note}
      </Text>
      <View style={styles.links}>
        {["terms", "privacy"].map((pageName) => (
          <TextLink
            key={pageName}
            accessibilityRole="link"
            label={t(`legal.${pageName}`)}
            onPress={() => openPage(pageName)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.xl },
});
