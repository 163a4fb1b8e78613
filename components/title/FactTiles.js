import { useTranslation } from "react-i18next";
import { formatRuntime } from "../../utils/format";
import { FactCard } from "../common/FactCard";

export function FactTiles({ title: { type, rating, year, runtimeMinutes, ageRating } }) {
  const { t } = useTranslation("title");
  const facts = [
    { icon: "star", color: "rating", label: t(`facts.rating.${type}`), value: rating?.toFixed(1) },
    { icon: "calendar", color: "accent", label: t(`facts.year.${type}`), value: year },
    {
      icon: "time",
      color: "success",
      label: t(`facts.runtime.${type}`),
      value: formatRuntime(runtimeMinutes),
    },
    { icon: "shield-checkmark", color: "warning", label: t("facts.ageRating"), value: ageRating },
  ].filter(({ value }) => value);

  return facts.length > 0 && <FactCard facts={facts} />;
}
