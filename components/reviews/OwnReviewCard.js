import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { formatDate } from "../../utils/format";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Stars } from "../common/Stars";
import { Text } from "../common/Text";
import { ReviewText } from "../feed/ReviewText";
import { ReviewedTitle } from "./ReviewedTitle";

/** One of the user's reviews. With hasTitle it names its title and links to it. */
export function OwnReviewCard({ review, hasTitle = false }) {
  const { id, title, stars, text, hasSpoiler, createdAt } = review;
  const { t } = useTranslation("title");
  const navigation = useNavigation();
  // An id instead of a flag, because a list recycles this component for other reviews.
  const [expandedId, setExpandedId] = useState(null);
  const isExpanded = expandedId === id;

  const caption = (
    <Text variant="caption" weight="medium" color="textSecondary">
      {formatDate(createdAt)}
      {hasSpoiler && ` · ${t("review.spoilerBadge")}`}
    </Text>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {hasTitle ? (
          <ReviewedTitle review={review}>{caption}</ReviewedTitle>
        ) : (
          <View style={styles.summary}>
            <Stars stars={stars} size={20} />
            {caption}
          </View>
        )}
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t("review.editLabel", { name: title.name })}
          onPress={() => navigation.navigate("ReviewEditor", { title })}
        />
      </View>
      {/* The author needs no spoiler cover. */}
      <ReviewText
        review={{ text, hasSpoiler: false }}
        isExpanded={isExpanded}
        onPress={() => setExpandedId(isExpanded ? null : id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  summary: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
});
