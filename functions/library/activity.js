import { getCollectionId, getDocumentId, getListId, getListPath } from "@backrow/domain/paths";

/** Returns the event that announces a library document, or null when it is not announced. */
function describeEvent(path, document, documents) {
  if (!document) {
    return null;
  }
  const { userId, titleId, title } = document;
  const event = { titleId, title, refId: null, listId: null, review: null };

  switch (getCollectionId(path)) {
    case "reviews": {
      const { stars, text, hasSpoiler } = document;
      const refId = getDocumentId(path);
      return {
        ...event,
        id: `reviewed_${refId}`,
        verb: "reviewed",
        refId,
        review: { stars, text, hasSpoiler },
      };
    }
    case "items": {
      const { listId } = document;
      const list = documents.get(getListPath(listId));
      const verb = list.kind === "favorites" ? "favorited" : "saved";
      return list.visibility === "public"
        ? {
            ...event,
            id: `${verb}_${listId}_${titleId}`,
            verb,
            refId: listId,
            listId,
            listName: list.name,
          }
        : null;
    }
    case "watchEntries": {
      const listId = getListId(userId, "watched");
      // The id holds createdAt, not the date, so the event and its comments survive a date edit.
      return documents.get(getListPath(listId)).visibility === "public"
        ? {
            ...event,
            id: `watched_${userId}_${titleId}_${document.createdAt}`,
            verb: "watched",
            listId,
          }
        : null;
    }
    default:
      return null;
  }
}

/**
 * Returns the event changes that one mutation's writes imply, as `{ [activityId]: fields to merge,
 * or null to delete }`. documents holds the state before the writes.
 */
export function planActivity({ writes, documents, actor, now }) {
  const changes = {};
  for (const path of Object.keys(writes)) {
    const document = documents.get(path);
    const previousEvent = describeEvent(path, document, documents);
    // An imported document was never announced.
    if (previousEvent && !document.importJobId) {
      changes[previousEvent.id] = null;
    }
  }
  for (const [path, document] of Object.entries(writes)) {
    const event = describeEvent(path, document, documents);
    if (!event || document.importJobId || document.source === "import") {
      continue;
    }
    const { id, ...fields } = event;
    if (!(id in changes)) {
      changes[id] = { ...fields, actorId: actor.id, actor, at: now };
    } else if (event.review) {
      changes[id] = { review: event.review };
    } else {
      delete changes[id];
    }
  }
  return changes;
}
