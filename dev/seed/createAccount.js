import { randomBytes } from "node:crypto";
import { onboardingSchema } from "@backrow/domain/users";
import { addYears } from "date-fns/addYears";
import { completeOnboarding } from "../../functions/accounts/completeOnboarding.js";

const ONBOARDING_DEFAULTS = {
  avatarColor: "blue",
  country: "US",
  genres: ["Drama"],
  services: ["netflix"],
  isLibraryPublic: true,
  timeZone: "UTC",
};

/**
 * Creates an Auth user and, unless isOnboarded is false, its account. The remaining fields are
 * onboarding input. Returns the login with that input.
 */
export async function createAccount(context, account) {
  const { uid, email, password, isOnboarded = true, isPro = false, ...fields } = account;
  const input = onboardingSchema.strict().parse({ ...ONBOARDING_DEFAULTS, ...fields });
  const { uid: userId } = await context.auth.createUser({ uid, email, password });
  if (isOnboarded) {
    await completeOnboarding(context, { userId, input });
  }
  if (isPro) {
    const proExpiresAt = addYears(context.getNow(), 1).getTime();
    await context.firestore.doc(`users/${userId}`).update({ isPro, proExpiresAt });
  }
  return { ...input, uid: userId, email, password };
}

/** Creates an account whose username and email are random unless overrides gives them. */
export function createUniqueAccount(context, overrides) {
  const username = `sam_${randomBytes(4).toString("hex")}`;
  return createAccount(context, {
    username,
    displayName: "Sam Rivera",
    email: `${username}@example.com`,
    password: "test-password",
    ...overrides,
  });
}
