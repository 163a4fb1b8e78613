import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { createStyles, radius, spacing } from "../../theme";
import { CINEMA_COLORS, MEDAL_COLORS } from "../../theme/polls";
import { getShortName } from "../../utils/pollText";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Poster } from "../common/Poster";
import { Text } from "../common/Text";

function RankBadge({ rank }) {
  const styles = useStyles();
  const medalColor = MEDAL_COLORS[rank - 1];
  return (
    <View style={[styles.rank, medalColor && { backgroundColor: medalColor }]}>
      <Text
        variant="caption"
        weight="extraBold"
        color={medalColor ? CINEMA_COLORS.onGold : "text"}
        allowFontScaling={false}
      >
        {rank}
      </Text>
    </View>
  );
}

export function LeaderboardRow({ user, entry, rank, pendingText }) {
  const { t } = useTranslation("game");
  const styles = useStyles();
  const { userId } = useAccount();
  const name = getShortName(user, userId);
  const hasScore = rank !== null;
  const label = hasScore
    ? t("leaderboard.row", { rank, name, score: entry.score, title: entry.title.name })
    : `${name}, ${pendingText}`;

  return (
    <Card accessible accessibilityLabel={label} style={[styles.row, rank === 1 && styles.firstRow]}>
      <View>
        <Avatar user={user} size={42} />
        {hasScore && <RankBadge rank={rank} />}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {entry?.title.name ?? t("leaderboard.noPick")}
        </Text>
      </View>
      {hasScore ? (
        <Text variant="heading" color={rank === 1 ? "rating" : "text"}>
          {entry.score}
        </Text>
      ) : (
        <Text variant="caption" color="textSecondary">
          {pendingText}
        </Text>
      )}
      <View style={styles.pick}>
        {entry ? (
          <Poster title={entry.title} width={34} borderRadius={6} />
        ) : (
          <Icon name="help" size={18} color="placeholder" />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  firstRow: { borderColor: colors.rating },
  rank: {
    position: "absolute",
    right: -7,
    bottom: -5,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1 },
  pick: {
    width: 34,
    height: 51,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    backgroundColor: colors.inset,
  },
}));
