import { rankGameEntries } from "@backrow/domain/polls";
import { sortBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { durations, spacing } from "../../theme";
import { findResponse } from "../../utils/pollResponses";
import { SectionHeader } from "../common/SectionHeader";
import { LeaderboardRow } from "./LeaderboardRow";

const ROW_TRANSITION = LinearTransition.duration(durations.bar);

/** Returns a row per participant. Those without a score have a null rank and come last. */
function getRows(poll, entries) {
  const rankedUserIds = rankGameEntries(entries).map((entry) => entry.userId);
  const rows = poll.participants.map((user) => ({
    user,
    entry: findResponse(entries, user.id),
    rank: rankedUserIds.includes(user.id) ? rankedUserIds.indexOf(user.id) + 1 : null,
  }));
  return sortBy(rows, [(row) => row.rank ?? Infinity]);
}

function getPendingStatus(poll, userId) {
  if (poll.state === "closed") return "absent";
  return poll.memberIds.includes(userId) ? "waiting" : "invited";
}

export function Leaderboard({ poll, entries }) {
  const { t } = useTranslation("game");
  return (
    <View style={styles.leaderboard}>
      <SectionHeader title={t("leaderboard.title")} />
      {getRows(poll, entries).map((row) => (
        <Animated.View key={row.user.id} layout={ROW_TRANSITION}>
          <LeaderboardRow
            {...row}
            pendingText={t(`leaderboard.${getPendingStatus(poll, row.user.id)}`)}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  leaderboard: { gap: spacing.sm },
});
