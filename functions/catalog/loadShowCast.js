import { AppError } from "@backrow/domain/errors";
import { getProviderId } from "@backrow/domain/providers";
import { readDocument } from "../common/documents.js";
import { ProviderError } from "./providers/ProviderError.js";

async function fetchCast({ catalogProviders }, titleId) {
  try {
    const show = await catalogProviders.tvmaze.getShowWithCast(getProviderId(titleId));
    return show?.cast ?? [];
  } catch (error) {
    if (error instanceof ProviderError) {
      throw new AppError("provider-unavailable", error.message);
    }
    throw error;
  }
}

/** Fills in a show's cast, which TVmaze's index and search omit, when it is first opened. */
export async function loadShowCast(context, { input: { titleId } }) {
  const path = `titles/${titleId}`;
  const title = await readDocument(context.firestore, path);
  if (!title) {
    throw new AppError("title-not-found", `${path} does not exist`);
  }
  if (title.cast !== null) {
    return { cast: title.cast };
  }
  const cast = await fetchCast(context, titleId);
  await context.firestore.doc(path).update({ cast });
  return { cast };
}
