import { SUGGESTION_COUNT } from "@backrow/domain/search";
import { partition } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useBottomClearance } from "../../hooks/useBottomClearance";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useGetSavedSuggestionsQuery, useSearchTitlesQuery } from "../../store/searchApi";
import { ACTION_STYLES, spacing } from "../../theme";
import { EmptyState } from "../common/EmptyState";
import { SkeletonGrid } from "../common/Skeleton";
import { RecentSearches } from "./RecentSearches";
import { SuggestionSection } from "./SuggestionSection";

/** What search shows before the user types. */
export function SearchSuggestions({ onPressQuery, ...sectionProps }) {
  const { t } = useTranslation("search");
  const isOnline = useIsOnline();
  const bottomClearance = useBottomClearance();
  const saved = useGetSavedSuggestionsQuery();
  const popular = useSearchTitlesQuery({ query: "" });

  const savedTitles = saved.data ?? [];
  const popularTitles = popular.data?.titles ?? [];
  const [movies, shows] = partition(popularTitles, (title) => title.type === "movie");
  const isLoading = saved.isLoading || popular.isLoading;

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomClearance + spacing.lg }]}
    >
      <RecentSearches onPressQuery={onPressQuery} />
      <SuggestionSection
        title={t("suggestions.saved")}
        icon={ACTION_STYLES.watchlist.icon}
        titles={savedTitles}
        {...sectionProps}
      />
      {popular.isLoading && <SkeletonGrid count={SUGGESTION_COUNT} />}
      <SuggestionSection
        title={t("suggestions.movies")}
        icon="film"
        color="warning"
        titles={movies}
        {...sectionProps}
      />
      <SuggestionSection
        title={t("suggestions.shows")}
        icon="tv"
        color="success"
        titles={shows}
        {...sectionProps}
      />
      {!isLoading && savedTitles.length + popularTitles.length === 0 && (
        <EmptyState
          icon="search"
          title={t("start.title")}
          message={isOnline ? t("start.message") : t("start.offlineMessage")}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
