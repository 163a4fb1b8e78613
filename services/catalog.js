import { getAvailabilityId } from "@backrow/domain/availability";
import { AppError } from "@backrow/domain/errors";
import { titleIdSchema } from "@backrow/domain/titles";
import { noop } from "es-toolkit";
import { collection, doc, documentId, query, where } from "firebase/firestore";
import { callFunction } from "./callFunction";
import { subscribeToDocument, subscribeToDocuments } from "./firestore";

export function searchTitles(firebase, input) {
  return callFunction(firebase, "searchTitles", input);
}

/** A show's cast is empty until the server has fetched it. It then arrives in a later snapshot. */
export function subscribeToTitle(firebase, titleId, onData, onError) {
  // titleId can come from a deep link, and doc() throws on one that contains a slash.
  if (!titleIdSchema.safeParse(titleId).success) {
    onError(new AppError("title-not-found", `titleId is malformed, received ${titleId}`));
    return noop;
  }

  function handleTitle(title) {
    if (!title) {
      onError(new AppError("title-not-found", `titles/${titleId} does not exist`));
      return;
    }
    if (title.cast === null) {
      // The title is usable without its cast, and the next subscription tries again.
      callFunction(firebase, "loadShowCast", { titleId }).catch(noop);
    }
    onData({ ...title, cast: title.cast ?? [] });
  }
  return subscribeToDocument(doc(firebase.firestore, "titles", titleId), handleTitle, onError);
}

/** Reports the availability documents of 1 to 30 titleIds, as an object keyed by titleId. */
export function subscribeToAvailability({ firestore }, { titleIds, country }, onData, onError) {
  const ids = titleIds.map((titleId) => getAvailabilityId(titleId, country));
  return subscribeToDocuments(
    query(collection(firestore, "availability"), where(documentId(), "in", ids)),
    (documents) => onData(Object.fromEntries(documents.map((item) => [item.titleId, item]))),
    onError,
  );
}
