import { getBlockPath, getFollowPath } from "@backrow/domain/social";
import { deleteQueryResults } from "../common/documents.js";
import { respondToInvite } from "./respondToInvite.js";

/** Declines the pending invites that fromId sent to toId, and deletes fromId's notifications. */
async function clearInbox(context, { fromId, toId }) {
  const { firestore } = context;
  const pendingInvites = await firestore
    .collection("invites")
    .where("fromId", "==", fromId)
    .where("toId", "==", toId)
    .where("status", "==", "pending")
    .get();
  for (const invite of pendingInvites.docs) {
    await respondToInvite(context, {
      userId: toId,
      input: { inviteId: invite.id, isAccepted: false },
    });
  }
  await deleteQueryResults(
    firestore.collection(`users/${toId}/inbox`).where("actorId", "==", fromId),
  );
}

/** Removes the follows, invites and notifications between two users, if the block still exists. */
export async function applyBlock(context, { blockerId, blockedId }) {
  const { firestore } = context;
  const isBlocked = await firestore.runTransaction(async (transaction) => {
    const block = await transaction.get(firestore.doc(getBlockPath(blockerId, blockedId)));
    if (block.exists) {
      transaction.delete(firestore.doc(getFollowPath(blockerId, blockedId)));
      transaction.delete(firestore.doc(getFollowPath(blockedId, blockerId)));
    }
    return block.exists;
  });

  if (isBlocked) {
    await clearInbox(context, { fromId: blockedId, toId: blockerId });
    await clearInbox(context, { fromId: blockerId, toId: blockedId });
  }
}
