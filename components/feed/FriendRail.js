import { useNavigation } from "@react-navigation/native";
import { uniqBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useBlockedIds } from "../../hooks/useBlockedIds";
import { radius, spacing } from "../../theme";
import { Avatar } from "../common/Avatar";
import { IconTile } from "../common/IconTile";
import { AvatarBadge } from "../friends/AvatarBadge";
import { UserTile } from "../friends/UserTile";

const AVATAR_SIZE = 54;
const MAX_ACTOR_COUNT = 10;

/** Shortcuts to Find Friends, the user's own activity and the latest actors among events. */
export function FriendRail({ events }) {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  const { userId, profile } = useAccount();
  const blockedIds = useBlockedIds();
  const actors = uniqBy(events, (event) => event.actorId)
    .map((event) => event.actor)
    .filter((actor) => !blockedIds.includes(actor.id))
    .slice(0, MAX_ACTOR_COUNT);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      <UserTile
        caption={t("rail.add")}
        accessibilityLabel={t("rail.addLabel")}
        onPress={() => navigation.navigate("FindFriends")}
        style={styles.tile}
      >
        <IconTile icon="person-add" size={AVATAR_SIZE} style={styles.disc} />
      </UserTile>
      <UserTile
        caption={t("rail.you")}
        accessibilityLabel={t("activity.ownTitle")}
        onPress={() => navigation.navigate("UserActivity", { userId })}
        style={styles.tile}
      >
        <Avatar user={profile} size={AVATAR_SIZE} />
        <AvatarBadge icon="pulse" />
      </UserTile>
      {actors.map((actor) => (
        <UserTile
          key={actor.id}
          caption={actor.displayName.split(" ")[0]}
          accessibilityLabel={t("rail.profile", { name: actor.displayName })}
          onPress={() => navigation.navigate("FriendProfile", { userId: actor.id })}
          style={styles.tile}
        >
          <Avatar user={actor} size={AVATAR_SIZE} />
        </UserTile>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  tile: { width: 62 },
  disc: { borderRadius: radius.pill },
});
