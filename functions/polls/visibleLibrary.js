import { getListId, getListPath } from "@backrow/domain/paths";
import { getOpinions } from "@backrow/domain/tasteMatch";
import {
  MAX_IN_FILTER_SIZE,
  readDocument,
  readDocuments,
  readDocumentsOfTitles,
} from "../common/documents.js";

// The Admin SDK bypasses security rules, so every reader here repeats the viewer's read rule.

/** How many favorites, reviews, or items of one list are read for one user. */
const SAMPLE_SIZE = 30;
const CUSTOM_LIST_COUNT = 3;
const MAX_WATCH_ENTRY_COUNT = 4 * MAX_IN_FILTER_SIZE;

function getItemsCollection(firestore, listId) {
  return firestore.collection(`${getListPath(listId)}/items`);
}

export async function canViewSystemList(firestore, { viewerId, userId }, kind) {
  const list = await readDocument(firestore, getListPath(getListId(userId, kind)));
  return list !== null && (list.visibility === "public" || list.memberIds.includes(viewerId));
}

/** Returns the opinions in userId's latest reviews and first visible favorites. */
export async function readRecentOpinions(firestore, { viewerId, userId }) {
  const canViewFavorites = await canViewSystemList(firestore, { viewerId, userId }, "favorites");
  const favoritesQuery = getItemsCollection(firestore, getListId(userId, "favorites"));
  const reviewsQuery = firestore.collection("reviews").where("userId", "==", userId);
  const [favorites, reviews] = await Promise.all([
    canViewFavorites ? readDocuments(favoritesQuery.orderBy("position").limit(SAMPLE_SIZE)) : [],
    readDocuments(reviewsQuery.orderBy("createdAt", "desc").limit(SAMPLE_SIZE)),
  ]);
  return getOpinions({ favorites, reviews });
}

/** Returns userId's visible opinions of titleIds, however old they are. */
export async function readOpinionsOfTitles(firestore, { viewerId, userId }, titleIds) {
  const canViewFavorites = await canViewSystemList(firestore, { viewerId, userId }, "favorites");
  const favoritesQuery = getItemsCollection(firestore, getListId(userId, "favorites"));
  const [favorites, reviews] = await Promise.all([
    canViewFavorites ? readDocumentsOfTitles(favoritesQuery, titleIds) : [],
    readDocumentsOfTitles(firestore.collection("reviews").where("userId", "==", userId), titleIds),
  ]);
  return getOpinions({ favorites, reviews });
}

/** Returns the first items of userId's Want to Watch and latest custom lists, where visible. */
export async function readSavedItems(firestore, { viewerId, userId }) {
  const customLists = firestore.collection("lists").where("kind", "==", "custom");
  const visibleLists =
    viewerId === userId
      ? customLists.where("memberIds", "array-contains", userId)
      : customLists.where("ownerId", "==", userId).where("visibility", "==", "public");
  const [lists, canViewWant] = await Promise.all([
    readDocuments(visibleLists.orderBy("updatedAt", "desc").limit(CUSTOM_LIST_COUNT).select()),
    canViewSystemList(firestore, { viewerId, userId }, "want"),
  ]);
  const listIds = lists.map((list) => list.id);
  if (canViewWant) {
    listIds.push(getListId(userId, "want"));
  }
  const pages = await Promise.all(
    listIds.map((listId) =>
      readDocuments(getItemsCollection(firestore, listId).orderBy("position").limit(SAMPLE_SIZE)),
    ),
  );
  return pages.flat();
}

/** Returns those of up to MAX_IN_FILTER_SIZE titleIds that userId may have watched. */
export async function readWatchedTitleIds(firestore, userId, titleIds) {
  const entries = await readDocuments(
    firestore
      .collection("watchEntries")
      .where("userId", "==", userId)
      .where("titleId", "in", titleIds)
      .select("titleId")
      .limit(MAX_WATCH_ENTRY_COUNT),
  );
  // Rewatches that fill the page can hide any other title, so none of them counts as unwatched.
  return entries.length === MAX_WATCH_ENTRY_COUNT
    ? titleIds
    : entries.map(({ titleId }) => titleId);
}
