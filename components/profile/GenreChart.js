import { useTranslation } from "react-i18next";
import { ChartCard } from "./ChartCard";
import { GenreBar } from "./GenreBar";

export function GenreChart({ topGenres }) {
  const { t } = useTranslation("profile");
  if (topGenres.length === 0) return null;

  return (
    <ChartCard title={t("statistics.genres")}>
      {topGenres.map(({ genre, titleCount }) => (
        <GenreBar
          key={genre}
          genre={genre}
          fraction={titleCount / topGenres[0].titleCount}
          valueText={t("titleCount", { count: titleCount })}
        />
      ))}
    </ChartCard>
  );
}
