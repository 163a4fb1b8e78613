import { getNotificationPath } from "@backrow/domain/social";
import { getUserSummary } from "@backrow/domain/users";
import { getDocument } from "../common/documents.js";
import { sendPush, shouldPush } from "./push.js";
import { readRelationship } from "./relationship.js";

/** Returns the actor as the recipient sees them, or null when a block or a deletion separates them. */
async function readSender(transaction, firestore, recipientId, actorId) {
  if (actorId === null) {
    return { actor: null, isFollowingActor: false };
  }
  const [relationship, profile] = await Promise.all([
    readRelationship(transaction, firestore, recipientId, actorId),
    transaction.get(firestore.doc(`profiles/${actorId}`)),
  ]);
  if (!relationship.canInteract) {
    return null;
  }
  return {
    actor: getUserSummary(getDocument(profile)),
    isFollowingActor: Boolean(relationship.follow),
  };
}

async function notifyUser(context, recipientId, { id, isCurrent, ...fields }) {
  const { firestore, getNow } = context;
  const notificationRef = firestore.doc(getNotificationPath(recipientId, id));

  const delivery = await firestore.runTransaction(async (transaction) => {
    const [recipient, existingNotification] = await transaction.getAll(
      firestore.doc(`users/${recipientId}`),
      notificationRef,
    );
    if (!recipient.exists || existingNotification.exists || !(await isCurrent(transaction))) {
      return null;
    }
    const sender = await readSender(transaction, firestore, recipientId, fields.actorId);
    if (!sender) {
      return null;
    }
    const notification = { at: getNow(), ...fields, actor: sender.actor, isRead: false };
    transaction.create(notificationRef, notification);
    return {
      notification: { ...notification, id },
      toggles: recipient.get("notifications"),
      isFollowingActor: sender.isFollowingActor,
    };
  });

  if (delivery && shouldPush(delivery)) {
    await sendPush(context, recipientId, delivery.notification);
  }
}

/**
 * Writes the notification `{ id, type, actorId, ...fields }` to each recipient's inbox and pushes
 * it, once per id. `isCurrent(transaction)` can cancel it when its cause no longer exists.
 */
export async function notifyUsers(
  context,
  { recipientIds, actorId = null, isCurrent = () => true, ...notification },
) {
  await Promise.all(
    recipientIds.map((recipientId) =>
      notifyUser(context, recipientId, { ...notification, actorId, isCurrent }),
    ),
  );
}
