import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { EmptyState } from "../../components/common/EmptyState";
import { ErrorState } from "../../components/common/ErrorState";
import { Header } from "../../components/common/Header";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { SkeletonRows } from "../../components/common/Skeleton";
import { CommentComposer } from "../../components/feed/CommentComposer";
import { CommentList } from "../../components/feed/CommentList";
import { ThreadEventCard } from "../../components/feed/EventCard";
import { ModerationButton } from "../../components/friends/ModerationButton";
import { useBlockedIds } from "../../hooks/useBlockedIds";
import { useGetEventQuery } from "../../store/feedApi";

function getReportTarget({ review, refId, actorId }) {
  return review
    ? { type: "review", id: refId, userId: actorId }
    : { type: "user", id: actorId, userId: actorId };
}

export function ThreadScreen({ navigation, route }) {
  const { t } = useTranslation("feed");
  const { currentData: event, error, refetch } = useGetEventQuery(route.params.activityId);
  const blockedIds = useBlockedIds();
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const scrollToNewest = useCallback(() => listRef.current?.scrollToEnd(), []);

  // On a small phone the event's card fills the space above the keyboard.
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener("keyboardDidShow", scrollToNewest);
      return () => subscription.remove();
    }, [scrollToNewest]),
  );

  function renderPlaceholder() {
    if (event === undefined) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <>
          <SkeletonRows variant="card" count={1} />
          <SkeletonRows variant="user" count={3} />
        </>
      );
    }
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t("thread.goneTitle")}
        message={t(event ? "thread.blockedMessage" : "thread.goneMessage")}
        actionLabel={t("thread.goBack")}
        onAction={() => navigation.goBack()}
      />
    );
  }

  if (!event || blockedIds.includes(event.actorId)) {
    return (
      <Screen isScrollable header={<Header hasBackButton title={t("thread.title")} />}>
        {renderPlaceholder()}
      </Screen>
    );
  }
  return (
    <Screen
      hasGutter={false}
      header={
        <Header
          hasBackButton
          title={t("thread.title")}
          actions={<ModerationButton user={event.actor} target={getReportTarget(event)} />}
        />
      }
      footer={
        <>
          <OfflineBar message={t("thread.offline")} />
          <CommentComposer inputRef={inputRef} activityId={event.id} onPosted={scrollToNewest} />
        </>
      }
    >
      <CommentList
        ref={listRef}
        event={event}
        header={<ThreadEventCard event={event} onComment={() => inputRef.current.focus()} />}
      />
    </Screen>
  );
}
