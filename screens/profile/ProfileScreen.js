import { useTranslation } from "react-i18next";
import { ErrorState } from "../../components/common/ErrorState";
import { Header } from "../../components/common/Header";
import { IconButton } from "../../components/common/IconButton";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { SkeletonRows } from "../../components/common/Skeleton";
import { FriendSummary } from "../../components/friends/FriendSummary";
import { LibraryOverview } from "../../components/profile/LibraryOverview";
import { useAccount } from "../../hooks/useAccount";
import { useProfileOverview } from "../../hooks/useProfileOverview";
import { useRefresh } from "../../hooks/useRefresh";
import { refreshOwnProfile } from "../../store/refreshThunks";

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation("profile");
  const { userId, profile } = useAccount();
  const { overview, error, refetch } = useProfileOverview(userId);
  const refreshProps = useRefresh(refreshOwnProfile(userId));

  function renderLibrary() {
    if (overview) return <LibraryOverview userId={userId} overview={overview} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <SkeletonRows variant="card" count={2} />;
  }

  return (
    <Screen
      {...refreshProps}
      isScrollable
      header={
        <Header
          title={t("common:tabs.Profile")}
          subtitle={`@${profile.username}`}
          actions={
            <IconButton
              icon="settings-outline"
              label={t("settings")}
              onPress={() => navigation.navigate("Settings")}
            />
          }
        />
      }
    >
      <OfflineBar />
      <FriendSummary user={profile} coverTitles={overview?.favoriteTitles ?? []} />
      {renderLibrary()}
    </Screen>
  );
}
