import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { spacing } from "../../theme";
import { POLL_MODE_STYLES } from "../../theme/polls";
import { formatQuestion, getShortName } from "../../utils/pollText";
import { FeatureCard } from "../common/FeatureCard";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { PollCountdown } from "./PollCountdown";

/** More names than this take the full width, below the countdown. */
const MAX_INLINE_NAME_COUNT = 3;

export function PollSummary({ poll, pendingUsers }) {
  const { t } = useTranslation("polls", { keyPrefix: `modes.${poll.mode}` });
  const { userId } = useAccount();
  const total = poll.participants.length;
  const count = total - pendingUsers.length;
  const names = pendingUsers.map((user) => getShortName(user, userId)).join(", ");
  const isInline = pendingUsers.length <= MAX_INLINE_NAME_COUNT;
  const pendingText = (
    <Text variant="small" color="onFill">
      {pendingUsers.length > 0 ? t("waiting", { names }) : t("complete")}
    </Text>
  );

  return (
    <FeatureCard gradient={POLL_MODE_STYLES[poll.mode].gradient}>
      <Text accessibilityRole="header" variant="heading" color="onFill">
        {formatQuestion(poll)}
      </Text>
      <View style={styles.status}>
        <View style={styles.progress}>
          <Text variant="small" weight="bold" color="onFill">
            {t("progress", { count, total })}
          </Text>
          <ProgressBar progress={count / total} color="onFill" height={6} />
          {isInline && pendingText}
        </View>
        <PollCountdown closesAt={poll.closesAt} />
      </View>
      {!isInline && pendingText}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "flex-start", gap: spacing.lg },
  progress: { flex: 1, gap: 5 },
});
