import { z } from "zod";
import { randomIdSchema } from "../ids.js";
import { listFieldsSchema, listIdSchema } from "../lists.js";
import { reviewFieldsSchema } from "../reviews.js";
import { SWIPE_ACTIONS } from "../taste.js";
import { titleIdSchema } from "../titles.js";
import { userIdSchema } from "../users.js";
import { calendarDateSchema } from "../watchEntries.js";

export const MAX_SYNC_BATCH_SIZE = 50;
export const MAX_MOVED_ITEM_COUNT = 50;

/** How long a swipe stays in the outbox, where Undo can delete it. */
export const UNDO_WINDOW_MS = 5000;

const listId = listIdSchema;
const titleId = titleIdSchema;
const watchedAt = calendarDateSchema;
const position = z.int();

const FIELDS_BY_TYPE = {
  swipe: { titleId, action: z.enum(SWIPE_ACTIONS), localDate: calendarDateSchema },
  resetTaste: {},
  createList: { listId, ...listFieldsSchema.shape },
  updateList: { listId, ...listFieldsSchema.partial().shape },
  deleteList: { listId },
  leaveList: { listId },
  removeListMember: { listId, memberId: userIdSchema },
  addListItem: { listId, titleId, position: position.optional() },
  removeListItem: { listId, titleId },
  moveListItems: {
    listId,
    moves: z.array(z.object({ titleId, position })).min(1).max(MAX_MOVED_ITEM_COUNT),
  },
  addWatchEntry: { titleId, watchedAt, isDateExact: z.boolean().default(true) },
  moveWatchEntry: { titleId, watchedAt, newWatchedAt: calendarDateSchema },
  deleteWatchEntry: { titleId, watchedAt },
  saveReview: { titleId, ...reviewFieldsSchema.shape },
  deleteReview: { titleId },
};

/** A mutation as sent. It names a title by id alone; the server supplies the summary. */
export const mutationSchema = z.discriminatedUnion(
  "type",
  Object.entries(FIELDS_BY_TYPE).map(([type, fields]) =>
    z.object({ type: z.literal(type), ...fields }),
  ),
);

/** Each mutation is validated separately, so an invalid one cannot block those queued behind it. */
export const syncRequestSchema = z.object({
  clientId: randomIdSchema,
  batchId: randomIdSchema.nullable().default(null),
  mutations: z
    .array(z.looseObject({ sequence: z.int().positive(), createdAt: z.int() }))
    .max(MAX_SYNC_BATCH_SIZE),
  hasMore: z.boolean().default(false),
});
