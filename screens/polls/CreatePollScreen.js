import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "../../components/common/ErrorState";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { SkeletonRows } from "../../components/common/Skeleton";
import { PollForm } from "../../components/polls/PollForm";
import { PlanComparison } from "../../components/pro/PlanComparison";
import { UpgradePrompt } from "../../components/pro/UpgradePrompt";
import { useQuota } from "../../hooks/useQuota";
import { useGetPollGroupQuery } from "../../store/pollsApi";

/** `title` becomes the first candidate. `groupPollId` invites the group of that earlier poll. */
export function CreatePollScreen({ route }) {
  const { title, groupPollId } = route.params ?? {};
  const { t } = useTranslation("polls");
  const { remainingCount } = useQuota("polls");
  // Sending the week's last poll must not replace the form while its response is in transit.
  const [wasLimitReached] = useState(remainingCount === 0);
  const group = useGetPollGroupQuery(groupPollId ? { pollId: groupPollId } : skipToken);
  const header = <Header hasBackButton title={t("create.title")} />;

  if (wasLimitReached && remainingCount === 0) {
    return (
      <Screen isScrollable header={header}>
        <UpgradePrompt limitName="polls" />
        <PlanComparison highlightedLimitName="polls" />
      </Screen>
    );
  }
  if (groupPollId && !group.data) {
    return (
      <Screen isScrollable header={header}>
        {group.error ? (
          <ErrorState error={group.error} onRetry={group.refetch} />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }
  return (
    <PollForm header={header} initialTitle={title} initialInvitees={group.data?.invitees ?? []} />
  );
}
