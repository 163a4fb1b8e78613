import { MAX_STARS, STAR_STEP } from "@backrow/domain/reviews";
import { range, sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { Pill } from "../common/Pill";
import { SectionPlaceholder } from "../common/SectionPlaceholder";
import { BarChart } from "./BarChart";
import { ChartCard } from "./ChartCard";

const STAR_VALUES = range(MAX_STARS / STAR_STEP).map((index) => (index + 1) * STAR_STEP);

export function RatingChart({ ratingCounts }) {
  const { t } = useTranslation("profile");
  if (ratingCounts.length === 0) {
    return (
      <ChartCard title={t("statistics.ratings")}>
        <SectionPlaceholder icon="star-outline" message={t("statistics.noRatings")} />
      </ChartCard>
    );
  }
  const totalCount = sumBy(ratingCounts, ({ reviewCount }) => reviewCount);
  const average = sumBy(ratingCounts, ({ stars, reviewCount }) => stars * reviewCount) / totalCount;
  const bars = STAR_VALUES.map((stars) => {
    const count = ratingCounts.find((rating) => rating.stars === stars)?.reviewCount ?? 0;
    const accessibilityLabel = `${t("common:stars", { stars })}: ${t("ratingCount", { count })}`;
    return { key: stars, count, label: stars, accessibilityLabel };
  });

  return (
    <ChartCard
      title={t("statistics.ratings")}
      subtitle={t("ratingCount", { count: totalCount })}
      trailing={
        <Pill
          icon="star"
          color="rating"
          label={t("statistics.average", { average: average.toFixed(1) })}
        />
      }
    >
      <BarChart bars={bars} height={90} color="rating" />
    </ChartCard>
  );
}
