import { AppError } from "@backrow/domain/errors";
import { noop } from "es-toolkit";
import {
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  beforeAuthStateChanged,
  createUserWithEmailAndPassword,
  deleteUser,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  updateProfile,
} from "firebase/auth";

const APP_ERROR_CODES = {
  "auth/account-exists-with-different-credential": "email-in-use",
  "auth/email-already-in-use": "email-in-use",
  "auth/invalid-credential": "wrong-password",
  "auth/invalid-email": "invalid-email",
  "auth/network-request-failed": "offline",
  "auth/password-does-not-meet-requirements": "weak-password",
  "auth/requires-recent-login": "unauthenticated",
  "auth/too-many-requests": "too-many-attempts",
  "auth/user-disabled": "account-disabled",
  "auth/user-mismatch": "account-mismatch",
  "auth/user-not-found": "wrong-password",
  "auth/user-token-expired": "unauthenticated",
  "auth/weak-password": "weak-password",
  "auth/wrong-password": "wrong-password",
};

const PROVIDER_ERROR_CODES = {
  ...APP_ERROR_CODES,
  "auth/invalid-credential": "provider-refused",
  "auth/operation-not-allowed": "provider-refused",
};

/** Awaits a Firebase Authentication request and rethrows its failure as an AppError. */
async function mapAuthError(request, errorCodes = APP_ERROR_CODES) {
  try {
    return await request;
  } catch (error) {
    throw new AppError(errorCodes[error.code] ?? "unknown", error.message);
  }
}

function createCredential(method, { idToken, rawNonce }) {
  return method === "apple"
    ? new OAuthProvider("apple.com").credential({ idToken, rawNonce })
    : GoogleAuthProvider.credential(idToken);
}

export async function signUpWithEmail({ auth }, { email, password }) {
  await mapAuthError(createUserWithEmailAndPassword(auth, email, password));
}

export async function signInWithEmail({ auth }, { email, password }) {
  await mapAuthError(signInWithEmailAndPassword(auth, email, password));
}

/** method is "apple" or "google". */
export async function signInWithProvider({ auth }, signInProviders, method) {
  const identity = await signInProviders[method].requestIdentity();
  // Apple sends the name on the first authorization only, outside the ID token. Onboarding reads
  // it as soon as the session starts, and asks for a name anyway when storing it fails.
  const unsubscribe = beforeAuthStateChanged(auth, async (user) => {
    if (identity.displayName && !user.displayName) {
      await updateProfile(user, { displayName: identity.displayName }).catch(noop);
    }
  });
  const request = signInWithCredential(auth, createCredential(method, identity));
  await mapAuthError(request.finally(unsubscribe), PROVIDER_ERROR_CODES);
}

export function getProviderDisplayName({ auth }) {
  return auth.currentUser?.displayName ?? "";
}

export function getAccountEmail({ auth }) {
  return auth.currentUser?.email ?? null;
}

/** Also resolves for an unknown email, so that the result does not reveal who has an account. */
export async function sendPasswordReset({ auth }, email) {
  const request = sendPasswordResetEmail(auth, email).catch((error) => {
    if (error.code !== "auth/user-not-found") throw error;
  });
  await mapAuthError(request);
}

/** Prefers Apple among linked methods, because revocation needs a fresh Apple authorization. */
export function getSignInMethod({ auth }, signInProviders) {
  const providerIds = auth.currentUser?.providerData.map(({ providerId }) => providerId) ?? [];
  if (providerIds.includes("apple.com") && signInProviders.apple.isAvailable) return "apple";
  if (providerIds.includes("google.com")) return "google";
  return "password";
}

/** Renews the sign-in time. Returns `{ appleAuthorizationCode }`, null unless Apple was used. */
export async function reauthenticate(firebase, signInProviders, { password } = {}) {
  // A session can start from local data before Auth has restored currentUser.
  await firebase.auth.authStateReady();
  const user = firebase.auth.currentUser;
  const method = getSignInMethod(firebase, signInProviders);
  if (method === "password") {
    await mapAuthError(
      reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)),
    );
    return { appleAuthorizationCode: null };
  }
  const identity = await signInProviders[method].requestIdentity();
  await mapAuthError(
    reauthenticateWithCredential(user, createCredential(method, identity)),
    PROVIDER_ERROR_CODES,
  );
  return { appleAuthorizationCode: identity.authorizationCode ?? null };
}

export async function revokeAppleToken({ auth }, signInProviders, authorizationCode) {
  const idToken = await mapAuthError(auth.currentUser.getIdToken());
  await signInProviders.apple.revokeAuthorization({
    authorizationCode,
    idToken,
    apiKey: auth.config.apiKey,
  });
}

export async function deleteAuthUser({ auth }) {
  await mapAuthError(deleteUser(auth.currentUser));
}
