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

  function getHeading() {
    if (isDisabled) return { title: t("votes.soFar") };
    if (ownVote) return { title: t("votes.done"), subtitle: t("votes.doneHint") };
    const isMember = poll.memberIds.includes(userId);
    return { title: t("votes.cast"), subtitle: t(isMember ? "votes.castHint" : "votes.joinHint") };
  }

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
      <SectionHeader {...getHeading()} />
      <VoteTally
        poll={poll}
        votes={votes}
        selectedTitleId={pendingTitleId ?? ownVote?.titleId}
        onVote={isDisabled || isResponding ? undefined : castVote}
      />
    </>
  );
}
