import { useIsFocused } from "@react-navigation/native";
import { difference } from "es-toolkit";
import { useEffect, useState } from "react";
import { useGetUnreadIdsQuery, useMarkNotificationsReadMutation } from "../store/inboxApi";
import { useIsOnline } from "./useIsOnline";

/**
 * Marks every notification read while the screen has focus. Returns the ids that were unread at
 * some point of this visit, so that they stay highlighted.
 */
export function useNewNotificationIds() {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { data: unreadIds } = useGetUnreadIdsQuery();
  const [markNotificationsRead, { isError }] = useMarkNotificationsReadMutation();
  const [newIds, setNewIds] = useState([]);

  const addedIds = difference(unreadIds ?? [], newIds);
  if (addedIds.length > 0) {
    setNewIds([...newIds, ...addedIds]);
  }

  // A refused write makes the notifications unread again, so retrying it would loop.
  const canMarkRead = isFocused && isOnline && !isError;
  useEffect(() => {
    if (canMarkRead && unreadIds?.length > 0) {
      markNotificationsRead(unreadIds);
    }
  }, [canMarkRead, unreadIds, markNotificationsRead]);

  return newIds;
}
