import { AppError, parseInput } from "@backrow/domain/errors";
import { getLimits } from "@backrow/domain/limits";
import { planMutation, requiresTitle } from "@backrow/domain/mutations/plan";
import { mutationSchema } from "@backrow/domain/mutations/schema";
import { getCollectionId, getListPath } from "@backrow/domain/paths";
import { applyMutationToGenreWeights } from "@backrow/domain/taste";
import { getTitleSummary } from "@backrow/domain/titles";
import { millisecondsInDay } from "date-fns/constants";
import { clamp } from "es-toolkit";
import { RETAINED_PERIOD_COUNT, spendQuota } from "../common/quota.js";
import { planActivity } from "./activity.js";
import { getNewMutations, recordAppliedSequence } from "./sequences.js";

const MAX_MUTATION_AGE_MS = (RETAINED_PERIOD_COUNT - 2) * millisecondsInDay;

function assertCanCreateList({ user, customListCount }, now) {
  const limit = getLimits(user, now).customLists;
  if (customListCount >= limit) {
    throw new AppError("customLists-limit", `customLists reached ${limit}`, { limit });
  }
}

function resolveMutation(request, { titles, createdAt }) {
  const mutation = { ...parseInput(mutationSchema, request), createdAt };
  if (!requiresTitle(mutation)) {
    return mutation;
  }
  if (!titles.has(mutation.titleId)) {
    throw new AppError("title-not-found", `titles/${mutation.titleId} does not exist`);
  }
  return { ...mutation, title: getTitleSummary(titles.get(mutation.titleId)) };
}

/** Changes state in place. Every check precedes the first change, so a refusal changes nothing. */
function applyMutation(state, mutation, now) {
  const { user, usage, taste, documents, actor } = state;
  const writes = planMutation(state, mutation);
  if (mutation.type === "createList") {
    assertCanCreateList(state, now);
    state.customListCount += 1;
  } else if (mutation.type === "deleteList") {
    state.customListCount -= 1;
  } else if (mutation.type === "swipe") {
    usage.swipes = spendQuota({ usage, quotaName: "swipes", user, at: mutation.createdAt });
  }
  taste.genreWeights = applyMutationToGenreWeights(taste.genreWeights, mutation, user.genres);
  state.activityChanges.push(...Object.entries(planActivity({ writes, documents, actor, now })));
  Object.entries(writes).forEach(([path, fields]) => documents.set(path, fields));
}

/** Applies one mutation as it was sent, or records its refusal. Changes state in place. */
function applyRequest(state, request, { titles, now }) {
  const { client } = state;
  const { sequence } = request;
  const earliestTime = Math.max(client.syncedUntil, now - MAX_MUTATION_AGE_MS);
  const createdAt = clamp(request.createdAt, earliestTime, now);
  try {
    applyMutation(state, resolveMutation(request, { titles, createdAt }), now);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    client.refusals.push({ sequence, code: error.code, details: error.details });
  }
  client.lastSequence = sequence;
  client.syncedUntil = createdAt;
}

/**
 * Discards the events of a list that the same batch made private, and the items of one that it
 * deleted. cleanUpList would delete them only after listeners and triggers had received them.
 */
function discardSupersededWrites(state, initialState) {
  const getList = (listId) => state.documents.get(getListPath(listId));
  state.activityChanges = state.activityChanges.filter(
    ([, event]) => !event?.listId || getList(event.listId)?.visibility === "public",
  );
  for (const [path, document] of state.documents) {
    if (document && getCollectionId(path) === "items" && !getList(document.listId)) {
      state.documents.set(path, initialState.documents.get(path));
    }
  }
}

/** Returns the state after the mutations that initialState has not applied yet. Performs no I/O. */
export function applyBatch(initialState, { batchId = null, mutations, hasMore, titles, now }) {
  const state = {
    ...initialState,
    usage: { ...initialState.usage },
    taste: { ...initialState.taste },
    client: { ...initialState.client },
    documents: new Map(initialState.documents),
    activityChanges: [],
  };
  const { client, clientId } = state;
  const newMutations = getNewMutations(client, { batchId, mutations });
  if (newMutations.length === 0) {
    return state;
  }

  // A client sends a batch only after it has received the refusals of the previous one.
  client.refusals = client.refusals.filter(({ sequence }) => sequence >= mutations[0].sequence);
  client.lastBatchId = batchId;
  for (const request of newMutations) {
    applyRequest(state, request, { titles, now });
  }
  discardSupersededWrites(state, initialState);

  // Mutations still in the outbox keep their own time, however many batches the outbox takes.
  if (!hasMore) {
    client.syncedUntil = now;
  }
  for (const document of [state.usage, state.taste]) {
    document.appliedSequences = recordAppliedSequence(document.appliedSequences, {
      clientId,
      sequence: client.lastSequence,
      at: now,
    });
  }
  return state;
}
