import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { Header } from "../../components/common/Header";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { SkeletonRows } from "../../components/common/Skeleton";
import { VirtualList } from "../../components/common/VirtualList";
import { UnblockButton } from "../../components/friends/UnblockButton";
import { UserRowById } from "../../components/friends/UserRow";
import { useGetBlockedIdsQuery } from "../../store/moderationApi";
import { spacing } from "../../theme";

export function BlockedUsersScreen() {
  const { t } = useTranslation("friends");
  const { data: blockedIds = [], isLoading, error, refetch } = useGetBlockedIdsQuery();

  return (
    <Screen hasGutter={false} header={<Header hasBackButton title={t("blocked.title")} />}>
      <VirtualList
        data={blockedIds}
        gap={spacing.sm}
        keyExtractor={(userId) => userId}
        renderItem={({ item: userId }) => <UserRowById userId={userId} Action={UnblockButton} />}
        header={
          blockedIds.length > 0 && <Notice icon="shield-checkmark" message={t("blocked.notice")} />
        }
        isLoading={isLoading}
        skeleton={<SkeletonRows variant="user" count={3} />}
        error={error}
        onRetry={refetch}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t("blocked.emptyTitle")}
            message={t("blocked.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
