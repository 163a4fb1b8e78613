/** The suffix is the kind of a system list, or a random id for a custom list. */
export function getListId(ownerId, suffix) {
  return `${ownerId}_${suffix}`;
}

export function getListOwnerId(listId) {
  return listId.split("_")[0];
}

export function getListPath(listId) {
  return `lists/${listId}`;
}

export function getListItemPath(listId, titleId) {
  return `lists/${listId}/items/${titleId}`;
}

function getWatchEntryId(userId, titleId, watchedAt) {
  return `${userId}_${titleId}_${watchedAt}`;
}

export function getWatchEntryPath(userId, titleId, watchedAt) {
  return `watchEntries/${getWatchEntryId(userId, titleId, watchedAt)}`;
}

function getReviewId(userId, titleId) {
  return `${userId}_${titleId}`;
}

export function getReviewPath(userId, titleId) {
  return `reviews/${getReviewId(userId, titleId)}`;
}

export function getSwipePath(userId, titleId) {
  return `swipes/${userId}_${titleId}`;
}

/** Returns the id of the collection that directly contains the document at path. */
export function getCollectionId(path) {
  return path.split("/").at(-2);
}

export function getDocumentId(path) {
  return path.split("/").at(-1);
}
