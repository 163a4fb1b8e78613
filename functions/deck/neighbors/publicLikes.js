import { HIGH_STAR_RATINGS } from "@backrow/domain/deckPool";

const DEFAULT_READ_LIMITS = {
  maxListReadCount: 250_000,
  maxReviewReadCount: 250_000,
  maxLikesPerUser: 500,
};

const LIST_PAGE_SIZE = 50;
const REVIEW_PAGE_SIZE = 5000;

async function* readPages(query, pageSize) {
  let page = await query.limit(pageSize).get();
  yield page.docs;
  while (page.size === pageSize) {
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
    yield page.docs;
  }
}

async function readListLikes(list, maxCount) {
  const items = list.ref.collection("items").orderBy("position").select().limit(maxCount);
  const { docs } = await items.get();
  return docs.map(({ id }) => ({ userId: list.get("ownerId"), titleId: id }));
}

/** Stops after the page of lists on which the read count reaches maxListReadCount. */
async function readPublicSaves(firestore, { maxListReadCount, maxLikesPerUser }) {
  const publicLists = firestore
    .collection("lists")
    .where("visibility", "==", "public")
    .orderBy("updatedAt", "desc")
    .select("ownerId", "kind", "updatedAt");
  const likesByList = [];
  let readCount = 0;
  for await (const lists of readPages(publicLists, LIST_PAGE_SIZE)) {
    const pageLikes = await Promise.all(
      lists
        .filter((list) => list.get("kind") !== "watched")
        .map((list) => readListLikes(list, maxLikesPerUser)),
    );
    likesByList.push(...pageLikes);
    readCount += lists.length + pageLikes.flat().length;
    if (readCount >= maxListReadCount) {
      break;
    }
  }
  return likesByList.flat();
}

/** Stops after the page of reviews on which the read count reaches maxReviewReadCount. */
async function readHighRatings(firestore, { maxReviewReadCount }) {
  const highRatings = firestore
    .collection("reviews")
    .where("stars", "in", HIGH_STAR_RATINGS)
    .orderBy("updatedAt", "desc")
    .select("userId", "titleId", "updatedAt");
  const likes = [];
  for await (const reviews of readPages(highRatings, REVIEW_PAGE_SIZE)) {
    for (const review of reviews) {
      likes.push({ userId: review.get("userId"), titleId: review.get("titleId") });
    }
    if (likes.length >= maxReviewReadCount) {
      break;
    }
  }
  return likes;
}

/** Returns one array for each user of likes: the first maxLikesPerUser distinct title ids. */
export function groupLikesByUser(likes, { maxLikesPerUser } = DEFAULT_READ_LIMITS) {
  const titleIdsByUserId = new Map();
  for (const { userId, titleId } of likes) {
    const titleIds = titleIdsByUserId.get(userId) ?? new Set();
    if (titleIds.size < maxLikesPerUser) {
      titleIdsByUserId.set(userId, titleIds.add(titleId));
    }
  }
  return [...titleIdsByUserId.values()].map((titleIds) => [...titleIds]);
}

/**
 * Returns `{ userId, titleId }` for the items of public lists and for high ratings, from the most
 * recently changed lists and reviews.
 */
export async function readPublicLikes(firestore, limits = DEFAULT_READ_LIMITS) {
  const likesBySource = await Promise.all([
    readPublicSaves(firestore, limits),
    readHighRatings(firestore, limits),
  ]);
  return likesBySource.flat();
}
