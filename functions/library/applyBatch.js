import { AppError, parseInput } from "@backrow/domain/errors";
import { getLimits } from "@backrow/domain/limits";
import { planMutation, requiresTitle } from "@backrow/domain/mutations/plan";
import { mutationSchema } from "@backrow/domain/mutations/schema";
import { applyMutationToGenreWeights } from "@backrow/domain/taste";
import { millisecondsInDay } from "date-fns/constants";
import { clamp } from "es-toolkit";
import { RETAINED_PERIOD_COUNT, spendQuota } from "../common/quota.js";
import { planActivity } from "./activity.js";

const MAX_MUTATION_AGE_MS = (RETAINED_PERIOD_COUNT - 2) * millisecondsInDay;

function assertCanCreateList({ user, customListCount }, now) {
  const limit = getLimits(user, now).customLists;
  if (customListCount >= limit) {
    throw new AppError("customLists-limit", `customLists reached ${limit}`, { limit });
  }
}

function resolveMutation(request, { titles, createdAt }) {
  const mutation = { ...parseInput(mutationSchema, request), createdAt };
  if (requiresTitle(mutation) && !titles.has(mutation.titleId)) {
    throw new AppError("title-not-found", `titles/${mutation.titleId} does not exist`);
  }
  return { ...mutation, title: titles.get(mutation.titleId) };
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

/** Returns the state after the mutations that initialState has not applied yet. Performs no I/O. */
export function applyBatch(initialState, { mutations, hasMore, titles, now }) {
  const state = {
    ...initialState,
    usage: { ...initialState.usage },
    taste: { ...initialState.taste },
    client: { ...initialState.client },
    documents: new Map(initialState.documents),
    activityChanges: [],
  };
  const { client, clientId } = state;
  const newMutations = mutations.filter(({ sequence }) => sequence > client.lastSequence);
  if (newMutations.length === 0) {
    return state;
  }

  // A client sends a batch only after it has received the refusals of the previous one.
  client.refusals = client.refusals.filter(({ sequence }) => sequence >= mutations[0].sequence);
  for (const request of newMutations) {
    if (request.sequence !== client.lastSequence + 1) {
      throw new AppError(
        "sequence-gap",
        `sequence must be ${client.lastSequence + 1}, received ${request.sequence}`,
      );
    }
    const earliestTime = Math.max(client.syncedUntil, now - MAX_MUTATION_AGE_MS);
    const createdAt = clamp(request.createdAt, earliestTime, now);
    try {
      applyMutation(state, resolveMutation(request, { titles, createdAt }), now);
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      client.refusals.push({
        sequence: request.sequence,
        code: error.code,
        details: error.details,
      });
    }
    client.lastSequence = request.sequence;
    client.syncedUntil = createdAt;
  }

  // Mutations still in the outbox keep their own time, however many batches the outbox takes.
  if (!hasMore) {
    client.syncedUntil = now;
  }
  for (const document of [state.usage, state.taste]) {
    document.appliedSequences = { ...document.appliedSequences, [clientId]: client.lastSequence };
  }
  return state;
}
