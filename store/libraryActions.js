import { getListId } from "@backrow/domain/paths";
import { getCalendarDate } from "@backrow/domain/watchEntries";
import { selectUserId } from "./accountSlice";
import { queueMutation } from "./outboxSlice";

// Each thunk queues one mutation, resolves once it is stored, and rejects with an AppError.

export { undoMutation as undoSwipe } from "./outboxSlice";

/** Resolves with the id that undoSwipe takes. */
export function swipeTitle({ title, action }) {
  return queueMutation({
    type: "swipe",
    title,
    action,
    localDate: getCalendarDate(Date.now()),
    isUndoable: true,
  });
}

export function resetTaste() {
  return queueMutation({ type: "resetTaste" });
}

/** Resolves with the new list's id. */
export function createList({ name, visibility }) {
  return async (dispatch, getState, { createId }) => {
    const listId = getListId(selectUserId(getState()), createId());
    await dispatch(queueMutation({ type: "createList", listId, name, visibility }));
    return listId;
  };
}

/** changes holds name, visibility or both. */
export function updateList({ listId, ...changes }) {
  return queueMutation({ type: "updateList", listId, ...changes });
}

export function deleteList({ listId }) {
  return queueMutation({ type: "deleteList", listId });
}

export function leaveList({ listId }) {
  return queueMutation({ type: "leaveList", listId });
}

export function removeListMember({ listId, memberId }) {
  return queueMutation({ type: "removeListMember", listId, memberId });
}

/** Without a position the item goes first. */
export function addListItem({ listId, title, position }) {
  return queueMutation({ type: "addListItem", listId, title, position });
}

export function removeListItem({ listId, titleId, isUndoable }) {
  return queueMutation({ type: "removeListItem", listId, titleId, isUndoable });
}

/** moves is an array of `{ titleId, position }`. */
export function moveListItems({ listId, moves }) {
  return queueMutation({ type: "moveListItems", listId, moves });
}

/** Adds title to, or removes it from, the user's system list of kind "want" or "favorites". */
export function setSystemListItem({ kind, title, isIncluded }) {
  return (dispatch, getState) => {
    const listId = getListId(selectUserId(getState()), kind);
    return dispatch(
      isIncluded ? addListItem({ listId, title }) : removeListItem({ listId, titleId: title.id }),
    );
  };
}

export function addWatchEntry({ title, watchedAt, isDateExact }) {
  return queueMutation({ type: "addWatchEntry", title, watchedAt, isDateExact });
}

export function moveWatchEntry({ titleId, watchedAt, newWatchedAt }) {
  return queueMutation({ type: "moveWatchEntry", titleId, watchedAt, newWatchedAt });
}

export function deleteWatchEntry({ titleId, watchedAt, isUndoable }) {
  return queueMutation({ type: "deleteWatchEntry", titleId, watchedAt, isUndoable });
}

export function saveReview({ title, stars, text, hasSpoiler }) {
  return queueMutation({ type: "saveReview", title, stars, text, hasSpoiler });
}

export function deleteReview({ titleId }) {
  return queueMutation({ type: "deleteReview", titleId });
}
