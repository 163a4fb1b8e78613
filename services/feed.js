import { AppError } from "@backrow/domain/errors";
import { getCommentPath } from "@backrow/domain/social";
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  orderBy,
  query,
  serverTimestamp,
  where,
} from "firebase/firestore";
import { callFunction } from "./callFunction";
import { subscribeToDocument } from "./firestore";

export function createFeedQuery({ firestore }, userId) {
  return query(collection(firestore, `users/${userId}/feed`), orderBy("at", "desc"));
}

export function createUserEventsQuery({ firestore }, userId) {
  return query(
    collection(firestore, "activity"),
    where("actorId", "==", userId),
    orderBy("at", "desc"),
  );
}

export function createCommentsQuery({ firestore }, activityId) {
  return query(collection(firestore, `activity/${activityId}/comments`), orderBy("at", "desc"));
}

export function subscribeToEvent({ firestore }, activityId, onData, onError) {
  return subscribeToDocument(doc(firestore, "activity", activityId), onData, onError);
}

export async function addComment({ firestore }, { activityId, authorId, text }) {
  const comment = { activityId, authorId, text, at: serverTimestamp() };
  try {
    await addDoc(collection(firestore, `activity/${activityId}/comments`), comment);
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    throw new AppError(
      "comment-not-allowed",
      `The rules denied a comment on activity ${activityId}`,
    );
  }
}

/** An author deletes their comment directly. The event's owner goes through the server. */
export function deleteComment(firebase, { userId, comment: { id, activityId, authorId } }) {
  return authorId === userId
    ? deleteDoc(doc(firebase.firestore, getCommentPath(activityId, id)))
    : callFunction(firebase, "deleteComment", { activityId, commentId: id });
}
