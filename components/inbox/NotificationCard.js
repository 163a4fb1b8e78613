import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AVATAR_FILLS, createStyles, radius, spacing, withAlpha } from "../../theme";
import { getNotificationRoute } from "../../utils/notifications";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { Poster } from "../common/Poster";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";
import { RelativeTime } from "../feed/RelativeTime";
import { AvatarBadge } from "../friends/AvatarBadge";
import { FollowButton } from "../friends/FollowButton";
import { InviteResponse } from "./InviteResponse";

const AVATAR_SIZE = 44;

const BADGES = {
  listInvite: { icon: "albums", color: AVATAR_FILLS.blue },
  pollInvite: { icon: "moon", color: AVATAR_FILLS.violet },
  follow: { icon: "person-add", color: AVATAR_FILLS.green },
  comment: { icon: "chatbubble", color: AVATAR_FILLS.teal },
};

/** Returns a sentence as its bold `lead` and its `rest`, and a `detail` line. */
function getTexts({ type, actor, title, subject, text }, t) {
  if (type !== "pollResult") {
    return {
      lead: actor.displayName,
      rest: t(`types.${type}`, { title: title?.name }),
      detail: subject ?? text,
    };
  }
  return title
    ? { lead: title.name, rest: t("pollResult.won"), detail: subject }
    : { lead: t("pollResult.closed"), rest: t("pollResult.noWinner"), detail: subject };
}

function NotificationPicture({ notification: { type, actor } }) {
  const styles = useStyles();
  if (type === "pollResult") {
    return <IconTile icon="trophy" color="rating" size={AVATAR_SIZE} style={styles.disc} />;
  }
  return (
    <View>
      <Avatar user={actor} size={AVATAR_SIZE} />
      <AvatarBadge {...BADGES[type]} />
    </View>
  );
}

export function NotificationCard({ notification, isNew }) {
  const { t } = useTranslation("inbox");
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, type, actor, title, status, at } = notification;
  const { lead, rest, detail } = getTexts(notification, t);

  function openNotification() {
    const senderRoute = { name: "FriendProfile", params: { userId: notification.actorId } };
    const { name, params } = getNotificationRoute(notification) ?? senderRoute;
    navigation.navigate(name, params);
  }

  return (
    <Card style={[styles.card, isNew && styles.newCard]}>
      <View style={styles.row}>
        <PressableScale
          accessibilityLabel={`${lead} ${rest}`}
          accessibilityHint={detail ?? undefined}
          aria-valuetext={isNew ? t("new") : undefined}
          pressedScale={0.98}
          onPress={openNotification}
          style={styles.content}
        >
          <NotificationPicture notification={notification} />
          <View style={styles.texts}>
            <Text variant="bodyStrong" weight="regular">
              <Text variant="bodyStrong" weight="bold">
                {lead}
              </Text>{" "}
              {rest}
            </Text>
            {Boolean(detail) && (
              <Text variant="small" color="textSecondary" numberOfLines={2}>
                {t("quote", { text: detail })}
              </Text>
            )}
            <View style={styles.time}>
              {isNew && <View style={styles.dot} />}
              <RelativeTime at={at} />
            </View>
          </View>
          {title && <Poster title={title} width={40} borderRadius={radius.small} />}
        </PressableScale>
        {type === "follow" && <FollowButton user={actor} />}
      </View>
      {/* The key drops the previous answer when the cell is recycled or the invite is sent again. */}
      {status && (
        <InviteResponse key={`${id}-${at}`} notification={notification} style={styles.response} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 10, padding: spacing.md },
  newCard: { borderColor: withAlpha(colors.accent, 0.6) },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  content: { flex: 1, flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  disc: { borderRadius: radius.pill },
  texts: { flex: 1, gap: 3 },
  time: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.accent },
  response: { marginLeft: AVATAR_SIZE + spacing.md },
}));
