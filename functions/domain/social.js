import { z } from "zod";
import { listIdSchema } from "./lists.js";
import { textSchema } from "./text.js";
import { userIdSchema } from "./users.js";

export const MAX_COMMENT_LENGTH = 500;
export const MAX_LIST_MEMBER_COUNT = 50;
export const MAX_INVITES_PER_HOUR = 200;

export const REPORT_REASONS = ["spam", "harassment", "inappropriate", "spoiler", "other"];

const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w:-]{0,399}$/);

export const commentSchema = z.object({ text: textSchema.min(1).max(MAX_COMMENT_LENGTH) });

export const commentDeletionSchema = z.object({
  activityId: documentIdSchema,
  commentId: documentIdSchema,
});

export const listInviteSchema = z.object({
  listId: listIdSchema,
  toIds: z
    .array(userIdSchema)
    .min(1)
    .max(MAX_LIST_MEMBER_COUNT - 1),
});

export const inviteResponseSchema = z.object({
  inviteId: documentIdSchema,
  isAccepted: z.boolean(),
});

export const inviteCancellationSchema = z.object({ listId: listIdSchema, toId: userIdSchema });

export const pushTokenSchema = z.object({ token: z.string().min(1).max(4096) });

export function getFollowPath(followerId, followeeId) {
  return `follows/${followerId}_${followeeId}`;
}

export function getBlockPath(blockerId, blockedId) {
  return `blocks/${blockerId}_${blockedId}`;
}

/** targetId is the id of a list or a poll. */
export function getInviteId(targetId, toId) {
  return `${targetId}_${toId}`;
}

export function getCommentPath(activityId, commentId) {
  return `activity/${activityId}/comments/${commentId}`;
}

/** A comment's id is unique only within its event, so a report names both. */
export function getCommentTargetId({ activityId, id }) {
  return `${activityId}/comments/${id}`;
}

export function getNotificationPath(userId, notificationId) {
  return `users/${userId}/inbox/${notificationId}`;
}

export function getReviewActivityId(reviewId) {
  return `reviewed_${reviewId}`;
}
