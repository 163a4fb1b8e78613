import { AppError } from "@backrow/domain/errors";

export function assertKnownTimeZone(timeZone) {
  try {
    Intl.DateTimeFormat("en", { timeZone });
  } catch {
    throw new AppError("invalid-input", `timeZone must be an IANA name, received "${timeZone}"`, {
      field: "timeZone",
    });
  }
}

export async function updateTimeZone({ firestore }, { userId, input }) {
  assertKnownTimeZone(input.timeZone);
  await firestore.doc(`users/${userId}`).update({ timeZone: input.timeZone });
}
