import { getListId, getListPath } from "@backrow/domain/paths";
import { getUserSummary } from "@backrow/domain/users";
import { uniqBy } from "es-toolkit";
import { collection, doc, endAt, limit, orderBy, query, startAt, where } from "firebase/firestore";
import { readCachedValue, writeCachedValue } from "./cache";
import { serializeError } from "./errors";
import { fetchDocument, fetchDocuments } from "./firestore";
import { fetchConnectedIds } from "./follows";

const SEARCH_RESULT_COUNT = 20;
const RAIL_TITLE_COUNT = 10;
const RECENT_REVIEW_COUNT = 3;

/** Returns a user summary, or null for a deleted user. Offline, it returns the last one fetched. */
export async function fetchProfile({ firebase, database }, userId) {
  const cacheKey = `profile:${userId}`;
  try {
    const profile = await fetchDocument(doc(firebase.firestore, "profiles", userId));
    const summary = profile && getUserSummary(profile);
    await writeCachedValue(database, cacheKey, summary);
    return summary;
  } catch (error) {
    const cachedSummary = await readCachedValue(database, cacheKey);
    if (serializeError(error).code !== "offline" || cachedSummary === undefined) throw error;
    return cachedSummary;
  }
}

/** Returns the summaries of the users whose username starts with prefix. */
export async function searchProfiles({ firestore }, prefix) {
  const profiles = await fetchDocuments(
    query(
      collection(firestore, "profiles"),
      orderBy("username"),
      startAt(prefix),
      endAt(`${prefix}\uf8ff`),
      limit(SEARCH_RESULT_COUNT),
    ),
  );
  return profiles.map(getUserSummary);
}

/** Returns the results of searchProfiles that follow userId or that userId follows. */
export async function searchConnectedProfiles(firebase, { userId, prefix }) {
  const profiles = await searchProfiles(firebase, prefix);
  const candidateIds = profiles.map((profile) => profile.id);
  const connectedIds = await fetchConnectedIds(firebase, { userId, candidateIds });
  return profiles.filter((profile) => connectedIds.includes(profile.id));
}

/** Returns the first titles of a list's query, or null when the list is private. */
async function fetchRailTitles(titlesQuery) {
  try {
    const rows = await fetchDocuments(query(titlesQuery, limit(RAIL_TITLE_COUNT)));
    return uniqBy(rows, (row) => row.titleId).map((row) => row.title);
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return null;
  }
}

/** Returns a user's favorite titles, latest watched titles and latest reviews. */
export async function fetchProfileHighlights({ firestore }, userId) {
  const favoriteItems = collection(firestore, getListPath(getListId(userId, "favorites")), "items");
  const byUser = where("userId", "==", userId);
  const [favorites, watched, reviews] = await Promise.all([
    fetchRailTitles(query(favoriteItems, orderBy("position"))),
    fetchRailTitles(
      query(collection(firestore, "watchEntries"), byUser, orderBy("watchedAt", "desc")),
    ),
    fetchDocuments(
      query(
        collection(firestore, "reviews"),
        byUser,
        orderBy("createdAt", "desc"),
        limit(RECENT_REVIEW_COUNT),
      ),
    ),
  ]);
  return { favorites, watched, reviews };
}

export function createPublicListsQuery({ firestore }, userId) {
  return query(
    collection(firestore, "lists"),
    where("ownerId", "==", userId),
    where("visibility", "==", "public"),
    orderBy("createdAt"),
  );
}
