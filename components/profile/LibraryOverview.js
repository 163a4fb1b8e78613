import { getListId } from "@backrow/domain/paths";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useViewingSheet } from "../../hooks/useViewingSheet";
import { spacing } from "../../theme";
import { FeatureCard } from "../common/FeatureCard";
import { PosterRail } from "../common/PosterRail";
import { Section } from "../common/Section";
import { SectionPlaceholder } from "../common/SectionPlaceholder";
import { OwnReviewCard } from "../reviews/OwnReviewCard";
import { ViewingSheet } from "../title/ViewingSheet";
import { DiaryRow } from "./DiaryRow";
import { TasteSummary } from "./TasteSummary";
import { TotalsCard } from "./TotalsCard";

export function LibraryOverview({ userId, overview }) {
  const { totals, favoriteTitles, entries, reviews } = overview;
  const { t } = useTranslation("profile");
  const { navigate } = useNavigation();
  const { openEntry, sheetProps } = useViewingSheet();

  return (
    <View style={styles.sections}>
      {totals.viewingCount > 0 ? (
        <TotalsCard totals={totals} />
      ) : (
        <FeatureCard
          gradient="teal"
          icon="download"
          title={t("import.title")}
          subtitle={t("import.subtitle")}
          accessibilityLabel={t("import.title")}
          onPress={() => navigate("Import")}
        />
      )}
      <Section
        icon="heart"
        color="favorite"
        title={t("favorites.title")}
        actionLabel={favoriteTitles.length > 0 && t("favorites.seeAll")}
        onAction={() => navigate("ListDetail", { listId: getListId(userId, "favorites") })}
      >
        {favoriteTitles.length > 0 ? (
          <PosterRail
            titles={favoriteTitles}
            onPressTitle={({ id }) => navigate("TitleDetail", { titleId: id })}
          />
        ) : (
          <SectionPlaceholder icon="heart-outline" message={t("favorites.empty")} />
        )}
      </Section>
      <Section
        icon="eye"
        color="success"
        title={t("diary.title")}
        actionLabel={entries.length > 0 && t("diary.seeAll")}
        onAction={() => navigate("Diary")}
      >
        {entries.map((entry) => (
          <DiaryRow key={entry.id} entry={entry} onEdit={openEntry} />
        ))}
        {entries.length === 0 && (
          <SectionPlaceholder icon="calendar-outline" message={t("diary.empty")} />
        )}
      </Section>
      <Section
        icon="star"
        color="rating"
        title={t("reviews.title")}
        actionLabel={reviews.length > 0 && t("reviews.seeAll")}
        onAction={() => navigate("OwnReviews")}
      >
        {reviews.map((review) => (
          <OwnReviewCard key={review.id} review={review} hasTitle />
        ))}
        {reviews.length === 0 && (
          <SectionPlaceholder icon="star-outline" message={t("reviews.empty")} />
        )}
      </Section>
      <TasteSummary />
      <ViewingSheet {...sheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
});
