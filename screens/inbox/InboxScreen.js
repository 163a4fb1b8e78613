import { startOfDay } from "date-fns";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { EmptyState } from "../../components/common/EmptyState";
import { Header } from "../../components/common/Header";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { SkeletonRows } from "../../components/common/Skeleton";
import { Text } from "../../components/common/Text";
import { VirtualList } from "../../components/common/VirtualList";
import { NotificationCard } from "../../components/inbox/NotificationCard";
import { useNewNotificationIds } from "../../hooks/useNewNotificationIds";
import { usePages } from "../../hooks/usePages";
import { selectNow } from "../../store/clockSlice";
import { useGetInboxQuery } from "../../store/inboxApi";
import { spacing } from "../../theme";
import { buildInboxRows } from "../../utils/notifications";

export function InboxScreen({ navigation }) {
  const { t } = useTranslation("inbox");
  const today = useSelector((state) => startOfDay(selectNow(state)).getTime());
  const { rows: notifications, listProps } = usePages(useGetInboxQuery());
  const newIds = useNewNotificationIds();

  function renderRow({ item: row }) {
    if (row.type === "heading") {
      return (
        <Text
          accessibilityRole="header"
          variant="overline"
          color="textSecondary"
          style={styles.heading}
        >
          {t(`sections.${row.id}`)}
        </Text>
      );
    }
    return <NotificationCard notification={row.notification} isNew={newIds.includes(row.id)} />;
  }

  return (
    <Screen
      hasGutter={false}
      header={<Header hasBackButton title={t("title")} subtitle={t("subtitle")} />}
    >
      <OfflineBar hasGutter />
      <VirtualList
        {...listProps}
        data={buildInboxRows(notifications, today)}
        gap={spacing.sm}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        skeleton={<SkeletonRows variant="user" />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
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

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
