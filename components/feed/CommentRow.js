import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useProfile } from "../../hooks/useProfiles";
import { createStyles, getTint, radius, spacing, withAlpha } from "../../theme";
import { Avatar } from "../common/Avatar";
import { IconButton } from "../common/IconButton";
import { PressableScale } from "../common/PressableScale";
import { Skeleton } from "../common/Skeleton";
import { Text } from "../common/Text";
import { RelativeTime } from "./RelativeTime";

/** The user's own comment has a delete button, and another's has an options button. */
export function CommentRow({ comment, onDelete, onOpenOptions }) {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  const navigation = useNavigation();
  const { profile: author, isLoading } = useProfile(comment.authorId);
  const isOwn = useAccount().userId === comment.authorId;
  const name = author?.displayName ?? t("thread.unknownAuthor");

  return (
    <View style={styles.row}>
      <PressableScale
        accessibilityLabel={name}
        hitSlop={5}
        onPress={() => navigation.push("FriendProfile", { userId: comment.authorId })}
      >
        <Avatar user={author} size={34} />
      </PressableScale>
      <View style={[styles.bubble, isOwn && styles.ownBubble]}>
        <View style={styles.heading}>
          {isLoading ? (
            <Skeleton width={80} height={spacing.md} />
          ) : (
            <Text variant="small" weight="bold" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          )}
          <RelativeTime at={comment.at} />
        </View>
        <Text>{comment.text}</Text>
        <IconButton
          variant="plain"
          icon={isOwn ? "trash-outline" : "ellipsis-horizontal"}
          label={isOwn ? t("thread.deleteOwn") : t("thread.options", { name })}
          isDisabled={!author}
          onPress={isOwn ? onDelete : onOpenOptions}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  bubble: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.poster,
    borderTopLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  ownBubble: {
    borderColor: withAlpha(colors.accent, 0.3),
    backgroundColor: getTint(colors.accent),
  },
  heading: {
    minHeight: 18,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingRight: spacing.xxl,
  },
  name: { flexShrink: 1 },
  button: { position: "absolute", top: 0, right: 2 },
}));
