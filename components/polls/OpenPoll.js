import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePollDeadline } from "../../hooks/usePollDeadline";
import { findResponse, getPendingUsers } from "../../utils/pollResponses";
import { formatHost } from "../../utils/pollText";
import { Header } from "../common/Header";
import { Notice } from "../common/Notice";
import { OfflineBar } from "../common/OfflineBar";
import { Screen } from "../common/Screen";
import { GamePickCard } from "../game/GamePickCard";
import { Leaderboard } from "../game/Leaderboard";
import { ClosePollButton } from "./ClosePollButton";
import { PollInviteActions } from "./PollInviteActions";
import { PollSummary } from "./PollSummary";
import { TieRule } from "./TieRule";
import { VoteBallot } from "./VoteBallot";

export function OpenPoll({ poll, responses }) {
  const { t } = useTranslation("polls");
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const isDue = usePollDeadline(poll);
  const isDisabled = isDue || !isOnline;
  const pendingUsers = getPendingUsers(poll, responses);

  function renderFooter() {
    if (!isOnline) return <OfflineBar message={t("offline")} />;
    if (isDue) return <Notice icon="hourglass-outline" message={t("detail.deciding")} />;
    if (poll.hostId === userId) {
      return <ClosePollButton pollId={poll.id} pendingCount={pendingUsers.length} />;
    }
    return poll.memberIds.includes(userId) ? null : <PollInviteActions poll={poll} />;
  }

  return (
    <Screen
      isScrollable
      header={
        <Header
          hasBackButton
          title={t(`modes.${poll.mode}.title`)}
          subtitle={formatHost(poll, userId)}
        />
      }
      footer={renderFooter()}
    >
      <PollSummary poll={poll} pendingUsers={pendingUsers} />
      {poll.mode === "vote" ? (
        <VoteBallot poll={poll} votes={responses} isDisabled={isDisabled} />
      ) : (
        <>
          <GamePickCard
            poll={poll}
            entry={findResponse(responses, userId)}
            isDisabled={isDisabled}
          />
          <Leaderboard poll={poll} entries={responses} />
        </>
      )}
      <TieRule mode={poll.mode} />
    </Screen>
  );
}
