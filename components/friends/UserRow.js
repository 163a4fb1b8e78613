import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useProfile } from "../../hooks/useProfiles";
import { spacing } from "../../theme";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { PressableScale } from "../common/PressableScale";
import { SectionError } from "../common/SectionError";
import { SkeletonRows } from "../common/Skeleton";
import { Text } from "../common/Text";

/** Opens the user's profile. `Action` is a component that takes `user`, shown at the end. */
export function UserRow({ user, note, Action }) {
  const { t } = useTranslation("friends");
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <PressableScale
        accessibilityLabel={user.displayName}
        accessibilityHint={t("handle", { username: user.username })}
        pressedScale={0.98}
        onPress={() => navigation.push("FriendProfile", { userId: user.id })}
        style={styles.user}
      >
        <Avatar user={user} size={44} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {t("handle", { username: user.username })}
          </Text>
          {Boolean(note) && (
            <Text variant="caption" color="accent" numberOfLines={1}>
              {note}
            </Text>
          )}
        </View>
      </PressableScale>
      <Action user={user} />
    </Card>
  );
}

/** A UserRow that loads its profile, so a list reads only the profiles that it shows. */
export function UserRowById({ userId, ...rowProps }) {
  const { profile, error, refetch } = useProfile(userId);
  if (profile === undefined) {
    return error ? (
      <SectionError error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows variant="user" count={1} />
    );
  }
  return profile && <UserRow user={profile} {...rowProps} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: spacing.md },
  user: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: 1 },
});
