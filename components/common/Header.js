import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export function Header({ title, subtitle, hasBackButton = false, onBack, actions, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, style]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label={t("back")}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text
            accessibilityRole="header"
            variant={hasBackButton ? "heading" : "title"}
            // A tab's title is already large, and shares its row with up to three buttons.
            maxFontSizeMultiplier={hasBackButton ? MAX_COMPACT_FONT_SCALE : 1}
            numberOfLines={1}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
