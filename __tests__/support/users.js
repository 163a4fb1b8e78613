import { signInWithEmailAndPassword } from "firebase/auth";
import { createUniqueAccount } from "../../dev/seed/createAccount.js";
import { adminContext } from "./admin.js";
import { createTestClient } from "./clients.js";

/**
 * Returns a new onboarded user with a signed-in client. overrides holds onboarding fields, `isPro`
 * and `isOnboarded`.
 */
export async function createTestUser(overrides) {
  const account = await createUniqueAccount(adminContext, overrides);
  const client = createTestClient();
  await signInWithEmailAndPassword(client.auth, account.email, account.password);
  return { ...account, ...client };
}

export function createTestUsers(count, overrides) {
  return Promise.all(Array.from({ length: count }, () => createTestUser(overrides)));
}
