import { MAX_BATCH_SIZE } from "../common/documents.js";

export const BACKFILL_EVENT_COUNT = 20;

function setFeedCopies(transaction, userIds, event) {
  const copy = { ...event.data(), activityId: event.id };
  for (const userId of userIds) {
    transaction.set(event.ref.firestore.doc(`users/${userId}/feed/${event.id}`), copy);
  }
}

/** Deletes the feed copies that match query, and stops if the document at sourceRef exists again. */
export async function deleteFeedCopies(query, sourceRef) {
  let hasMore = true;
  while (hasMore) {
    const copies = await query.select().limit(MAX_BATCH_SIZE).get();
    hasMore = await query.firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(sourceRef)).exists) {
        return false;
      }
      copies.forEach((copy) => transaction.delete(copy.ref));
      return copies.size === MAX_BATCH_SIZE;
    });
  }
}

/**
 * Copies the event to the followers that followsQuery matches, and returns their follows. In a
 * transaction, a copy cannot be written after the deletion of its event, follow or actor.
 */
function copyToFollowers(firestore, followsQuery, { activityId, actorId }) {
  return firestore.runTransaction(async (transaction) => {
    const [event, actor] = await transaction.getAll(
      firestore.doc(`activity/${activityId}`),
      firestore.doc(`users/${actorId}`),
    );
    if (!event.exists || !actor.exists) {
      return [];
    }
    const follows = await transaction.get(followsQuery);
    const followerIds = follows.docs.map((follow) => follow.get("followerId"));
    setFeedCopies(transaction, followerIds, event);
    return follows.docs;
  });
}

/** Writes the event's current state to the feed of each of its actor's followers. */
export async function fanOutEvent({ firestore }, { activityId, actorId }) {
  const firstPage = firestore
    .collection("follows")
    .where("followeeId", "==", actorId)
    .select("followerId")
    .limit(MAX_BATCH_SIZE);
  let follows = [];
  do {
    const page = follows.length === 0 ? firstPage : firstPage.startAfter(follows.at(-1));
    follows = await copyToFollowers(firestore, page, { activityId, actorId });
  } while (follows.length === MAX_BATCH_SIZE);
}

/** Removes a deleted event from every feed that has it. */
export function retractEvent({ firestore }, { activityId }) {
  return deleteFeedCopies(
    firestore.collectionGroup("feed").where("activityId", "==", activityId),
    firestore.doc(`activity/${activityId}`),
  );
}

/** Copies the followee's newest events to the follower's feed. It reads and then writes. */
export async function backfillFeed(transaction, firestore, { followerId, followeeId }) {
  const events = await transaction.get(
    firestore
      .collection("activity")
      .where("actorId", "==", followeeId)
      .orderBy("at", "desc")
      .limit(BACKFILL_EVENT_COUNT),
  );
  events.forEach((event) => setFeedCopies(transaction, [followerId], event));
}
