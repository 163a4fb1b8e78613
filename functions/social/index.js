import {
  commentDeletionSchema,
  inviteCancellationSchema,
  inviteResponseSchema,
  listInviteSchema,
  pushTokenSchema,
} from "@backrow/domain/social";
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from "firebase-functions/v2/firestore";
import { defineCallable } from "../common/callable.js";
import { applyBlock } from "./blocks.js";
import { deleteComment, deleteEventComments, syncComment } from "./comments.js";
import { fanOutEvent, retractEvent } from "./feed.js";
import { applyFollow, applyUnfollow } from "./follows.js";
import { syncInviteNotification } from "./invites.js";
import { cancelListInvite, inviteToList } from "./listInvites.js";
import { registerPushToken, unregisterPushToken } from "./push.js";
import { respondToInvite } from "./respondToInvite.js";
import { refreshUserSummaries } from "./userSummaries.js";

/** A handler takes only ids from its event and reads the current state, so a retry is safe. */
function getTriggerOptions(document) {
  return { document, retry: true };
}

function createTriggers(context) {
  return {
    onActivityWritten: onDocumentWritten(
      { ...getTriggerOptions("activity/{activityId}"), timeoutSeconds: 540 },
      async ({ data, params: { activityId } }) => {
        if (data.after.exists) {
          await fanOutEvent(context, { activityId, actorId: data.after.get("actorId") });
        } else {
          await retractEvent(context, { activityId });
        }
        // A deletion and a new event with the same id in one commit arrive as an update of `at`.
        if (data.before.exists && data.before.get("at") !== data.after.get("at")) {
          await deleteEventComments(context, { activityId });
        }
      },
    ),
    onCommentWritten: onDocumentWritten(
      getTriggerOptions("activity/{activityId}/comments/{commentId}"),
      ({ params }) => syncComment(context, params),
    ),
    onFollowWritten: onDocumentWritten(
      getTriggerOptions("follows/{followId}"),
      ({ data, params }) => {
        const [followerId, followeeId] = params.followId.split("_");
        const applyChange = data.after.exists ? applyFollow : applyUnfollow;
        return applyChange(context, { followerId, followeeId });
      },
    ),
    onBlockCreated: onDocumentCreated(getTriggerOptions("blocks/{blockId}"), ({ data }) =>
      applyBlock(context, data.data()),
    ),
    onInviteWritten: onDocumentWritten(getTriggerOptions("invites/{inviteId}"), ({ params }) =>
      syncInviteNotification(context, params),
    ),
    onProfileUpdated: onDocumentUpdated(getTriggerOptions("profiles/{userId}"), ({ params }) =>
      refreshUserSummaries(context, params),
    ),
  };
}

export function createSocialFunctions(context) {
  return {
    ...createTriggers(context),
    inviteToList: defineCallable(context, { schema: listInviteSchema, handler: inviteToList }),
    respondToInvite: defineCallable(context, {
      schema: inviteResponseSchema,
      handler: respondToInvite,
    }),
    cancelListInvite: defineCallable(context, {
      schema: inviteCancellationSchema,
      handler: cancelListInvite,
    }),
    deleteComment: defineCallable(context, {
      schema: commentDeletionSchema,
      handler: deleteComment,
    }),
    registerPushToken: defineCallable(context, {
      schema: pushTokenSchema,
      handler: registerPushToken,
    }),
    unregisterPushToken: defineCallable(context, {
      schema: pushTokenSchema,
      handler: unregisterPushToken,
    }),
  };
}
