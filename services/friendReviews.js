import { chunk, orderBy, uniqBy } from "es-toolkit";
import { collection, limit, query, where } from "firebase/firestore";
import { fetchDocuments } from "./firestore";
import { MAX_IN_FILTER_SIZE, fetchRecentFolloweeIds } from "./follows";

const MAX_REVIEWS_PER_QUERY = 10;

/** Finds every kind of review, imported ones included, but only by the newest followees. */
async function fetchRecentFolloweeReviews(firebase, { userId, titleId }) {
  const followeeIds = await fetchRecentFolloweeIds(firebase, userId);
  const titleReviews = query(
    collection(firebase.firestore, "reviews"),
    where("titleId", "==", titleId),
    limit(MAX_REVIEWS_PER_QUERY),
  );
  const reviewGroups = await Promise.all(
    chunk(followeeIds, MAX_IN_FILTER_SIZE).map((userIds) =>
      fetchDocuments(query(titleReviews, where("userId", "in", userIds))),
    ),
  );
  return reviewGroups.flat();
}

/** Finds the reviews of any followee, but only those that reached the feed. */
async function fetchFeedReviews({ firestore }, { userId, titleId }) {
  const events = await fetchDocuments(
    query(
      collection(firestore, `users/${userId}/feed`),
      where("titleId", "==", titleId),
      where("verb", "==", "reviewed"),
      limit(MAX_REVIEWS_PER_QUERY),
    ),
  );
  return events.map(({ refId, actorId, title, review, at }) => ({
    ...review,
    id: refId,
    userId: actorId,
    title,
    createdAt: at,
  }));
}

/** Returns the followees' reviews of a title, newest first, in a bounded number of queries. */
export async function fetchFriendReviews(firebase, options) {
  const reviewGroups = await Promise.all([
    fetchRecentFolloweeReviews(firebase, options),
    fetchFeedReviews(firebase, options),
  ]);
  const reviews = uniqBy(reviewGroups.flat(), (review) => review.id);
  return orderBy(reviews, ["createdAt"], ["desc"]);
}
