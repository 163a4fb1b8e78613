import { AppError } from "@backrow/domain/errors";
import { SYSTEM_LIST_NAMES, buildList } from "@backrow/domain/lists";
import { getListId, getListPath } from "@backrow/domain/paths";
import { createGenreWeights } from "@backrow/domain/taste";
import { DEFAULT_NOTIFICATIONS } from "@backrow/domain/users";
import { FieldValue } from "firebase-admin/firestore";
import { assertKnownTimeZone } from "./timeZone.js";

function buildAccountDocuments({ userId, input, createdAt }) {
  const { username, displayName, avatarColor, country, genres, services, timeZone } = input;
  const updatedAt = FieldValue.serverTimestamp();
  const documents = {
    [`usernames/${username}`]: { userId },
    [`profiles/${userId}`]: { username, displayName, avatarColor, avatarUrl: null, createdAt },
    [`users/${userId}`]: {
      country,
      genres,
      services,
      timeZone,
      notifications: DEFAULT_NOTIFICATIONS,
      hasAiConsent: false,
      isPro: false,
      proExpiresAt: null,
      createdAt,
    },
    [`usage/${userId}`]: { swipes: [], aiRequests: [], polls: [], appliedSequences: {} },
    [`tasteProfiles/${userId}`]: {
      userId,
      genreWeights: createGenreWeights(genres),
      appliedSequences: {},
      updatedAt,
    },
  };
  for (const [kind, name] of Object.entries(SYSTEM_LIST_NAMES)) {
    const visibility = input.isLibraryPublic && kind !== "want" ? "public" : "private";
    const list = buildList({ ownerId: userId, name, kind, visibility, createdAt });
    documents[getListPath(getListId(userId, kind))] = { ...list, updatedAt };
  }
  return documents;
}

/** An ID token stays valid for up to an hour after its user is deleted. */
async function assertAuthUserExists(auth, userId) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length === 0) {
    throw new AppError("unauthenticated", `Auth user ${userId} does not exist`);
  }
}

/** Reserves the username and creates the account's documents. A repeated call changes nothing. */
export async function completeOnboarding({ firestore, auth, getNow }, { userId, input }) {
  assertKnownTimeZone(input.timeZone);
  await assertAuthUserExists(auth, userId);

  await firestore.runTransaction(async (transaction) => {
    const [user, profile, username] = await transaction.getAll(
      firestore.doc(`users/${userId}`),
      firestore.doc(`profiles/${userId}`),
      firestore.doc(`usernames/${input.username}`),
    );
    if (user.exists) {
      return;
    }
    if (profile.exists) {
      throw new AppError("account-not-found", `The deletion of users/${userId} is unfinished`);
    }
    if (username.exists) {
      throw new AppError("username-taken", `username "${input.username}" belongs to another user`);
    }
    const documents = buildAccountDocuments({ userId, input, createdAt: getNow() });
    for (const [path, data] of Object.entries(documents)) {
      transaction.set(firestore.doc(path), data);
    }
  });
}
