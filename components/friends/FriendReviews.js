import { meanBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBlockedIds } from "../../hooks/useBlockedIds";
import { useProfile } from "../../hooks/useProfiles";
import { useGetFriendReviewsQuery } from "../../store/followsApi";
import { Button } from "../common/Button";
import { Section } from "../common/Section";
import { SectionError } from "../common/SectionError";
import { SectionPlaceholder } from "../common/SectionPlaceholder";
import { SkeletonRows } from "../common/Skeleton";
import { Stars } from "../common/Stars";
import { Byline } from "../feed/Byline";
import { ReviewCard } from "./ReviewCard";

const COLLAPSED_REVIEW_COUNT = 3;

function FriendReview({ review }) {
  const { profile: author, isLoading } = useProfile(review.userId);
  if (!author) {
    return isLoading && <SkeletonRows variant="user" count={1} />;
  }
  return (
    <ReviewCard review={review} author={author}>
      <Byline user={author} at={review.createdAt} />
      <Stars stars={review.stars} />
    </ReviewCard>
  );
}

/** The section of Title Detail with the reviews of the users whom the user follows. */
export function FriendReviews({ titleId }) {
  const { t } = useTranslation("friends");
  const [isExpanded, setIsExpanded] = useState(false);
  const blockedIds = useBlockedIds();
  const { currentData, error, refetch } = useGetFriendReviewsQuery(titleId);
  const reviews = (currentData ?? []).filter((review) => !blockedIds.includes(review.userId));
  const visibleReviews = isExpanded ? reviews : reviews.slice(0, COLLAPSED_REVIEW_COUNT);
  const averageStars = meanBy(reviews, (review) => review.stars).toFixed(1);

  function renderPlaceholder() {
    if (error) {
      return <SectionError error={error} onRetry={refetch} offlineMessage={t("reviews.offline")} />;
    }
    return currentData ? (
      <SectionPlaceholder icon="chatbubbles-outline" message={t("reviews.empty")} />
    ) : (
      <SkeletonRows variant="user" count={1} />
    );
  }

  return (
    <Section
      title={t("reviews.title")}
      subtitle={reviews.length > 1 && t("reviews.average", { averageStars, count: reviews.length })}
    >
      {reviews.length === 0 && renderPlaceholder()}
      {visibleReviews.map((review) => (
        <FriendReview key={review.id} review={review} />
      ))}
      {visibleReviews.length < reviews.length && (
        <Button
          label={t("reviews.showAll", { count: reviews.length })}
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
