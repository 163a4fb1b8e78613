import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { Header } from "../../components/common/Header";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { EventList } from "../../components/feed/EventList";
import { useAccount } from "../../hooks/useAccount";
import { usePages } from "../../hooks/usePages";
import { useProfile } from "../../hooks/useProfiles";
import { useGetUserEventsQuery } from "../../store/feedApi";

export function UserActivityScreen({ navigation, route }) {
  const { t } = useTranslation("feed");
  const { userId } = route.params;
  const isOwn = useAccount().userId === userId;
  const { profile } = useProfile(userId);
  const { rows: events, listProps } = usePages(useGetUserEventsQuery(userId));

  return (
    <Screen
      hasGutter={false}
      header={
        <Header
          hasBackButton
          title={t(isOwn ? "activity.ownTitle" : "activity.title")}
          subtitle={isOwn ? t("activity.ownSubtitle") : profile?.displayName}
        />
      }
    >
      <OfflineBar hasGutter />
      <EventList
        {...listProps}
        events={events}
        emptyState={
          <EmptyState
            icon="pulse-outline"
            title={t("activity.emptyTitle")}
            message={t(isOwn ? "activity.ownEmptyMessage" : "activity.emptyMessage")}
            actionLabel={isOwn && t("activity.discover")}
            onAction={() => navigation.popTo("Tabs", { screen: "Discover" })}
          />
        }
      />
    </Screen>
  );
}
