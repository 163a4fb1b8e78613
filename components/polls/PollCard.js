import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useGetPollResponsesQuery } from "../../store/pollsApi";
import { spacing } from "../../theme";
import { POLL_MODE_STYLES } from "../../theme/polls";
import { formatRelativeTime } from "../../utils/format";
import { getPendingUsers } from "../../utils/pollResponses";
import { formatQuestion, formatTimeLeft } from "../../utils/pollText";
import { AvatarStack } from "../common/AvatarStack";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { PosterFan } from "../common/PosterFan";

function TimeLeft({ closesAt }) {
  return formatTimeLeft(closesAt, useCurrentTime());
}

/** status holds the props of a Pill. */
function PollCardLayout({ poll, titles, time, status }) {
  const { t } = useTranslation("polls");
  const navigation = useNavigation();
  const { icon, color, gradient } = POLL_MODE_STYLES[poll.mode];
  return (
    <Card
      accessibilityLabel={formatQuestion(poll)}
      accessibilityHint={status?.label}
      onPress={() => navigation.navigate("PollDetail", { pollId: poll.id })}
      style={styles.card}
    >
      <PosterFan titles={titles} posterWidth={58} offset={0.33} icon={icon} gradient={gradient} />
      <View style={styles.body}>
        <View style={styles.row}>
          <Icon name={icon} size={13} color={color} />
          <Text variant="overline" color={color} style={styles.mode}>
            {t(`modes.${poll.mode}.name`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        <Text variant="bodyStrong" weight="bold" numberOfLines={2}>
          {formatQuestion(poll)}
        </Text>
        <View style={[styles.row, styles.footer]}>
          <View style={styles.status}>{status && <Pill {...status} />}</View>
          {poll.state === "open" && (
            <AvatarStack users={poll.participants} size={20} maxCount={3} />
          )}
        </View>
      </View>
    </Card>
  );
}

function OpenPollCard({ poll }) {
  const { t } = useTranslation("polls");
  const { userId } = useAccount();
  const { currentData: responses } = useGetPollResponsesQuery({ pollId: poll.id, mode: poll.mode });

  function getStatus() {
    if (!poll.memberIds.includes(userId)) {
      return { label: t("list.invited"), icon: "mail", color: "favorite" };
    }
    const pendingUsers = getPendingUsers(poll, responses);
    if (pendingUsers.some((user) => user.id === userId)) {
      return { label: t("list.yourTurn"), icon: "flash", color: "accent" };
    }
    const total = poll.participants.length;
    const label = t(`modes.${poll.mode}.progress`, { count: total - pendingUsers.length, total });
    return { label, color: "success" };
  }

  return (
    <PollCardLayout
      poll={poll}
      titles={poll.mode === "vote" ? poll.candidates : (responses ?? []).map(({ title }) => title)}
      time={<TimeLeft closesAt={poll.closesAt} />}
      status={responses && getStatus()}
    />
  );
}

function ClosedPollCard({ poll }) {
  const { t } = useTranslation("polls");
  const { winnerTitle, candidates } = poll;
  const otherTitles = candidates.filter((title) => title.id !== poll.winnerTitleId);
  return (
    <PollCardLayout
      poll={poll}
      titles={winnerTitle ? [winnerTitle, ...otherTitles] : otherTitles}
      time={formatRelativeTime(poll.closesAt)}
      status={
        winnerTitle
          ? { label: winnerTitle.name, icon: "trophy", color: "rating" }
          : { label: t("winner.none"), color: "textSecondary" }
      }
    />
  );
}

export function PollCard({ poll }) {
  return poll.state === "open" ? <OpenPollCard poll={poll} /> : <ClosedPollCard poll={poll} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  body: { flex: 1, gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  mode: { flex: 1 },
  footer: { flexWrap: "wrap" },
  status: { flexGrow: 1, maxWidth: "100%", alignItems: "flex-start" },
});
