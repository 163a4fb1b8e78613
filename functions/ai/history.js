import { SHARED_TASTE_LIMITS } from "@backrow/domain/ai";
import { getListId, getListItemPath, getListPath, getReviewPath } from "@backrow/domain/paths";
import { orderBy, uniqBy } from "es-toolkit";
import { readDocument } from "../common/documents.js";

const { genreCount, watchedCount, favoriteCount } = SHARED_TASTE_LIMITS;

async function readEmbeddedTitles(query) {
  const { docs } = await query.select("title").get();
  const titles = docs.map((snapshot) => snapshot.get("title"));
  return uniqBy(titles, (title) => title.id).map(({ name, year }) => ({ name, year }));
}

/** Returns everything about the user, besides the prompt, that the language model receives. */
export async function readTaste(firestore, userId) {
  const recentEntries = firestore
    .collection("watchEntries")
    .where("userId", "==", userId)
    .orderBy("watchedAt", "desc")
    .orderBy("createdAt", "desc")
    // A rewatch repeats a title, so more entries than titles are read.
    .limit(2 * watchedCount);
  const favoriteItems = firestore
    .collection(`${getListPath(getListId(userId, "favorites"))}/items`)
    .orderBy("position")
    .limit(favoriteCount);
  const [tasteProfile, watchedTitles, favoriteTitles] = await Promise.all([
    readDocument(firestore, `tasteProfiles/${userId}`),
    readEmbeddedTitles(recentEntries),
    readEmbeddedTitles(favoriteItems),
  ]);
  const weights = Object.entries(tasteProfile.genreWeights);
  const topWeights = orderBy(weights, [([, weight]) => weight], ["desc"]).slice(0, genreCount);
  return {
    genreWeights: Object.fromEntries(topWeights),
    watchedTitles: watchedTitles.slice(0, watchedCount),
    favoriteTitles,
  };
}

/** Returns those of titleIds (at most 30) that the user has ever watched, favorited or reviewed. */
export async function findSeenTitleIds(firestore, userId, titleIds) {
  if (titleIds.length === 0) {
    return new Set();
  }
  const paths = titleIds.flatMap((titleId) => [
    getListItemPath(getListId(userId, "favorites"), titleId),
    getReviewPath(userId, titleId),
  ]);
  const [entries, favoritesAndReviews] = await Promise.all([
    firestore
      .collection("watchEntries")
      .where("userId", "==", userId)
      .where("titleId", "in", titleIds)
      .get(),
    firestore.getAll(...paths.map((path) => firestore.doc(path))),
  ]);
  const snapshots = [...entries.docs, ...favoritesAndReviews].filter(({ exists }) => exists);
  return new Set(snapshots.map((snapshot) => snapshot.get("titleId")));
}
