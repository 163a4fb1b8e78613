import { getUserSummary } from "@backrow/domain/users";
import { isEqual } from "es-toolkit";
import { getDocument } from "../common/documents.js";

/** Each refreshed event is copied to every follower again, so older ones keep their summary. */
const REFRESHED_DOCUMENT_COUNT = 100;

function refreshActor(firestore, collection, userId) {
  return firestore.runTransaction(async (transaction) => {
    const [user, profile] = await transaction.getAll(
      firestore.doc(`users/${userId}`),
      firestore.doc(`profiles/${userId}`),
    );
    if (!user.exists) {
      return;
    }
    const actor = getUserSummary(getDocument(profile));
    const { docs } = await transaction.get(
      collection
        .where("actorId", "==", userId)
        .orderBy("at", "desc")
        .select("actor")
        .limit(REFRESHED_DOCUMENT_COUNT),
    );
    docs
      .filter((snapshot) => !isEqual(snapshot.get("actor"), actor))
      .forEach((snapshot) => transaction.update(snapshot.ref, { actor }));
  });
}

/** Writes the user's current profile into their newest events and notifications. */
export async function refreshUserSummaries({ firestore }, { userId }) {
  await refreshActor(firestore, firestore.collection("activity"), userId);
  await refreshActor(firestore, firestore.collectionGroup("inbox"), userId);
}
