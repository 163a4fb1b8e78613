import { AppError } from "@backrow/domain/errors";
import { collection, doc, orderBy, query, setDoc, where } from "firebase/firestore";
import { subscribeToDocument, subscribeToDocuments } from "./firestore";

/** Open polls come soonest to close first, and closed polls most recently closed first. */
export function createPollsQuery({ firestore }, { userId, state }) {
  return query(
    collection(firestore, "polls"),
    where("participantIds", "array-contains", userId),
    where("state", "==", state),
    orderBy("closesAt", state === "open" ? "asc" : "desc"),
  );
}

export function subscribeToPoll({ firestore }, pollId, onData, onError) {
  return subscribeToDocument(doc(firestore, "polls", pollId), onData, onError);
}

/** A poll's responses are its votes or its game entries, by mode. */
export function subscribeToResponses({ firestore }, { pollId, mode }, onData, onError) {
  const collectionId = mode === "vote" ? "votes" : "gameEntries";
  return subscribeToDocuments(
    collection(firestore, "polls", pollId, collectionId),
    onData,
    onError,
  );
}

export async function saveVote({ firestore }, { pollId, userId, titleId }) {
  try {
    await setDoc(doc(firestore, "polls", pollId, "votes", userId), { pollId, userId, titleId });
  } catch (error) {
    // The only rule that a member's vote for a candidate can fail is the closing time.
    if (error.code === "permission-denied") {
      throw new AppError("poll-closed", `polls/${pollId} refused the vote of ${userId}`);
    }
    throw error;
  }
}
