import { AppError } from "@backrow/domain/errors";
import { getListPath } from "@backrow/domain/paths";
import { MAX_LIST_MEMBER_COUNT, getInviteId } from "@backrow/domain/social";
import { difference, union, uniq } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { getDocument } from "../common/documents.js";
import { createInvites } from "./invites.js";

function assertCanShareList(list, listId, userId) {
  if (list?.ownerId !== userId) {
    throw new AppError("list-not-found", `User ${userId} owns no list ${listId}`);
  }
  if (list.visibility !== "collaborative") {
    throw new AppError(
      "list-not-collaborative",
      `visibility of list ${listId} must be collaborative, found ${list.visibility}`,
    );
  }
}

function assertMemberCount(listId, memberCount) {
  if (memberCount > MAX_LIST_MEMBER_COUNT) {
    throw new AppError(
      "list-members-limit",
      `${memberCount} members exceed the limit of ${MAX_LIST_MEMBER_COUNT} for list ${listId}`,
      { limit: MAX_LIST_MEMBER_COUNT },
    );
  }
}

/** Invites toIds to the caller's collaborative list. Members and pending invitees are skipped. */
export async function inviteToList(context, { userId, input: { listId, toIds } }) {
  const { firestore } = context;
  const pendingInvites = await firestore
    .collection("invites")
    .where("listId", "==", listId)
    .where("status", "==", "pending")
    .get();
  const inviteeIds = pendingInvites.docs.map((invite) => invite.get("toId"));

  await firestore.runTransaction(async (transaction) => {
    const list = getDocument(await transaction.get(firestore.doc(getListPath(listId))));
    assertCanShareList(list, listId, userId);

    const existingIds = union(list.memberIds, inviteeIds);
    const newIds = difference(uniq(toIds), existingIds);
    // Pending invites count as members, so that each of them can still be accepted.
    assertMemberCount(listId, existingIds.length + newIds.length);
    await createInvites(transaction, context, {
      fromId: userId,
      toIds: newIds,
      listId,
      subject: list.name,
    });
  });
}

/** Deletes the caller's pending invite. An answered or missing invite is left as it is. */
export async function cancelListInvite({ firestore }, { userId, input: { listId, toId } }) {
  await firestore.runTransaction(async (transaction) => {
    const invite = await transaction.get(firestore.doc(`invites/${getInviteId(listId, toId)}`));
    if (invite.get("fromId") === userId && invite.get("status") === "pending") {
      transaction.delete(invite.ref);
    }
  });
}

export async function addListMember(transaction, firestore, { listId, userId }) {
  const list = await transaction.get(firestore.doc(getListPath(listId)));
  if (list.get("visibility") !== "collaborative") {
    throw new AppError("invite-not-found", `List ${listId} is deleted or no longer collaborative`);
  }
  // Concurrent inviteToList calls do not count each other's invites.
  assertMemberCount(listId, union(list.get("memberIds"), [userId]).length);
  transaction.update(list.ref, {
    memberIds: FieldValue.arrayUnion(userId),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
