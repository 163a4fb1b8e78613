import { groupBy, mapValues, uniqBy } from "es-toolkit";

const MAX_FAVORITE_EVENT_COUNT = 60;

/**
 * Returns, by titleId, the display names of the followees who recently favorited the title. The
 * user's feed holds only public events, and is one query however many users they follow.
 */
export async function readFriendFavorites(firestore, userId) {
  const { docs } = await firestore
    .collection(`users/${userId}/feed`)
    .where("verb", "==", "favorited")
    .orderBy("at", "desc")
    .select("titleId", "actorId", "actor.displayName")
    .limit(MAX_FAVORITE_EVENT_COUNT)
    .get();
  const events = docs.map((snapshot) => snapshot.data());
  return mapValues(
    groupBy(events, ({ titleId }) => titleId),
    (titleEvents) =>
      uniqBy(titleEvents, ({ actorId }) => actorId).map(({ actor }) => actor.displayName),
  );
}
