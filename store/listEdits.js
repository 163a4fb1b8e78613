import { computeMoves } from "@backrow/domain/listOrder";
import { MAX_MOVED_ITEM_COUNT } from "@backrow/domain/mutations/schema";
import { getCalendarDate } from "@backrow/domain/watchEntries";
import { chunk } from "es-toolkit";
import { readWatchEntries } from "../services/library/lists";
import {
  addListItem,
  addWatchEntry,
  deleteWatchEntry,
  moveListItems,
  removeListItem,
} from "./libraryActions";
import { undoMutation } from "./outboxSlice";

/** Adding to the Watched list means "seen at some time", as a down swipe does. */
export function addTitleToList(list, title) {
  return list.kind === "watched"
    ? addWatchEntry({ title, watchedAt: getCalendarDate(Date.now()), isDateExact: false })
    : addListItem({ listId: list.id, title });
}

/**
 * Removes a title from any of the user's lists, and resolves with the ids that undoRemoval takes.
 * An undone removal is never sent, so the item keeps its author, its event and the event's comments.
 */
export function removeTitleFromList(list, titleId) {
  return async (dispatch, getState, { database }) => {
    if (list.kind !== "watched") {
      return [await dispatch(removeListItem({ listId: list.id, titleId, isUndoable: true }))];
    }
    const entries = await readWatchEntries(database, titleId);
    return Promise.all(
      entries.map((entry) => dispatch(deleteWatchEntry({ ...entry, isUndoable: true }))),
    );
  };
}

/** Resolves with false when the undo window has passed. */
export function undoRemoval(mutationIds) {
  return async (dispatch) => {
    const results = await Promise.all(mutationIds.map((id) => dispatch(undoMutation(id))));
    return results.every(Boolean);
  };
}

export function reorderList({ listId, items, fromIndex, toIndex }) {
  const batches = chunk(computeMoves(items, fromIndex, toIndex), MAX_MOVED_ITEM_COUNT);
  return (dispatch) =>
    Promise.all(batches.map((moves) => dispatch(moveListItems({ listId, moves }))));
}
