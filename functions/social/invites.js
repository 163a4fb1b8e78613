import { AppError } from "@backrow/domain/errors";
import { MAX_INVITES_PER_HOUR, getInviteId, getNotificationPath } from "@backrow/domain/social";
import { millisecondsInHour } from "date-fns/constants";
import { difference } from "es-toolkit";
import { readDocument } from "../common/documents.js";
import { notifyUsers } from "./notify.js";
import { readRelationship } from "./relationship.js";

/** Returns those of toIds that follow fromId or that fromId follows, with no block between them. */
export async function filterInvitableIds(transaction, { firestore }, { fromId, toIds }) {
  const relationships = await Promise.all(
    toIds.map((toId) => readRelationship(transaction, firestore, fromId, toId)),
  );
  return toIds.filter((toId, index) => {
    const { canInteract, follow, reverseFollow } = relationships[index];
    return canInteract && (follow || reverseFollow);
  });
}

/** One code covers every refusal, so that the sender cannot detect a block. */
async function assertCanInvite(transaction, context, { fromId, toIds }) {
  const invitableIds = await filterInvitableIds(transaction, context, { fromId, toIds });
  const [toId] = difference(toIds, invitableIds);
  if (toId) {
    throw new AppError("invite-not-allowed", `User ${fromId} cannot invite user ${toId}`, { toId });
  }
}

/** Returns the rate-limit window with inviteCount more invites, or throws "invites-limit". */
function spendInvites(storedWindow, inviteCount, now) {
  const isOpen = storedWindow !== undefined && now < storedWindow.resetsAt;
  const { count, resetsAt } = isOpen
    ? storedWindow
    : { count: 0, resetsAt: now + millisecondsInHour };
  if (count + inviteCount > MAX_INVITES_PER_HOUR) {
    throw new AppError(
      "invites-limit",
      `${count + inviteCount} invites exceed the limit of ${MAX_INVITES_PER_HOUR} per hour`,
      { resetsAt },
    );
  }
  return { count: count + inviteCount, resetsAt };
}

/**
 * Checks and writes a pending invite to a list or a poll for each of toIds. subject is the list's
 * name or the poll's question. It reads and then writes, so it belongs between the transaction's
 * other reads and its other writes.
 */
export async function createInvites(
  transaction,
  context,
  { fromId, toIds, subject, listId = null, pollId = null },
) {
  const { firestore, getNow } = context;
  const createdAt = getNow();
  const rateLimit = await transaction.get(firestore.doc(`users/${fromId}/rateLimits/invites`));
  const rateWindow = spendInvites(rateLimit.data(), toIds.length, createdAt);
  await assertCanInvite(transaction, context, { fromId, toIds });

  transaction.set(rateLimit.ref, rateWindow);
  for (const toId of toIds) {
    const inviteId = getInviteId(listId ?? pollId, toId);
    transaction.set(firestore.doc(`invites/${inviteId}`), {
      listId,
      pollId,
      fromId,
      toId,
      subject,
      status: "pending",
      createdAt,
    });
    // The notification of an earlier invite with this id would suppress the new one.
    transaction.delete(firestore.doc(getNotificationPath(toId, inviteId)));
  }
}

function notifyInvitee(context, invite) {
  const { id, listId, pollId, subject, status } = invite;
  const inviteRef = context.firestore.doc(`invites/${id}`);
  return notifyUsers(context, {
    recipientIds: [invite.toId],
    id,
    type: listId ? "listInvite" : "pollInvite",
    actorId: invite.fromId,
    at: invite.createdAt,
    listId,
    pollId,
    subject,
    status,
    isCurrent: async (transaction) =>
      (await transaction.get(inviteRef)).get("status") === "pending",
  });
}

/** Makes the recipient's notification, which shares the invite's id, match the invite's state. */
export async function syncInviteNotification(context, { inviteId }) {
  const { firestore } = context;
  const invitePath = `invites/${inviteId}`;
  const invite = await readDocument(firestore, invitePath);
  if (invite?.status === "pending") {
    await notifyInvitee(context, invite);
    return;
  }
  const toId = inviteId.split("_").at(-1);
  await firestore.runTransaction(async (transaction) => {
    const [currentInvite, notification] = await transaction.getAll(
      firestore.doc(invitePath),
      firestore.doc(getNotificationPath(toId, inviteId)),
    );
    if (!currentInvite.exists) {
      transaction.delete(notification.ref);
    } else if (notification.exists) {
      const status = currentInvite.get("status");
      transaction.update(notification.ref, { status, isRead: status !== "pending" });
    }
  });
}
