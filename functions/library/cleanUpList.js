import { getListPath } from "@backrow/domain/paths";
import { deleteQueryResults, writeInBatches } from "../common/documents.js";

/**
 * Makes a list's events, invites and items agree with `list`, which is null after deletion. They
 * are too many for the sync transaction, so this runs after it, and again when a batch is replayed.
 */
export async function cleanUpList(firestore, listId, list) {
  const events = firestore.collection("activity").where("listId", "==", listId);
  if (list?.visibility !== "public") {
    await deleteQueryResults(events);
  } else if (list.kind === "custom") {
    const { docs } = await events.select("listName").get();
    const outdatedEvents = docs.filter((event) => event.get("listName") !== list.name);
    await writeInBatches(firestore, outdatedEvents, (batch, { ref }) =>
      batch.update(ref, { listName: list.name }),
    );
  }
  if (list?.visibility !== "collaborative") {
    await deleteQueryResults(firestore.collection("invites").where("listId", "==", listId));
  }
  if (!list) {
    await deleteQueryResults(firestore.collection(`${getListPath(listId)}/items`));
  }
}
