import { onAuthStateChanged, signOut } from "firebase/auth";
import { doc, onSnapshotsInSync, updateDoc } from "firebase/firestore";
import { fetchDocument, subscribeToDocument } from "./firestore";

const COLLECTIONS_BY_NAME = {
  user: "users",
  profile: "profiles",
  usage: "usage",
  taste: "tasteProfiles",
};

/** Calls `onChange(userId)` once the stored session is restored, with null when signed out. */
export function subscribeToUserId({ auth }, onChange) {
  return onAuthStateChanged(auth, (authUser) => onChange(authUser?.uid ?? null));
}

export function endAuthSession({ auth }) {
  return signOut(auth);
}

/**
 * Calls onData with the account documents that changed, by name. Documents of one commit arrive
 * together, so the session status never reflects half of onboarding.
 */
export function subscribeToAccount({ firestore }, userId, onData, onError) {
  let changedDocuments = {};
  const stopFunctions = Object.entries(COLLECTIONS_BY_NAME).map(([name, collectionId]) =>
    subscribeToDocument(
      doc(firestore, collectionId, userId),
      (document) => {
        changedDocuments[name] = document;
      },
      onError,
    ),
  );
  stopFunctions.push(
    onSnapshotsInSync(firestore, () => {
      if (Object.keys(changedDocuments).length > 0) {
        onData(changedDocuments);
        changedDocuments = {};
      }
    }),
  );
  return () => stopFunctions.forEach((stop) => stop());
}

export function updateAccountDocument({ firestore }, { userId, name }, fields) {
  return updateDoc(doc(firestore, COLLECTIONS_BY_NAME[name], userId), fields);
}

export async function isUsernameAvailable({ firestore }, username) {
  return (await fetchDocument(doc(firestore, "usernames", username))) === null;
}
