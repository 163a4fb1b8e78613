import { AppError, parseInput } from "@backrow/domain/errors";
import { HttpsError, onCall } from "firebase-functions/v2/https";
import { readDocument } from "./documents.js";

/** Returns the gRPC status for an AppError code. The app reads the code itself from `details`. */
function getStatus(code) {
  if (code === "unauthenticated") return "unauthenticated";
  if (code === "invalid-input") return "invalid-argument";
  if (code.endsWith("-not-found")) return "not-found";
  if (code.endsWith("-limit")) return "resource-exhausted";
  return "failed-precondition";
}

export function assertAccountExists(user, userId) {
  if (!user) {
    throw new AppError("account-not-found", `users/${userId} does not exist`);
  }
}

/**
 * Defines a callable that authenticates the caller, validates the input against schema and runs
 * `handler(context, { userId, user, token, input })`. Remaining options go to onCall.
 */
export function defineCallable(context, { schema, handler, requiresAccount = true, ...options }) {
  async function handleRequest({ auth, data }) {
    if (!auth) {
      throw new AppError("unauthenticated", "The request has no ID token");
    }
    const input = parseInput(schema, data ?? {});
    const user = await readDocument(context.firestore, `users/${auth.uid}`);
    if (requiresAccount) {
      assertAccountExists(user, auth.uid);
    }
    return handler(context, { userId: auth.uid, user, token: auth.token, input });
  }

  return onCall(options, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof AppError) {
        throw new HttpsError(getStatus(error.code), error.message, {
          ...error.details,
          code: error.code,
        });
      }
      throw error;
    }
  });
}
