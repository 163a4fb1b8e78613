import { getListId } from "@backrow/domain/paths";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ACTION_STYLES, spacing } from "../../theme";
import { PosterRail } from "../common/PosterRail";
import { Section } from "../common/Section";
import { SectionPlaceholder } from "../common/SectionPlaceholder";
import { RelativeTime } from "../feed/RelativeTime";
import { ReviewedTitle } from "../reviews/ReviewedTitle";
import { ReviewCard } from "./ReviewCard";

const RAIL_STYLES = { favorites: ACTION_STYLES.favorite, watched: ACTION_STYLES.watched };

/** titles is null when the list is private. */
function SystemListRail({ userId, kind, titles }) {
  const { t } = useTranslation("friends");
  const navigation = useNavigation();
  const { icon, color } = RAIL_STYLES[kind];
  const hasTitles = titles?.length > 0;

  return (
    <Section
      icon={icon}
      color={color}
      title={t(`profile.${kind}.title`)}
      actionLabel={hasTitles && t("common:seeAll")}
      onAction={() => navigation.push("ListDetail", { listId: getListId(userId, kind) })}
      style={styles.section}
    >
      {titles === null && (
        <SectionPlaceholder icon="lock-closed-outline" message={t(`profile.${kind}.private`)} />
      )}
      {titles?.length === 0 && (
        <SectionPlaceholder icon={`${icon}-outline`} message={t(`profile.${kind}.empty`)} />
      )}
      {hasTitles && (
        <PosterRail
          titles={titles}
          onPressTitle={(title) => navigation.push("TitleDetail", { titleId: title.id })}
        />
      )}
    </Section>
  );
}

export function FriendHighlights({ user, highlights: { favorites, watched, reviews } }) {
  const { t } = useTranslation("friends");
  return (
    <>
      <SystemListRail userId={user.id} kind="favorites" titles={favorites} />
      <SystemListRail userId={user.id} kind="watched" titles={watched} />
      <Section icon="star" color="rating" title={t("profile.reviews.title")} style={styles.section}>
        {reviews.length === 0 && (
          <SectionPlaceholder icon="star-outline" message={t("profile.reviews.empty")} />
        )}
        {reviews.map((review) => (
          <ReviewCard key={review.id} review={review} author={user}>
            <ReviewedTitle review={review}>
              <RelativeTime at={review.createdAt} />
            </ReviewedTitle>
          </ReviewCard>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
});
