import { differenceInCalendarDays } from "date-fns";

/** Returns the route that a notification, or the data of its push, opens. */
export function getNotificationRoute({ type, status, actorId, activityId, listId, pollId }) {
  if (pollId) {
    return { name: "PollDetail", params: { pollId } };
  }
  if (type === "comment") {
    return { name: "Thread", params: { activityId } };
  }
  if (type === "follow") {
    return { name: "FriendProfile", params: { userId: actorId } };
  }
  // An invitee cannot read a list before accepting, which they do in the inbox.
  return status === "accepted" ? { name: "ListDetail", params: { listId } } : { name: "Inbox" };
}

function getSectionName(at, now) {
  const dayCount = differenceInCalendarDays(now, at);
  if (dayCount <= 0) return "today";
  if (dayCount === 1) return "yesterday";
  return dayCount < 7 ? "lastWeek" : "earlier";
}

/** Returns the rows for notifications, which are newest first, with a heading before each section. */
export function buildInboxRows(notifications, now) {
  const sectionNames = notifications.map(({ at }) => getSectionName(at, now));
  return notifications.flatMap((notification, index) => {
    const row = { type: "notification", id: notification.id, notification };
    const startsSection = sectionNames[index] !== sectionNames[index - 1];
    return startsSection ? [{ type: "heading", id: sectionNames[index] }, row] : [row];
  });
}
