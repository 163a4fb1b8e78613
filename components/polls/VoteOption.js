import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, radius, spacing, withAlpha } from "../../theme";
import { formatTitleMeta } from "../../utils/format";
import { AvatarStack } from "../common/AvatarStack";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Pill } from "../common/Pill";
import { Poster } from "../common/Poster";
import { PressableScale } from "../common/PressableScale";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";

const AVATAR_COUNT = 4;

export function VoteOption({
  title,
  voters,
  totalVoteCount,
  isSelected,
  isLeading,
  isClosed,
  onVote,
}) {
  const { t } = useTranslation("polls");
  const styles = useStyles();
  const navigation = useNavigation();
  const countText = t("votes.count", { count: voters.length });

  return (
    <Card style={[styles.option, isSelected && styles.selected]}>
      <PressableScale
        accessibilityLabel={t("votes.about", { name: title.name })}
        onPress={() => navigation.navigate("TitleDetail", { titleId: title.id })}
      >
        <Poster title={title} width={64} borderRadius={radius.control} />
        <View style={styles.infoBadge}>
          <Icon name="information-circle" size={16} color="onImage" />
        </View>
      </PressableScale>
      <PressableScale
        accessibilityRole="radio"
        accessibilityLabel={title.name}
        accessibilityHint={voters.map((user) => user.displayName).join(", ")}
        aria-checked={isSelected}
        aria-valuetext={countText}
        disabled={!onVote}
        hitSlop={spacing.sm}
        pressedScale={0.98}
        onPress={() => onVote(title.id)}
        style={styles.body}
      >
        <View style={styles.row}>
          <View style={styles.fill}>
            <Text variant="bodyStrong" weight="bold" numberOfLines={2}>
              {title.name}
            </Text>
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {formatTitleMeta(title)}
            </Text>
          </View>
          {(isSelected || !isClosed) && (
            <Icon
              name={isSelected ? "checkmark-circle" : "ellipse-outline"}
              size={26}
              color={isSelected ? "accent" : "placeholder"}
            />
          )}
        </View>
        <ProgressBar
          progress={voters.length / Math.max(1, totalVoteCount)}
          color={isLeading ? "rating" : "accent"}
        />
        <View style={styles.row}>
          {voters.length > 0 && <AvatarStack users={voters.slice(0, AVATAR_COUNT)} size={20} />}
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {countText}
          </Text>
          {isLeading && (
            <Pill
              icon="trophy"
              color="rating"
              label={t(isClosed ? "votes.winner" : "votes.leading")}
            />
          )}
        </View>
      </PressableScale>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 2,
  },
  selected: { borderColor: colors.accent },
  infoBadge: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: withAlpha(colors.imageScrim, 0.6),
  },
  body: { flex: 1, gap: spacing.sm },
  row: { minHeight: 24, flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1 },
}));
