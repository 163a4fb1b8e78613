import { AppError } from "@backrow/domain/errors";
import { getFollowPath } from "@backrow/domain/social";
import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from "firebase/firestore";
import { rankSuggestedUsers } from "../utils/suggestedUsers";
import { fetchDocument, fetchDocuments, subscribeToDocument } from "./firestore";

/** Firestore's limit on the values of an "in" filter. */
export const MAX_IN_FILTER_SIZE = 30;

const SUGGESTION_SAMPLE_SIZE = 20;

/** The field of a follow that holds the user whose followers or followees are listed. */
const USER_FIELDS = { followers: "followeeId", following: "followerId" };

function createFollowsQuery({ firestore }, ...constraints) {
  return query(collection(firestore, "follows"), ...constraints);
}

/** kind is "followers" or "following". */
export function createConnectionsQuery(firebase, { userId, kind }) {
  return createFollowsQuery(
    firebase,
    where(USER_FIELDS[kind], "==", userId),
    orderBy("createdAt", "desc"),
  );
}

export async function fetchFollowCounts(firebase, userId) {
  const [followers, following] = await Promise.all([
    getCountFromServer(createConnectionsQuery(firebase, { userId, kind: "followers" })),
    getCountFromServer(createConnectionsQuery(firebase, { userId, kind: "following" })),
  ]);
  return { followers: followers.data().count, following: following.data().count };
}

export function subscribeToIsFollowing({ firestore }, { followerId, followeeId }, onData, onError) {
  const followRef = doc(firestore, getFollowPath(followerId, followeeId));
  return subscribeToDocument(followRef, (follow) => onData(follow !== null), onError);
}

export async function addFollow({ firestore }, { followerId, followeeId }) {
  const follow = { followerId, followeeId, createdAt: serverTimestamp() };
  try {
    await setDoc(doc(firestore, getFollowPath(followerId, followeeId)), follow);
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    throw new AppError("follow-not-allowed", `The rules denied following user ${followeeId}`);
  }
}

export function deleteFollow({ firestore }, { followerId, followeeId }) {
  return deleteDoc(doc(firestore, getFollowPath(followerId, followeeId)));
}

/** Returns the ids of the user's newest followees, newest first, for one read. */
export async function fetchRecentFolloweeIds({ firestore }, userId) {
  const recentFollowees = await fetchDocument(doc(firestore, "recentFollowees", userId));
  return recentFollowees?.userIds ?? [];
}

/** Returns those of candidateIds that follow userId or that userId follows. */
export async function fetchConnectedIds(firebase, { userId, candidateIds }) {
  if (candidateIds.length === 0) {
    return [];
  }
  const fetchIds = async (userField, candidateField) => {
    const follows = await fetchDocuments(
      createFollowsQuery(
        firebase,
        where(userField, "==", userId),
        where(candidateField, "in", candidateIds),
      ),
    );
    return follows.map((follow) => follow[candidateField]);
  };
  const idGroups = await Promise.all([
    fetchIds("followerId", "followeeId"),
    fetchIds("followeeId", "followerId"),
  ]);
  return idGroups.flat();
}

function fetchNewestFollows(firebase, field, userIds) {
  if (userIds.length === 0) {
    return [];
  }
  const filter = where(field, "in", userIds.slice(0, MAX_IN_FILTER_SIZE));
  return fetchDocuments(
    createFollowsQuery(
      firebase,
      filter,
      orderBy("createdAt", "desc"),
      limit(SUGGESTION_SAMPLE_SIZE),
    ),
  );
}

/** Suggests the user's newest followers, and the users whom their followees followed last. */
export async function fetchSuggestedUsers(firebase, userId) {
  const followeeIds = await fetchRecentFolloweeIds(firebase, userId);
  const [followsOfUser, followsByFollowees] = await Promise.all([
    fetchNewestFollows(firebase, "followeeId", [userId]),
    fetchNewestFollows(firebase, "followerId", followeeIds),
  ]);
  return rankSuggestedUsers({
    followerIds: followsOfUser.map((follow) => follow.followerId),
    secondDegreeIds: followsByFollowees.map((follow) => follow.followeeId),
    excludedIds: [userId, ...followeeIds],
  });
}
