import { parseInput } from "@backrow/domain/errors";
import { MAX_SYNC_BATCH_SIZE, mutationSchema } from "@backrow/domain/mutations/schema";
import { getTitleSummary } from "@backrow/domain/titles";
import { createSlice, original } from "@reduxjs/toolkit";
import { deleteUnsentMutation, insertMutation } from "../services/library/outbox";
import { selectUserId } from "./accountSlice";
import { batchAcknowledged, sessionStarted } from "./actions";
import { clockTicked } from "./clockSlice";

const STALLED_FAILURE_COUNT = 5;

function removeMutations(state, mutationIds) {
  // Filtering the original array avoids creating an Immer draft for each queued mutation.
  state.mutations = original(state.mutations).filter(({ id }) => !mutationIds.includes(id));
}

/** Mirrors the outbox table, so that counters and the deck respond without waiting for SQLite. */
export const outboxSlice = createSlice({
  name: "outbox",
  initialState: { mutations: [], refusals: [], failureCount: 0 },
  reducers: {
    mutationQueued(state, { payload: mutation }) {
      state.mutations.push(mutation);
    },
    mutationRemoved(state, { payload: mutationId }) {
      removeMutations(state, [mutationId]);
    },
    batchSent(state, { payload: sentMutations }) {
      const sentMutationsById = new Map(sentMutations.map((mutation) => [mutation.id, mutation]));
      state.mutations = original(state.mutations).map(
        (mutation) => sentMutationsById.get(mutation.id) ?? mutation,
      );
    },
    batchFailed(state, { payload: failureCount }) {
      state.failureCount = failureCount;
    },
    refusalsShown(state) {
      state.refusals = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.mutations = payload.mutations;
      })
      .addCase(batchAcknowledged, (state, { payload }) => {
        removeMutations(state, payload.mutationIds);
        state.refusals.push(...payload.refusals);
        state.failureCount = 0;
      }),
  selectors: {
    selectPendingMutations: (state) => state.mutations,
    selectRefusals: (state) => state.refusals,
    selectHasBacklog: (state) =>
      state.mutations.length > MAX_SYNC_BATCH_SIZE && state.failureCount === 0,
    selectIsSyncStalled: (state) =>
      state.mutations.length > 0 && state.failureCount >= STALLED_FAILURE_COUNT,
  },
});

export const { batchFailed, batchSent, mutationQueued, mutationRemoved, refusalsShown } =
  outboxSlice.actions;
export const { selectHasBacklog, selectIsSyncStalled, selectPendingMutations, selectRefusals } =
  outboxSlice.selectors;

/**
 * Queues a mutation and resolves with its id once it is stored, or rejects with an AppError. fields
 * follow mutationSchema; a mutation that embeds a title passes `title` in place of `titleId`. With
 * isUndoable it stays unsent for UNDO_WINDOW_MS, so that undoMutation can delete it.
 */
export function queueMutation({ title, isUndoable = false, ...fields }) {
  return async (dispatch, getState, { database, createId }) => {
    const mutation = {
      ...parseInput(mutationSchema, title ? { ...fields, titleId: title.id } : fields),
      id: createId(),
      sequence: null,
      isUndoable,
      createdAt: Date.now(),
      title: title && getTitleSummary(title),
    };
    const insertion = insertMutation(database, selectUserId(getState()), mutation);
    dispatch(clockTicked(mutation.createdAt));
    dispatch(mutationQueued(mutation));
    try {
      await insertion;
    } catch (error) {
      dispatch(mutationRemoved(mutation.id));
      throw error;
    }
    return mutation.id;
  };
}

/** Rolls back a mutation that was never sent. Resolves with false when it is too late. */
export function undoMutation(mutationId) {
  return async (dispatch, getState, { database }) => {
    const isDeleted = await deleteUnsentMutation(database, mutationId);
    if (isDeleted) {
      dispatch(mutationRemoved(mutationId));
    }
    return isDeleted;
  };
}
