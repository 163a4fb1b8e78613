import { AppError } from "@backrow/domain/errors";
import { getLimits } from "@backrow/domain/limits";

/** Returns the ids of the titles that the user's subscriptions include in their country. */
export async function getStreamableTitleIds({ catalog, getNow }, { user }) {
  if (!getLimits(user, getNow()).platformFilter) {
    throw new AppError("platformFilter-limit", "Filtering by service requires Pro");
  }
  return [...(await catalog.getTitleIdsOnServices(user.country, user.services))];
}
