import { MAX_QUERY_LENGTH } from "@backrow/domain/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAddRecentSearchMutation } from "../../store/searchApi";
import { spacing } from "../../theme";
import { OfflineBar } from "../common/OfflineBar";
import { SearchField } from "../common/SearchField";
import { SearchResults } from "./SearchResults";
import { SearchSuggestions } from "./SearchSuggestions";

/** The body of the Search screen and the picker. With selectedTitleIds, titles show a mark. */
export function TitleSearch({
  onPressTitle,
  selectedTitleIds,
  initialQuery = "",
  autoFocus = false,
}) {
  const { t } = useTranslation("search");
  const [text, setText] = useState(initialQuery.slice(0, MAX_QUERY_LENGTH));
  const [addRecentSearch] = useAddRecentSearchMutation();
  const query = text.trim();

  function handlePressResult(title) {
    // The name, unlike a partly typed or misspelled query, is recognizable later.
    addRecentSearch(title.name.slice(0, MAX_QUERY_LENGTH));
    onPressTitle(title);
  }

  return (
    <View style={styles.container}>
      <View style={styles.controls}>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t("placeholder")}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={autoFocus}
        />
        <OfflineBar message={t("offline.bar")} />
      </View>
      {query === "" ? (
        <SearchSuggestions
          selectedTitleIds={selectedTitleIds}
          onPressQuery={setText}
          onPressTitle={onPressTitle}
        />
      ) : (
        <SearchResults
          query={query}
          selectedTitleIds={selectedTitleIds}
          onPressTitle={handlePressResult}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
