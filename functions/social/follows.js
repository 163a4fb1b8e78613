import { getFollowPath } from "@backrow/domain/social";
import { backfillFeed, deleteFeedCopies } from "./feed.js";
import { notifyUsers } from "./notify.js";
import { readRelationship } from "./relationship.js";

/** Bounds the queries for friends' reviews of a title: one per 30 ids in recentFollowees/{uid}. */
const RECENT_FOLLOWEE_COUNT = 150;

function updateRecentFollowees(firestore, followerId) {
  return firestore.runTransaction(async (transaction) => {
    const follower = await transaction.get(firestore.doc(`users/${followerId}`));
    if (!follower.exists) {
      return;
    }
    const follows = await transaction.get(
      firestore
        .collection("follows")
        .where("followerId", "==", followerId)
        .orderBy("createdAt", "desc")
        .limit(RECENT_FOLLOWEE_COUNT),
    );
    const userIds = follows.docs.map((follow) => follow.get("followeeId"));
    transaction.set(firestore.doc(`recentFollowees/${followerId}`), { userIds });
  });
}

/** Backfills the follower's feed and notifies the followee, if the follow still exists. */
export async function applyFollow(context, { followerId, followeeId }) {
  const { firestore } = context;
  const follow = await firestore.runTransaction(async (transaction) => {
    const relationship = await readRelationship(transaction, firestore, followerId, followeeId);
    if (!relationship.canInteract || !relationship.follow) {
      return null;
    }
    await backfillFeed(transaction, firestore, { followerId, followeeId });
    return relationship.follow;
  });
  if (!follow) {
    return;
  }

  await updateRecentFollowees(firestore, followerId);
  // The notification outlives an unfollow, so following repeatedly notifies once.
  await notifyUsers(context, {
    recipientIds: [followeeId],
    id: `follow_${followerId}`,
    type: "follow",
    actorId: followerId,
    at: follow.createdAt.toMillis(),
  });
}

/** Removes the followee's events from the follower's feed, unless the follow exists again. */
export async function applyUnfollow({ firestore }, { followerId, followeeId }) {
  await deleteFeedCopies(
    firestore.collection(`users/${followerId}/feed`).where("actorId", "==", followeeId),
    firestore.doc(getFollowPath(followerId, followeeId)),
  );
  await updateRecentFollowees(firestore, followerId);
}
