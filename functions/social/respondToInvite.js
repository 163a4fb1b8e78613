import { AppError } from "@backrow/domain/errors";
import { assertAccountExists } from "../common/callable.js";
import { applyPollInviteResponse } from "../polls/membership.js";
import { addListMember } from "./listInvites.js";

/** Accepts or declines the caller's pending invite. Repeating the same answer changes nothing. */
export async function respondToInvite({ firestore }, { userId, input: { inviteId, isAccepted } }) {
  const newStatus = isAccepted ? "accepted" : "declined";
  await firestore.runTransaction(async (transaction) => {
    const [user, invite] = await transaction.getAll(
      firestore.doc(`users/${userId}`),
      firestore.doc(`invites/${inviteId}`),
    );
    assertAccountExists(user.data(), userId);
    if (invite.get("toId") !== userId) {
      throw new AppError("invite-not-found", `User ${userId} has no invite ${inviteId}`);
    }
    const { listId, pollId, status } = invite.data();
    if (status === newStatus) {
      return;
    }
    if (status !== "pending") {
      throw new AppError("invite-answered", `Invite ${inviteId} is already ${status}`);
    }

    if (pollId) {
      await applyPollInviteResponse(transaction, { firestore, pollId, userId, isAccepted });
    } else if (isAccepted) {
      await addListMember(transaction, firestore, { listId, userId });
    }
    transaction.update(invite.ref, { status: newStatus });
  });
}
