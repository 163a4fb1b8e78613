import { COVER_TITLE_COUNT } from "@backrow/domain/lists";
import { getListPath } from "@backrow/domain/paths";
import { sortBy, sumBy } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";

function getItemsQuery(firestore, listId) {
  return firestore.collection(`${getListPath(listId)}/items`).orderBy("position");
}

/** Returns the list's itemCount and coverTitles after itemChanges, each `{ path, before, after }`. */
export async function computeListSummary(firestore, transaction, { listId, list, itemChanges }) {
  // Each changed item that already existed can vacate one of the first positions.
  const readCount = COVER_TITLE_COUNT + itemChanges.filter(({ before }) => before).length;
  const firstItems = await transaction.get(getItemsQuery(firestore, listId).limit(readCount));
  const changedPaths = new Set(itemChanges.map(({ path }) => path));
  const items = [
    ...firstItems.docs.filter(({ ref }) => !changedPaths.has(ref.path)).map((item) => item.data()),
    ...itemChanges.map(({ after }) => after).filter(Boolean),
  ];
  const countChange = sumBy(itemChanges, ({ before, after }) => (after ? 1 : 0) - (before ? 1 : 0));
  return {
    itemCount: list.itemCount + countChange,
    coverTitles: sortBy(items, ["position"])
      .slice(0, COVER_TITLE_COUNT)
      .map((item) => item.title),
  };
}

/** Recomputes itemCount and coverTitles after items were written outside syncMutations. */
export async function refreshListSummary(firestore, listId) {
  const items = getItemsQuery(firestore, listId);
  await firestore.runTransaction(async (transaction) => {
    const total = await transaction.get(items.count());
    const firstItems = await transaction.get(items.limit(COVER_TITLE_COUNT));
    transaction.update(firestore.doc(getListPath(listId)), {
      itemCount: total.data().count,
      coverTitles: firstItems.docs.map((item) => item.get("title")),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
