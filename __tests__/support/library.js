import { getListId, getListPath } from "@backrow/domain/paths";
import { FieldValue } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import { applyMutations as applyMutationsInContext } from "../../dev/seed/applyMutations.js";
import { createUniqueAccount } from "../../dev/seed/createAccount.js";
import { getQuotaPeriod } from "../../functions/common/quota.js";
import { adminContext, adminFirestore } from "./admin.js";

/** Ids of titles in the sample catalog. */
export const ALIEN_ID = "omdb:tt0078748";
export const HEAT_ID = "omdb:tt0113277";
export const JAWS_ID = "omdb:tt0073195";

/** Returns an account without a signed-in client, for tests that call handlers in this process. */
export function createServerUser(overrides) {
  return createUniqueAccount(adminContext, overrides);
}

/** Applies mutations on the server as user, and returns the codes of those that it refused. */
export function applyMutations(user, mutations, context = adminContext) {
  return applyMutationsInContext(context, user.uid, mutations);
}

/** Creates a custom list whose items are in the order of titleIds, and returns its id. */
export async function createCustomList(owner, options = {}) {
  const { name = "Movie night", members = [], titleIds = [] } = options;
  const visibility = options.visibility ?? (members.length > 0 ? "collaborative" : "private");
  const listId = getListId(owner.uid, randomUUID());
  await applyMutations(owner, [
    { type: "createList", listId, name, visibility },
    ...titleIds.map((titleId, index) => ({
      type: "addListItem",
      listId,
      titleId,
      position: index * 1000,
    })),
  ]);
  await adminFirestore.doc(getListPath(listId)).update({
    memberIds: [owner, ...members].map((user) => user.uid),
    updatedAt: FieldValue.serverTimestamp(),
  });
  return listId;
}

/** Returns the ids of a list's titles on the server, in list order. */
export async function readListTitleIds(listId) {
  const items = await adminFirestore
    .collection(`${getListPath(listId)}/items`)
    .orderBy("position")
    .get();
  return items.docs.map((item) => item.id);
}

export function setSwipeCount(user, count, at = Date.now()) {
  const period = getQuotaPeriod({ usage: { swipes: [] }, quotaName: "swipes", user, at });
  return adminFirestore.doc(`usage/${user.uid}`).update({ swipes: [{ ...period, count }] });
}
