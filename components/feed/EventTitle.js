import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, radius, spacing } from "../../theme";
import { formatTitleMeta } from "../../utils/format";
import { Pill } from "../common/Pill";
import { Poster } from "../common/Poster";
import { PressableScale } from "../common/PressableScale";
import { Stars } from "../common/Stars";
import { Text } from "../common/Text";

const GENRE_COUNT = 3;

/** An event's title, with the review's stars or the list that it was saved to. */
export function EventTitle({
  event: { title, review, verb, listName },
  accessibilityLabel,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={review ? t("stars", { stars: review.stars }) : formatTitleMeta(title)}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.panel}
    >
      <Poster title={title} width={76} borderRadius={radius.small} />
      <View style={styles.texts}>
        <Text variant="section" numberOfLines={2}>
          {title.name}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {formatTitleMeta(title)}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {title.genres.slice(0, GENRE_COUNT).join(", ")}
        </Text>
        {review && <Stars stars={review.stars} size={18} style={styles.detail} />}
        {verb === "saved" && <Pill icon="albums" label={listName} style={styles.detail} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.poster,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, gap: 2 },
  detail: { alignSelf: "flex-start", marginTop: spacing.xs },
}));
