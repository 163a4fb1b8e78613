import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../../theme";
import { Text } from "../common/Text";
import { PosterFan } from "../common/PosterFan";
import { VisibilityPill } from "./VisibilityPill";
import { LIST_KIND_STYLES } from "./listStyles";

const MAX_LARGE_NAME_LENGTH = 24;

/** The top of List Detail. `children` follow the visibility pill. */
export function ListHero({ list, children }) {
  const { t } = useTranslation("lists");
  return (
    <View style={styles.hero}>
      <View style={styles.texts}>
        <Text
          accessibilityRole="header"
          variant={list.name.length > MAX_LARGE_NAME_LENGTH ? "heading" : "title"}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {list.name}
        </Text>
        <View style={styles.facts}>
          <VisibilityPill visibility={list.visibility} />
          {list.itemCount > 0 && (
            <Text variant="small" color="textSecondary">
              {t("titleCount", { count: list.itemCount })}
            </Text>
          )}
        </View>
        {children}
      </View>
      <PosterFan
        titles={list.coverTitles}
        posterWidth={54}
        icon={LIST_KIND_STYLES[list.kind].icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, alignItems: "flex-start", gap: spacing.sm },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
