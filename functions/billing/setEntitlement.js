import { AppError, parseInput } from "@backrow/domain/errors";
import { usernameSchema } from "@backrow/domain/users";
import { readDocument } from "../common/documents.js";

/** Overwrites an account's entitlement without a receipt. No callable exposes this. */
export async function setEntitlement({ firestore }, { username, isPro, proExpiresAt }) {
  const usernamePath = `usernames/${parseInput(usernameSchema, username)}`;
  const reservation = await readDocument(firestore, usernamePath);
  if (!reservation) {
    throw new AppError("user-not-found", `${usernamePath} does not exist`);
  }
  await firestore.doc(`users/${reservation.userId}`).update({ isPro, proExpiresAt });
}
