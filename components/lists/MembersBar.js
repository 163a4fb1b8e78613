import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useDisclosure } from "../../hooks/useDisclosure";
import { MIN_TARGET_SIZE, spacing } from "../../theme";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";
import { InviteSheet } from "../friends/InviteSheet";
import { AVATAR_COUNT, MemberAvatars } from "./MemberAvatars";
import { MembersSheet } from "./MembersSheet";

export function MembersBar({ list }) {
  const { t } = useTranslation("lists");
  const { userId } = useAccount();
  const membersSheet = useDisclosure();
  const inviteSheet = useDisclosure();
  const memberCount = t("members.count", { count: list.memberIds.length });

  return (
    <Card style={styles.card}>
      <PressableScale
        accessibilityLabel={t("menu.members")}
        accessibilityHint={memberCount}
        pressedScale={0.98}
        onPress={membersSheet.open}
        style={styles.members}
      >
        <MemberAvatars memberIds={list.memberIds.slice(0, AVATAR_COUNT)} size={30} />
        <Text variant="small" weight="semiBold" style={styles.count}>
          {memberCount}
        </Text>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </PressableScale>
      {list.ownerId === userId && (
        <Button
          size="small"
          variant="ghost"
          icon="person-add"
          label={t("members.invite")}
          accessibilityLabel={t("members.inviteFriends")}
          onPress={inviteSheet.open}
        />
      )}
      <MembersSheet list={list} isVisible={membersSheet.isVisible} onClose={membersSheet.close} />
      <InviteSheet list={list} isVisible={inviteSheet.isVisible} onClose={inviteSheet.close} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  members: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  count: { flexShrink: 1 },
});
