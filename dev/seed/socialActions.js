import { getFollowPath, getInviteId, getNotificationPath } from "@backrow/domain/social";
import { Timestamp } from "firebase-admin/firestore";
import { inviteToList } from "../../functions/social/listInvites.js";

/** A notification is its trigger's last write, so the action's other effects exist by then. */
function waitForNotification({ firestore }, userId, notificationId) {
  const notificationRef = firestore.doc(getNotificationPath(userId, notificationId));
  return new Promise((resolve, reject) => {
    const unsubscribe = notificationRef.onSnapshot((notification) => {
      if (notification.exists) {
        unsubscribe();
        resolve();
      }
    }, reject);
  });
}

export async function followUser(context, { uid: followerId }, { uid: followeeId }) {
  const createdAt = Timestamp.fromMillis(context.getNow());
  await context.firestore
    .doc(getFollowPath(followerId, followeeId))
    .set({ followerId, followeeId, createdAt });
  await waitForNotification(context, followeeId, `follow_${followerId}`);
}

export async function postComment(context, { uid: authorId }, { activityId, text }) {
  const event = await context.firestore.doc(`activity/${activityId}`).get();
  const at = Timestamp.fromMillis(context.getNow());
  const comment = await event.ref.collection("comments").add({ activityId, authorId, text, at });
  if (event.get("actorId") !== authorId) {
    await waitForNotification(context, event.get("actorId"), `comment_${authorId}_${comment.id}`);
  }
}

export async function sendListInvite(context, owner, { listId, invitee }) {
  await inviteToList(context, { userId: owner.uid, input: { listId, toIds: [invitee.uid] } });
  await waitForNotification(context, invitee.uid, getInviteId(listId, invitee.uid));
}
