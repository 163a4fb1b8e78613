import { omit, pick, zipObject } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";
import { readDocument, readDocuments } from "../../common/documents.js";

async function readLists(firestore, userId) {
  const lists = firestore.collection("lists");
  const memberLists = await readDocuments(lists.where("memberIds", "array-contains", userId));
  return Promise.all(
    memberLists.map(async (list) => ({
      ...list,
      items: await readDocuments(lists.doc(list.id).collection("items").orderBy("position")),
    })),
  );
}

async function readPolls(firestore, userId) {
  const query = firestore.collection("polls").where("participantIds", "array-contains", userId);
  const polls = await readDocuments(query);
  return Promise.all(
    polls.map(async (poll) => ({
      ...poll,
      vote: await readDocument(firestore, `polls/${poll.id}/votes/${userId}`),
      gameEntry: await readDocument(firestore, `polls/${poll.id}/gameEntries/${userId}`),
    })),
  );
}

/** Returns everything that the user created or was sent, by section. */
export async function readAccountData(firestore, userId) {
  const readOwned = (collection, field) =>
    readDocuments(firestore.collection(collection).where(field, "==", userId));
  const reads = {
    account: readDocument(firestore, `users/${userId}`),
    profile: readDocument(firestore, `profiles/${userId}`),
    taste: readDocument(firestore, `tasteProfiles/${userId}`),
    usage: readDocument(firestore, `usage/${userId}`),
    watchEntries: readOwned("watchEntries", "userId"),
    reviews: readOwned("reviews", "userId"),
    lists: readLists(firestore, userId),
    swipes: readOwned("swipes", "userId"),
    following: readOwned("follows", "followerId"),
    followers: readOwned("follows", "followeeId"),
    blocks: readOwned("blocks", "blockerId"),
    reports: readOwned("reports", "reporterId"),
    activity: readOwned("activity", "actorId"),
    comments: readDocuments(firestore.collectionGroup("comments").where("authorId", "==", userId)),
    sentInvites: readOwned("invites", "fromId"),
    receivedInvites: readOwned("invites", "toId"),
    inbox: readDocuments(firestore.collection(`users/${userId}/inbox`)),
    polls: readPolls(firestore, userId),
    aiRequests: readOwned("aiRequests", "userId"),
    imports: readOwned("importJobs", "userId"),
    purchases: readOwned("purchases", "userId"),
    // A push token is a credential, and this file is made to be shared.
    pushDevices: readOwned("pushTokens", "userId").then((devices) =>
      devices.map((device) => omit(device, ["token"])),
    ),
  };
  return zipObject(Object.keys(reads), await Promise.all(Object.values(reads)));
}

/** Writes timestamps as epoch milliseconds, and embedded titles without their catalog data. */
export function writeAccountJson(data) {
  return JSON.stringify(data, (key, value) => {
    if (value instanceof Timestamp) {
      return value.toMillis();
    }
    return key === "title" && value?.id ? pick(value, ["id", "type", "name", "year"]) : value;
  });
}
