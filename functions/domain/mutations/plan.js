import {
  getListId,
  getListItemPath,
  getListPath,
  getReviewPath,
  getSwipePath,
  getWatchEntryPath,
} from "../paths.js";
import {
  addWatchEntry,
  deleteReview,
  deleteWatchEntry,
  moveWatchEntry,
  recordSwipe,
  saveReview,
} from "./historyEffects.js";
import {
  addListItem,
  createList,
  deleteList,
  leaveList,
  moveListItems,
  removeListItem,
  removeListMember,
  updateList,
} from "./listEffects.js";

/** Returns the library edit that a swipe implies, or null for a skip. */
function getSwipeEdit(swipe, userId) {
  switch (swipe.action) {
    case "watchlist":
      return { ...swipe, type: "addListItem", listId: getListId(userId, "want") };
    case "favorite":
      return { ...swipe, type: "addListItem", listId: getListId(userId, "favorites") };
    case "watched":
      return {
        ...swipe,
        type: "addWatchEntry",
        watchedAt: swipe.localDate,
        isDateExact: false,
        source: "swipe",
      };
    default:
      return null;
  }
}

function planSwipe(state, swipe) {
  const edit = getSwipeEdit(swipe, state.userId);
  return { ...recordSwipe(state, swipe), ...(edit && planMutation(state, edit)) };
}

const EFFECTS_BY_TYPE = {
  swipe: planSwipe,
  // Genre weights are not library documents; see applyMutationToGenreWeights.
  resetTaste: () => ({}),
  createList,
  updateList,
  deleteList,
  leaveList,
  removeListMember,
  addListItem,
  removeListItem,
  moveListItems,
  addWatchEntry,
  moveWatchEntry,
  deleteWatchEntry,
  saveReview,
  deleteReview,
};

/**
 * Returns the writes of a mutation as `{ [path]: fields, or null to delete }`, or throws the
 * AppError that refuses it. The app and the server both call it. `state` is `{ userId, documents }`,
 * where documents maps each path from getMutationPaths to its current fields.
 */
export function planMutation(state, mutation) {
  return EFFECTS_BY_TYPE[mutation.type](state, mutation);
}

/** Returns the path of every document that planMutation reads or writes. */
export function getMutationPaths(mutation, userId) {
  const { listId, titleId, watchedAt } = mutation;
  switch (mutation.type) {
    case "swipe": {
      const edit = getSwipeEdit(mutation, userId);
      return [getSwipePath(userId, titleId), ...(edit ? getMutationPaths(edit, userId) : [])];
    }
    case "createList":
    case "updateList":
    case "deleteList":
    case "leaveList":
    case "removeListMember":
      return [getListPath(listId)];
    case "addListItem":
    case "removeListItem":
      return [getListPath(listId), getListItemPath(listId, titleId)];
    case "moveListItems":
      return [
        getListPath(listId),
        ...mutation.moves.map((move) => getListItemPath(listId, move.titleId)),
      ];
    case "addWatchEntry":
      return [
        getWatchEntryPath(userId, titleId, watchedAt),
        getListItemPath(getListId(userId, "want"), titleId),
      ];
    case "moveWatchEntry":
      return [watchedAt, mutation.newWatchedAt].map((date) =>
        getWatchEntryPath(userId, titleId, date),
      );
    case "deleteWatchEntry":
      return [getWatchEntryPath(userId, titleId, watchedAt)];
    case "saveReview":
    case "deleteReview":
      return [getReviewPath(userId, titleId)];
    default:
      return [];
  }
}

/** Whether planMutation needs the summary of `mutation.titleId` in `mutation.title`. */
export function requiresTitle(mutation) {
  return ["swipe", "addListItem", "addWatchEntry", "saveReview"].includes(mutation.type);
}
