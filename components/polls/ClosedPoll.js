import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { formatDateTime } from "../../utils/format";
import { findResponse } from "../../utils/pollResponses";
import { formatQuestion, formatWinningResult } from "../../utils/pollText";
import { Header } from "../common/Header";
import { Screen } from "../common/Screen";
import { SectionHeader } from "../common/SectionHeader";
import { Leaderboard } from "../game/Leaderboard";
import { WhereToWatch } from "../title/WhereToWatch";
import { LogWinnerButton } from "./LogWinnerButton";
import { NoWinnerBanner } from "./NoWinnerBanner";
import { SameGroupCard } from "./SameGroupCard";
import { TieRule } from "./TieRule";
import { VoteTally } from "./VoteTally";
import { WinnerBanner } from "./WinnerBanner";

export function ClosedPoll({ poll, responses }) {
  const { t } = useTranslation("polls");
  const { userId } = useAccount();
  const { winnerTitle, mode } = poll;

  return (
    <Screen
      isScrollable
      header={
        <Header
          hasBackButton
          title={t(`modes.${mode}.title`)}
          subtitle={t("detail.closedAt", { time: formatDateTime(poll.closesAt) })}
        />
      }
      footer={winnerTitle && <LogWinnerButton title={winnerTitle} closedAt={poll.closesAt} />}
    >
      {winnerTitle ? (
        <>
          <WinnerBanner
            title={winnerTitle}
            question={formatQuestion(poll)}
            result={formatWinningResult(poll, responses, userId)}
          />
          <WhereToWatch titleId={winnerTitle.id} />
        </>
      ) : (
        <NoWinnerBanner poll={poll} />
      )}
      {mode === "vote" ? (
        <>
          <SectionHeader title={t("votes.final")} />
          <VoteTally
            poll={poll}
            votes={responses}
            selectedTitleId={findResponse(responses, userId)?.titleId}
          />
        </>
      ) : (
        <Leaderboard poll={poll} entries={responses} />
      )}
      <TieRule mode={mode} />
      {poll.participants.length > 1 && <SameGroupCard poll={poll} />}
    </Screen>
  );
}
