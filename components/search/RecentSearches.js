import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useClearRecentSearchesMutation, useGetRecentSearchesQuery } from "../../store/searchApi";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { SectionHeader } from "../common/SectionHeader";

export function RecentSearches({ onPressQuery }) {
  const { t } = useTranslation("search");
  const { data: queries = [] } = useGetRecentSearchesQuery();
  const [clearRecentSearches] = useClearRecentSearchesMutation();
  if (queries.length === 0) return null;

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionHeader title={t("recent.title")} icon="time" style={styles.title} />
        <Button
          variant="ghost"
          size="small"
          label={t("recent.clear")}
          accessibilityLabel={t("recent.clearLabel")}
          onPress={() => clearRecentSearches()}
        />
      </View>
      <ChipGroup>
        {queries.map((query) => (
          <Chip
            key={query}
            icon="search"
            label={query}
            accessibilityLabel={t("recent.repeat", { query })}
            onPress={() => onPressQuery(query)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
