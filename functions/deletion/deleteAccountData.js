import { AppError } from "@backrow/domain/errors";
import { FieldValue } from "firebase-admin/firestore";
import { deleteQueryResults } from "../common/documents.js";
import { drainQuery } from "../common/drainQuery.js";
import { removeUserFromPolls } from "../polls/removeUserFromPolls.js";
import {
  ACTIVITY_ID_VERBS,
  PARENT_COLLECTIONS,
  USER_FIELDS_BY_COLLECTION,
  USER_FIELDS_BY_COLLECTION_GROUP,
  USER_KEYED_COLLECTIONS,
} from "./userReferences.js";

export const MAX_SIGN_IN_AGE_SECONDS = 300;

function assertRecentSignIn(token, now) {
  const ageSeconds = Math.floor(now / 1000) - token.auth_time;
  if (ageSeconds > MAX_SIGN_IN_AGE_SECONDS) {
    throw new AppError(
      "recent-sign-in-required",
      `auth_time must be at most ${MAX_SIGN_IN_AGE_SECONDS} s old, received ${ageSeconds} s`,
    );
  }
}

/** Removes the user's id from documents that belong to other users and stay. */
async function removeFromSharedDocuments(context, userId) {
  const { firestore } = context;
  const updatedAt = FieldValue.serverTimestamp();
  await Promise.all([
    drainQuery(firestore.collection("lists").where("memberIds", "array-contains", userId), (list) =>
      list.update({ memberIds: FieldValue.arrayRemove(userId), updatedAt }),
    ),
    drainQuery(firestore.collectionGroup("items").where("addedBy", "==", userId), (item) =>
      item.update({ addedBy: null, updatedAt }),
    ),
    drainQuery(
      firestore.collection("recentFollowees").where("userIds", "array-contains", userId),
      (followees) => followees.update({ userIds: FieldValue.arrayRemove(userId) }),
    ),
    removeUserFromPolls(context, userId),
  ]);
}

/** Deletes each subcollection before its parent, through which a retry finds it. */
async function deleteParentDocuments(firestore, userId) {
  for (const { collectionId, userField, subcollectionId } of PARENT_COLLECTIONS) {
    const parents = firestore.collection(collectionId).where(userField, "==", userId);
    await drainQuery(parents, async (parent) => {
      await deleteQueryResults(parent.collection(subcollectionId));
      await parent.delete();
    });
  }
}

function deleteLeafDocuments(firestore, userId) {
  const buildQueries = (source, fields) => fields.map((field) => source.where(field, "==", userId));
  const queries = [
    ...Object.entries(USER_FIELDS_BY_COLLECTION).flatMap(([collectionId, fields]) =>
      buildQueries(firestore.collection(collectionId), fields),
    ),
    ...Object.entries(USER_FIELDS_BY_COLLECTION_GROUP).flatMap(([collectionId, fields]) =>
      buildQueries(firestore.collectionGroup(collectionId), fields),
    ),
  ];
  return Promise.all([
    ...queries.map((query) => deleteQueryResults(query)),
    ...USER_KEYED_COLLECTIONS.map((collectionId) =>
      firestore.doc(`${collectionId}/${userId}`).delete(),
    ),
  ]);
}

/** A report of anyone's comment on the user's event holds the event's id, and so the user's. */
function deleteCommentReports(firestore, userId) {
  const reports = firestore.collection("reports");
  return Promise.all(
    ACTIVITY_ID_VERBS.map((verb) => {
      const prefix = `${verb}_${userId}_`;
      return deleteQueryResults(
        reports.where("targetId", ">=", prefix).where("targetId", "<", `${prefix}\uf8ff`),
      );
    }),
  );
}

function deleteProfile(firestore, userId) {
  return firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(`profiles/${userId}`));
    if (profile.exists) {
      transaction.delete(firestore.doc(`usernames/${profile.get("username")}`));
      transaction.delete(profile.ref);
    }
  });
}

/** Deletes everything in Firestore that holds the caller's id or text. It is idempotent. */
export async function deleteAccountData(context, { userId, token }) {
  const { firestore, getNow } = context;
  assertRecentSignIn(token, getNow());

  // First, because rules and callables refuse every write from a user without this document.
  const userRef = firestore.doc(`users/${userId}`);
  await userRef.delete();

  await deleteParentDocuments(firestore, userId);
  await removeFromSharedDocuments(context, userId);
  await deleteLeafDocuments(firestore, userId);
  await deleteCommentReports(firestore, userId);
  await firestore.recursiveDelete(userRef);

  // Last, because a profile without a user document marks an unfinished deletion.
  await deleteProfile(firestore, userId);
}
