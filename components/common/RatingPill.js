import { useTranslation } from "react-i18next";
import { Pill } from "./Pill";

export function RatingPill({ rating, variant, style }) {
  const { t } = useTranslation();
  if (!rating) return null;
  const label = rating.toFixed(1);
  return (
    <Pill
      accessible
      accessibilityLabel={t("rating", { rating: label })}
      icon="star"
      color="rating"
      label={label}
      variant={variant}
      style={style}
    />
  );
}
