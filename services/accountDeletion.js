import { deleteAuthUser, reauthenticate, revokeAppleToken } from "./auth";
import { clearLocalData } from "./cache";
import { callFunction } from "./callFunction";

/** Equals the timeout of the deleteAccountData function. */
const CLEANUP_TIMEOUT_MS = 540_000;

/** Each step can be repeated, so calling this again finishes an interrupted deletion. */
export async function runAccountDeletion({ firebase, signInProviders, database }, { password }) {
  const { appleAuthorizationCode } = await reauthenticate(firebase, signInProviders, { password });
  await callFunction(firebase, "deleteAccountData", {}, { timeout: CLEANUP_TIMEOUT_MS });
  if (appleAuthorizationCode) {
    await revokeAppleToken(firebase, signInProviders, appleAuthorizationCode);
  }
  await deleteAuthUser(firebase);
  await clearLocalData(database);
}
