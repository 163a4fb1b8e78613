import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { createStyles, radius, spacing, withAlpha } from "../../theme";
import { formatNames } from "../../utils/pollText";
import { AvatarStack } from "../common/AvatarStack";
import { FeatureCard } from "../common/FeatureCard";
import { Text } from "../common/Text";

const AVATAR_COUNT = 4;

export function SameGroupCard({ poll }) {
  const { t } = useTranslation("polls");
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const friends = poll.participants.filter((user) => user.id !== userId);

  return (
    <FeatureCard
      gradient="violet"
      icon="sparkles"
      title={t("sameGroup")}
      subtitle={t("list.sameGroupMessage")}
      accessibilityLabel={t("sameGroup")}
      accessibilityHint={formatNames(friends)}
      onPress={() => navigation.navigate("CreatePoll", { groupPollId: poll.id })}
    >
      <View style={styles.group}>
        <AvatarStack users={friends.slice(0, AVATAR_COUNT)} size={28} />
        <Text
          variant="small"
          weight="semiBold"
          color="onFill"
          numberOfLines={2}
          style={styles.names}
        >
          {formatNames(friends)}
        </Text>
      </View>
    </FeatureCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: withAlpha(colors.imageScrim, 0.24),
  },
  names: { flex: 1 },
}));
