import { useTranslation } from "react-i18next";
import { useTitleStatus } from "../../hooks/useTitleStatus";
import { Section } from "../common/Section";
import { OwnReviewCard } from "../reviews/OwnReviewCard";

export function OwnReview({ titleId }) {
  const { t } = useTranslation("title");
  const { review } = useTitleStatus(titleId);
  if (!review) return null;

  return (
    <Section title={t("review.own")}>
      <OwnReviewCard review={review} />
    </Section>
  );
}
