import { getFollowPath } from "@backrow/domain/social";
import { uniq } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { backfillFeed, deleteFeedCopies } from "./feed.js";
import { notifyUsers } from "./notify.js";
import { readRelationship } from "./relationship.js";

/** Bounds the queries for friends' reviews of a title: one per 30 ids in recentFollowees/{uid}. */
const RECENT_FOLLOWEE_COUNT = 150;

/** Backfills the follower's feed and notifies the followee, if the follow still exists. */
export async function applyFollow(context, { followerId, followeeId }) {
  const { firestore } = context;
  const isApplied = await firestore.runTransaction(async (transaction) => {
    const relationship = await readRelationship(transaction, firestore, followerId, followeeId);
    if (!relationship.canInteract || !relationship.isFollowing) {
      return false;
    }
    const recentFollowees = await transaction.get(firestore.doc(`recentFollowees/${followerId}`));
    await backfillFeed(transaction, firestore, { followerId, followeeId });
    const userIds = uniq([followeeId, ...(recentFollowees.get("userIds") ?? [])]);
    transaction.set(recentFollowees.ref, { userIds: userIds.slice(0, RECENT_FOLLOWEE_COUNT) });
    return true;
  });

  if (isApplied) {
    // The notification outlives an unfollow, so following repeatedly notifies once.
    await notifyUsers(context, {
      recipientIds: [followeeId],
      id: `follow_${followerId}`,
      type: "follow",
      actorId: followerId,
    });
  }
}

/** Removes the followee's events from the follower's feed, unless the follow exists again. */
export async function applyUnfollow({ firestore }, { followerId, followeeId }) {
  const followRef = firestore.doc(getFollowPath(followerId, followeeId));
  await deleteFeedCopies(
    firestore.collection(`users/${followerId}/feed`).where("actorId", "==", followeeId),
    followRef,
  );
  await firestore.runTransaction(async (transaction) => {
    const [follow, recentFollowees] = await transaction.getAll(
      followRef,
      firestore.doc(`recentFollowees/${followerId}`),
    );
    if (!follow.exists && recentFollowees.exists) {
      transaction.update(recentFollowees.ref, { userIds: FieldValue.arrayRemove(followeeId) });
    }
  });
}
