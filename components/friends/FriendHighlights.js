import { getListId } from "@backrow/domain/paths";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ACTION_STYLES, radius, spacing } from "../../theme";
import { Poster } from "../common/Poster";
import { PosterRail } from "../common/PosterRail";
import { PressableScale } from "../common/PressableScale";
import { SectionHeader } from "../common/SectionHeader";
import { Stars } from "../common/Stars";
import { Text } from "../common/Text";
import { RelativeTime } from "../feed/RelativeTime";
import { ReviewCard } from "./ReviewCard";
import { SectionPlaceholder } from "./SectionPlaceholder";

const RAIL_STYLES = { favorites: ACTION_STYLES.favorite, watched: ACTION_STYLES.watched };

/** titles is null when the list is private. */
function SystemListRail({ userId, kind, titles }) {
  const { t } = useTranslation("friends");
  const navigation = useNavigation();
  const { icon, color } = RAIL_STYLES[kind];
  const hasTitles = titles?.length > 0;

  return (
    <View style={styles.section}>
      <SectionHeader
        icon={icon}
        color={color}
        title={t(`profile.${kind}.title`)}
        actionLabel={hasTitles && t("common:seeAll")}
        onAction={() => navigation.push("ListDetail", { listId: getListId(userId, kind) })}
      />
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
    </View>
  );
}

function ReviewedTitle({ review: { title, stars, createdAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableScale
      accessibilityLabel={title.name}
      accessibilityHint={t("stars", { stars })}
      pressedScale={0.98}
      onPress={() => navigation.push("TitleDetail", { titleId: title.id })}
      style={styles.reviewedTitle}
    >
      <Poster title={title} width={44} borderRadius={radius.small} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title.name}
        </Text>
        <Stars stars={stars} />
        <RelativeTime at={createdAt} />
      </View>
    </PressableScale>
  );
}

export function FriendHighlights({ user, highlights: { favorites, watched, reviews } }) {
  const { t } = useTranslation("friends");
  return (
    <>
      <SystemListRail userId={user.id} kind="favorites" titles={favorites} />
      <SystemListRail userId={user.id} kind="watched" titles={watched} />
      <View style={styles.section}>
        <SectionHeader icon="star" color="rating" title={t("profile.reviews.title")} />
        {reviews.length === 0 && (
          <SectionPlaceholder icon="star-outline" message={t("profile.reviews.empty")} />
        )}
        {reviews.map((review) => (
          <ReviewCard key={review.id} review={review} author={user}>
            <ReviewedTitle review={review} />
          </ReviewCard>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.md },
  reviewedTitle: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, alignItems: "flex-start", gap: 3 },
});
