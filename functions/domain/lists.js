import { z } from "zod";
import { textSchema } from "./text.js";

export const SYSTEM_LIST_NAMES = {
  want: "Want to Watch",
  watched: "Watched",
  favorites: "Favorites",
};

export const LIST_VISIBILITIES = ["private", "public", "collaborative"];
export const MAX_LIST_NAME_LENGTH = 60;
export const COVER_TITLE_COUNT = 4;

/** The distance between the positions of items added one millisecond apart. */
export const POSITION_STEP = 1024;

export const listIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}_[A-Za-z0-9-]{1,64}$/);

export const listFieldsSchema = z.object({
  name: textSchema.min(1).max(MAX_LIST_NAME_LENGTH),
  visibility: z.enum(LIST_VISIBILITIES),
});

export function buildList({ ownerId, name, kind, visibility, createdAt }) {
  return {
    ownerId,
    name,
    kind,
    visibility,
    memberIds: [ownerId],
    itemCount: 0,
    coverTitles: [],
    createdAt,
  };
}

/**
 * The default position puts the item first. It depends on addedAt alone, so members who add items
 * concurrently need no knowledge of each other's.
 */
export function buildListItem({ listId, ownerId, title, addedBy, addedAt, position }) {
  return {
    listId,
    ownerId,
    titleId: title.id,
    title,
    addedBy,
    addedAt,
    position: position ?? -addedAt * POSITION_STEP,
  };
}
