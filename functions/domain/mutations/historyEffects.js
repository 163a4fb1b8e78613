import { AppError } from "../errors.js";
import {
  getListId,
  getListItemPath,
  getReviewPath,
  getSwipePath,
  getWatchEntryPath,
} from "../paths.js";
import { buildReview } from "../reviews.js";
import { buildWatchEntry } from "../watchEntries.js";

export function recordSwipe({ userId }, { titleId, action, createdAt }) {
  return { [getSwipePath(userId, titleId)]: { userId, titleId, action, at: createdAt } };
}

export function addWatchEntry({ userId, documents }, mutation) {
  const { title, watchedAt, isDateExact, source = "manual" } = mutation;
  const writes = { [getListItemPath(getListId(userId, "want"), title.id)]: null };
  const path = getWatchEntryPath(userId, title.id, watchedAt);
  const entry = documents.get(path);
  if (!entry || (isDateExact && !entry.isDateExact)) {
    const createdAt = entry?.createdAt ?? mutation.createdAt;
    writes[path] = buildWatchEntry({ userId, title, watchedAt, isDateExact, source, createdAt });
  }
  return writes;
}

export function moveWatchEntry({ userId, documents }, { titleId, watchedAt, newWatchedAt }) {
  const path = getWatchEntryPath(userId, titleId, watchedAt);
  const newPath = getWatchEntryPath(userId, titleId, newWatchedAt);
  const entry = documents.get(path);
  if (!entry) {
    throw new AppError("entry-not-found", `${path} does not exist`);
  }
  if (newPath !== path && documents.get(newPath)?.isDateExact) {
    throw new AppError("entry-exists", `${newPath} already exists`);
  }
  const writes = { [path]: null };
  writes[newPath] = buildWatchEntry({ ...entry, watchedAt: newWatchedAt, isDateExact: true });
  return writes;
}

export function deleteWatchEntry({ userId }, { titleId, watchedAt }) {
  return { [getWatchEntryPath(userId, titleId, watchedAt)]: null };
}

export function saveReview({ userId, documents }, mutation) {
  const path = getReviewPath(userId, mutation.titleId);
  const createdAt = documents.get(path)?.createdAt ?? mutation.createdAt;
  return { [path]: buildReview({ ...mutation, userId, createdAt }) };
}

export function deleteReview({ userId }, { titleId }) {
  return { [getReviewPath(userId, titleId)]: null };
}
