import { getNotificationPath } from "@backrow/domain/social";
import { collection, doc, limit, orderBy, query, where, writeBatch } from "firebase/firestore";
import { subscribeToDocuments } from "./firestore";

/** One more than the largest count that a badge spells out. */
const MAX_UNREAD_COUNT = 100;

function getInbox({ firestore }, userId) {
  return collection(firestore, `users/${userId}/inbox`);
}

export function createInboxQuery(firebase, userId) {
  return query(getInbox(firebase, userId), orderBy("at", "desc"));
}

export function subscribeToUnreadIds(firebase, userId, onData, onError) {
  return subscribeToDocuments(
    query(getInbox(firebase, userId), where("isRead", "==", false), limit(MAX_UNREAD_COUNT)),
    (notifications) => onData(notifications.map((notification) => notification.id)),
    onError,
  );
}

export function markNotificationsRead({ firestore }, { userId, notificationIds }) {
  const batch = writeBatch(firestore);
  for (const notificationId of notificationIds) {
    batch.update(doc(firestore, getNotificationPath(userId, notificationId)), { isRead: true });
  }
  return batch.commit();
}
