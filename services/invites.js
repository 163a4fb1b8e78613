import { collection, query, where } from "firebase/firestore";
import { subscribeToDocuments } from "./firestore";

/** Listens to the ids of the users who have not answered fromId's invite to a list. */
export function subscribeToInviteeIds({ firestore }, { fromId, listId }, onData, onError) {
  return subscribeToDocuments(
    query(
      collection(firestore, "invites"),
      where("fromId", "==", fromId),
      where("listId", "==", listId),
      where("status", "==", "pending"),
    ),
    (invites) => onData(invites.map((invite) => invite.toId)),
    onError,
  );
}
