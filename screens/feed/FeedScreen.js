import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { Header } from "../../components/common/Header";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { EventList } from "../../components/feed/EventList";
import { FriendRail } from "../../components/feed/FriendRail";
import { InboxButton } from "../../components/inbox/InboxButton";
import { TonightButton } from "../../components/polls/TonightButton";
import { useAccount } from "../../hooks/useAccount";
import { usePages } from "../../hooks/usePages";
import { useGetFeedQuery } from "../../store/feedApi";

export function FeedScreen({ navigation }) {
  const { t } = useTranslation("feed");
  const { limits } = useAccount();
  const { rows: events, listProps } = usePages(useGetFeedQuery());
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <Screen
      hasGutter={false}
      header={
        <Header
          title={t("title")}
          subtitle={t("subtitle")}
          actions={
            <>
              <TonightButton />
              <InboxButton />
            </>
          }
        />
      }
    >
      <OfflineBar hasGutter />
      <EventList
        {...listProps}
        ref={listRef}
        events={events}
        hasAds={limits.ads}
        header={<FriendRail events={events} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t("empty.title")}
            message={t("empty.message")}
            actionLabel={t("friends:find.title")}
            onAction={() => navigation.navigate("FindFriends")}
          />
        }
      />
    </Screen>
  );
}
