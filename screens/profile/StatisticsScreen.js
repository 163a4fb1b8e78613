import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { ErrorState } from "../../components/common/ErrorState";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { Skeleton } from "../../components/common/Skeleton";
import { GenreChart } from "../../components/profile/GenreChart";
import { MonthlyChart } from "../../components/profile/MonthlyChart";
import { RatingChart } from "../../components/profile/RatingChart";
import { TotalTiles } from "../../components/profile/TotalTiles";
import { WatchTimeCard } from "../../components/profile/WatchTimeCard";
import { useGetStatisticsQuery } from "../../store/historyApi";
import { radius } from "../../theme";

const SKELETON_HEIGHTS = [108, 104, 240];

export function StatisticsScreen({ navigation }) {
  const { t } = useTranslation("profile");
  const { data: statistics, error, refetch } = useGetStatisticsQuery();

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!statistics) {
      return SKELETON_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} borderRadius={radius.card} />
      ));
    }
    const { totals, topGenres, ratingCounts } = statistics;
    if (totals.viewingCount === 0 && totals.reviewCount === 0) {
      return (
        <EmptyState
          icon="stats-chart-outline"
          title={t("statistics.emptyTitle")}
          message={t("statistics.empty")}
          actionLabel={t("import.title")}
          onAction={() => navigation.navigate("Import")}
        />
      );
    }
    return (
      <>
        <WatchTimeCard movieMinutes={totals.movieMinutes} />
        <TotalTiles totals={totals} />
        <MonthlyChart firstMonth={totals.firstMonth} undatedCount={totals.undatedCount} />
        <GenreChart topGenres={topGenres} />
        <RatingChart ratingCounts={ratingCounts} />
      </>
    );
  }

  return (
    <Screen
      isScrollable
      header={
        <Header hasBackButton title={t("statistics.title")} subtitle={t("statistics.subtitle")} />
      }
    >
      {renderContent()}
    </Screen>
  );
}
