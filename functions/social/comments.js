import { AppError } from "@backrow/domain/errors";
import { getCommentPath } from "@backrow/domain/social";
import { uniq, without } from "es-toolkit";
import { GrpcStatus, Timestamp } from "firebase-admin/firestore";
import { deleteQueryResults, readDocument } from "../common/documents.js";
import { notifyUsers } from "./notify.js";

/** The authors of this many preceding comments are notified of a new one. */
const PRECEDING_COMMENT_COUNT = 10;

/** Counts the comments instead of incrementing, so a repeated delivery changes nothing. */
async function updateCommentCount(firestore, activityId) {
  const eventRef = firestore.doc(`activity/${activityId}`);
  try {
    await firestore.runTransaction(async (transaction) => {
      const comments = await transaction.get(eventRef.collection("comments").count());
      // Reading the event first would make the triggers of simultaneous comments contend for it.
      transaction.update(eventRef, { commentCount: comments.data().count });
    });
  } catch (error) {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  }
}

async function notifyThread(context, event, comment) {
  const precedingComments = await comment.ref.parent
    .orderBy("at", "desc")
    .startAfter(comment)
    .limit(PRECEDING_COMMENT_COUNT)
    .get();
  const authorIds = precedingComments.docs.map((snapshot) => snapshot.get("authorId"));
  const { authorId, text, at } = comment.data();
  await notifyUsers(context, {
    recipientIds: without(uniq([event.get("actorId"), ...authorIds]), authorId),
    id: `comment_${authorId}_${comment.id}`,
    type: "comment",
    actorId: authorId,
    at: at.toMillis(),
    activityId: event.id,
    ownerId: event.get("actorId"),
    commentPath: comment.ref.path,
    title: event.get("title"),
    text,
    isCurrent: async (transaction) => (await transaction.get(comment.ref)).exists,
  });
}

/** Makes the event's commentCount and the comment's notifications match the comment's state. */
export async function syncComment(context, { activityId, commentId }) {
  const { firestore } = context;
  const commentPath = getCommentPath(activityId, commentId);
  await updateCommentCount(firestore, activityId);

  const [event, comment] = await firestore.getAll(
    firestore.doc(`activity/${activityId}`),
    firestore.doc(commentPath),
  );
  if (event.exists && comment.exists) {
    await notifyThread(context, event, comment);
  } else {
    await deleteQueryResults(
      firestore.collectionGroup("inbox").where("commentPath", "==", commentPath),
    );
  }
}

/**
 * Deletes a deleted event's comments, whose own trigger then deletes their notifications. An event
 * created again under the same id keeps the comments written since.
 */
export async function deleteEventComments({ firestore }, { activityId }) {
  const event = await firestore.doc(`activity/${activityId}`).get();
  const cutoffTime = event.exists ? Timestamp.fromMillis(event.get("at")) : event.readTime;
  await deleteQueryResults(event.ref.collection("comments").where("at", "<", cutoffTime));
}

/** Deletes a comment on the caller's own event. An author deletes their comment directly. */
export async function deleteComment({ firestore }, { userId, input: { activityId, commentId } }) {
  const event = await readDocument(firestore, `activity/${activityId}`);
  if (event?.actorId !== userId) {
    throw new AppError("activity-not-found", `User ${userId} owns no activity ${activityId}`);
  }
  await firestore.doc(getCommentPath(activityId, commentId)).delete();
}
