import { getUserSummary } from "@backrow/domain/users";
import { getDocument } from "../common/documents.js";

/** Each refreshed event is copied to every follower again, so older documents keep their summary. */
const REFRESHED_DOCUMENT_COUNT = 100;

/** Updates each result of query with `getUpdate(summary, fields)`, from the current profile. */
function refreshDocuments(query, userId, getUpdate) {
  const { firestore } = query;
  return firestore.runTransaction(async (transaction) => {
    const [user, profile] = await transaction.getAll(
      firestore.doc(`users/${userId}`),
      firestore.doc(`profiles/${userId}`),
    );
    if (user.exists) {
      const summary = getUserSummary(getDocument(profile));
      const results = await transaction.get(query.limit(REFRESHED_DOCUMENT_COUNT));
      results.forEach((result) =>
        transaction.update(result.ref, getUpdate(summary, result.data())),
      );
    }
  });
}

/** Writes the user's current profile into their newest events and notifications and open polls. */
export async function refreshUserSummaries({ firestore }, { userId }) {
  for (const collection of [firestore.collection("activity"), firestore.collectionGroup("inbox")]) {
    const newestFirst = collection.where("actorId", "==", userId).orderBy("at", "desc");
    await refreshDocuments(newestFirst, userId, (actor) => ({ actor }));
  }
  const openPolls = firestore
    .collection("polls")
    .where("participantIds", "array-contains", userId)
    .where("state", "==", "open");
  await refreshDocuments(openPolls, userId, (summary, { participants }) => ({
    participants: participants.map((participant) =>
      participant.id === userId ? summary : participant,
    ),
  }));
}
