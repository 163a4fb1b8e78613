import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "../../components/common/EmptyState";
import { ErrorState } from "../../components/common/ErrorState";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { Skeleton, SkeletonGrid } from "../../components/common/Skeleton";
import { FriendProfile } from "../../components/friends/FriendProfile";
import { ModerationButton } from "../../components/friends/ModerationButton";
import { UnblockButton } from "../../components/friends/UnblockButton";
import { useBlockedIds } from "../../hooks/useBlockedIds";
import { useProfile } from "../../hooks/useProfiles";
import { radius, spacing } from "../../theme";

export function FriendProfileScreen({ navigation, route }) {
  const { t } = useTranslation("friends");
  const { userId } = route.params;
  const { profile: user, error, refetch } = useProfile(userId);
  const isBlocked = useBlockedIds().includes(userId);

  function renderContent() {
    if (user === null) {
      return (
        <EmptyState
          icon="person-outline"
          title={t("profile.goneTitle")}
          message={t("profile.goneMessage")}
          actionLabel={t("find.title")}
          onAction={() => navigation.replace("FindFriends")}
        />
      );
    }
    if (!user) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <View style={styles.skeleton}>
          <Skeleton height={280} borderRadius={radius.card} />
          <SkeletonGrid count={3} />
        </View>
      );
    }
    if (isBlocked) {
      return (
        <EmptyState
          icon="ban-outline"
          color="danger"
          title={t("profile.blockedTitle", { name: user.displayName })}
          message={t("profile.blockedMessage")}
        >
          <UnblockButton user={user} size="regular" style={styles.unblockButton} />
        </EmptyState>
      );
    }
    return <FriendProfile user={user} />;
  }

  return (
    <Screen
      hasGutter={false}
      header={
        <Header
          hasBackButton
          title={user ? t("handle", { username: user.username }) : t("profile.title")}
          actions={
            user && <ModerationButton user={user} target={{ type: "user", id: userId, userId }} />
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  unblockButton: { minWidth: 180, marginTop: spacing.md },
});
