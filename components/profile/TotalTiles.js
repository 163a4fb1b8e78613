import { useTranslation } from "react-i18next";
import { formatCount } from "../../utils/format";
import { FactCard } from "../common/FactCard";

export function TotalTiles({ totals: { viewingCount, movieCount, showCount, reviewCount } }) {
  const { t } = useTranslation("profile");
  const rewatchCount = viewingCount - movieCount - showCount;
  const facts = [
    { name: "movies", icon: "film", color: "accent", count: movieCount },
    { name: "shows", icon: "tv", color: "pro", count: showCount },
    { name: "rewatches", icon: "repeat", color: "success", count: rewatchCount },
    { name: "reviews", icon: "star", color: "rating", count: reviewCount },
  ].map(({ name, count, ...tile }) => ({
    ...tile,
    value: formatCount(count),
    label: t(`totals.${name}`, { count }),
  }));

  return <FactCard facts={facts} />;
}
