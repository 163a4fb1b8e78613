import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { AVATAR_FILLS, gradients, radius, spacing } from "../../theme";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { Poster } from "../common/Poster";
import { Text } from "../common/Text";
import { FollowButton } from "./FollowButton";
import { FollowCounts } from "./FollowCounts";

const COVER_POSTER_COUNT = 5;

/** The head of a profile: a cover made of coverTitles, then the user's name, counts and actions. */
export function FriendSummary({ user, coverTitles }) {
  const { t } = useTranslation("friends");
  const navigation = useNavigation();
  const { userId } = useAccount();
  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[AVATAR_FILLS[user.avatarColor], gradients.night[0]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.cover}
      >
        <View style={styles.posters}>
          {coverTitles.slice(0, COVER_POSTER_COUNT).map((title) => (
            <Poster
              key={title.id}
              title={title}
              width={84}
              borderRadius={radius.small}
              hasCaption={false}
            />
          ))}
        </View>
      </LinearGradient>
      <View style={styles.details}>
        <Avatar user={user} size={76} hasRing style={styles.avatar} />
        <Text accessibilityRole="header" variant="heading" align="center">
          {user.displayName}
        </Text>
        <FollowCounts userId={user.id} />
        <ButtonRow style={styles.actions}>
          {user.id === userId ? (
            <Button
              label={t("profile:edit.title")}
              icon="create"
              onPress={() => navigation.navigate("EditProfile")}
            />
          ) : (
            <FollowButton user={user} size="regular" />
          )}

          <Button
            label={t("profile.activity")}
            icon="pulse"
            variant="secondary"
            onPress={() => navigation.push("UserActivity", { userId: user.id })}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  cover: { height: 92, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  posters: { flexDirection: "row", gap: 6, opacity: 0.45, transform: [{ rotate: "-6deg" }] },
  details: { alignItems: "center", gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  avatar: { marginTop: -44 },
  actions: { alignSelf: "stretch", marginTop: spacing.sm },
});
