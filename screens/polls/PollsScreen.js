import { maxBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { Header } from "../../components/common/Header";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { SegmentedControl } from "../../components/common/SegmentedControl";
import { SkeletonRows } from "../../components/common/Skeleton";
import { VirtualList } from "../../components/common/VirtualList";
import { PollCard } from "../../components/polls/PollCard";
import { SameGroupCard } from "../../components/polls/SameGroupCard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePages } from "../../hooks/usePages";
import { useQuota } from "../../hooks/useQuota";
import { useGetPollsQuery } from "../../store/pollsApi";
import { spacing } from "../../theme";

const EMPTY_ICONS = {
  open: "moon-outline",
  closed: "trophy-outline",
  offline: "cloud-offline-outline",
};

export function PollsScreen({ navigation }) {
  const { t } = useTranslation("polls");
  const { remainingCount } = useQuota("polls");
  const isOnline = useIsOnline();
  const [state, setState] = useState("open");
  const pages = {
    open: usePages(useGetPollsQuery("open")),
    closed: usePages(useGetPollsQuery("closed")),
  };
  const { rows: polls, listProps } = pages[state];
  const isEmptyOffline = !isOnline && polls.length === 0;
  const emptyKind = isEmptyOffline ? "offline" : state;
  const latestPoll = maxBy(
    [...pages.open.rows, ...pages.closed.rows].filter((poll) => poll.participants.length > 1),
    (poll) => poll.createdAt,
  );
  const subtitle = Number.isFinite(remainingCount)
    ? t("list.quota", { count: remainingCount })
    : t("list.unlimited");

  return (
    <Screen
      hasGutter={false}
      header={<Header hasBackButton title={t("title")} subtitle={subtitle} />}
      footer={
        <Button
          icon="add"
          label={t("list.newPoll")}
          onPress={() => navigation.navigate("CreatePoll")}
        />
      }
    >
      <VirtualList
        {...listProps}
        data={polls}
        keyExtractor={(poll) => poll.id}
        renderItem={({ item }) => <PollCard poll={item} />}
        error={isEmptyOffline ? undefined : listProps.error}
        skeleton={<SkeletonRows variant="card" count={3} />}
        header={
          <View style={styles.header}>
            {!isEmptyOffline && <OfflineBar message={t("offline")} />}
            {latestPoll && <SameGroupCard poll={latestPoll} />}
            <SegmentedControl
              value={state}
              onChange={setState}
              options={[
                { value: "open", label: t("list.open"), icon: "time-outline" },
                { value: "closed", label: t("list.closed"), icon: "trophy-outline" },
              ]}
            />
          </View>
        }
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[emptyKind]}
            color="pro"
            title={t(`list.empty.${emptyKind}.title`)}
            message={t(`list.empty.${emptyKind}.message`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
