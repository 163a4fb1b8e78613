import { getReviewActivityId } from "@backrow/domain/social";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Card } from "../common/Card";
import { ReviewText } from "../feed/ReviewText";
import { ModerationButton } from "./ModerationButton";

/** A review under a heading, given as children. */
export function ReviewCard({ review, author, children }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  function openReview() {
    // An imported review has no event, and so no thread to show its full text.
    if (review.importJobId) {
      setIsExpanded(!isExpanded);
    } else {
      navigation.push("Thread", { activityId: getReviewActivityId(review.id) });
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {children}
        <ModerationButton
          user={author}
          target={{ type: "review", id: review.id, userId: author.id }}
          variant="plain"
        />
      </View>
      <ReviewText review={review} isExpanded={isExpanded} onPress={openReview} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
