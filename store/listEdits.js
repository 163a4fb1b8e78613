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

/** Adding to the Watched list means "seen at some time", as a down swipe does. */
export function addTitleToList(list, title) {
  return list.kind === "watched"
    ? addWatchEntry({ title, watchedAt: getCalendarDate(Date.now()), isDateExact: false })
    : addListItem({ listId: list.id, title });
}

/** Removes a row from any of the user's lists, and resolves with a function that restores it. */
export function removeTitleFromList(list, { title, position }) {
  return async (dispatch, getState, { database }) => {
    if (list.kind === "watched") {
      const entries = await readWatchEntries(database, title.id);
      await Promise.all(entries.map((entry) => dispatch(deleteWatchEntry(entry))));
      return () => Promise.all(entries.map((entry) => dispatch(addWatchEntry(entry))));
    }
    await dispatch(removeListItem({ listId: list.id, titleId: title.id }));
    return () => dispatch(addListItem({ listId: list.id, title, position }));
  };
}

export function reorderList({ listId, items, fromIndex, toIndex }) {
  const batches = chunk(computeMoves(items, fromIndex, toIndex), MAX_MOVED_ITEM_COUNT);
  return (dispatch) =>
    Promise.all(batches.map((moves) => dispatch(moveListItems({ listId, moves }))));
}
