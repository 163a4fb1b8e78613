import { getInviteId } from "@backrow/domain/social";
import { useRespondToInviteMutation } from "../store/invitesApi";
import { useAccount } from "./useAccount";

/** `joinPoll` does nothing for a member, so a vote or a pick can always call it first. */
export function usePollInvite(poll) {
  const { userId } = useAccount();
  const [respondToInvite, { isLoading }] = useRespondToInviteMutation();
  const inviteId = getInviteId(poll.id, userId);

  async function joinPoll() {
    if (!poll.memberIds.includes(userId)) {
      await respondToInvite({ inviteId, isAccepted: true }).unwrap();
    }
  }

  function declinePoll() {
    return respondToInvite({ inviteId, isAccepted: false }).unwrap();
  }

  return { joinPoll, declinePoll, isResponding: isLoading };
}
