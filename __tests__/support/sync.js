import { readListItems } from "../../services/library/lists.js";
import { selectUserId } from "../../store/accountSlice.js";
import { selectPendingMutations } from "../../store/outboxSlice.js";
import { readAdminDocument } from "./admin.js";
import { waitUntil } from "./waitUntil.js";

export function readTitle(titleId) {
  return readAdminDocument(`titles/${titleId}`);
}

export function waitForEmptyOutbox(device, options) {
  return waitUntil(() => selectPendingMutations(device.store.getState()).length === 0, options);
}

/** Returns the ids of a list's titles as the device's screens show them. */
export async function readLocalTitleIds(device, listId) {
  const userId = selectUserId(device.store.getState());
  const items = await readListItems(device.services.database, { userId, listId, limit: 100 });
  return items.map((item) => item.titleId);
}
