import { differenceInCalendarDays } from "date-fns";

/**
 * Returns the route for a notification or the data of its push, or null for an invite to something
 * that the user cannot read: a list before accepting, or anything after declining.
 */
export function getNotificationRoute({ type, status, actorId, activityId, listId, pollId }) {
  switch (type) {
    case "follow":
      return { name: "FriendProfile", params: { userId: actorId } };
    case "comment":
      return { name: "Thread", params: { activityId } };
    case "listInvite":
      return status === "accepted" ? { name: "ListDetail", params: { listId } } : null;
    default:
      return status === "declined" ? null : { name: "PollDetail", params: { pollId } };
  }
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
