import { AppError } from "@backrow/domain/errors";

/**
 * Returns identities whose ID token is plain JSON, which the Auth emulator accepts. `subject`
 * selects the account. With `errorCode`, every request rejects with that code.
 */
export function createFakeSignInProviders({ subject = "demo", errorCode = null } = {}) {
  const revokedCodes = [];

  function createIdToken(method, claims) {
    if (errorCode) {
      throw new AppError(errorCode, `The fake ${method} provider is scripted to fail`);
    }
    const sub = `${method}-${subject}`;
    return JSON.stringify({ sub, email: `${sub}@example.com`, email_verified: true, ...claims });
  }

  return {
    revokedCodes,
    apple: {
      isAvailable: true,
      requestIdentity: async () => ({
        idToken: createIdToken("apple"),
        authorizationCode: `code-${subject}`,
        displayName: "Alex Rivera",
      }),
      revokeAuthorization: async ({ authorizationCode }) => {
        revokedCodes.push(authorizationCode);
      },
    },
    google: {
      isAvailable: true,
      requestIdentity: async () => ({ idToken: createIdToken("google", { name: "Sam Okafor" }) }),
    },
  };
}
