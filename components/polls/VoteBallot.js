import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { usePollInvite } from "../../hooks/usePollInvite";
import { playHaptic } from "../../services/haptics";
import { useSaveVoteMutation } from "../../store/pollsApi";
import { findResponse } from "../../utils/pollResponses";
import { SectionHeader } from "../common/SectionHeader";
import { showErrorToast } from "../common/toast";
import { VoteTally } from "./VoteTally";

export function VoteBallot({ poll, votes, isDisabled }) {
  const { t } = useTranslation("polls");
  const { userId } = useAccount();
  const { joinPoll, isResponding } = usePollInvite(poll);
  const [saveVote] = useSaveVoteMutation();
  // An invitee's vote reaches the listener only after they have joined.
  const [pendingTitleId, setPendingTitleId] = useState(null);
  const ownVote = findResponse(votes, userId);
  const hint = poll.memberIds.includes(userId) ? t("votes.castHint") : t("votes.joinHint");

  async function castVote(titleId) {
    playHaptic("impact");
    setPendingTitleId(titleId);
    await joinPoll()
      .then(() => saveVote({ pollId: poll.id, titleId }).unwrap())
      .catch(showErrorToast);
    setPendingTitleId(null);
  }

  return (
    <>
      <SectionHeader
        title={ownVote ? t("votes.done") : t("votes.cast")}
        subtitle={ownVote ? t("votes.doneHint") : hint}
      />
      <VoteTally
        poll={poll}
        votes={votes}
        selectedTitleId={pendingTitleId ?? ownVote?.titleId}
        onVote={isDisabled || isResponding ? undefined : castVote}
      />
    </>
  );
}
