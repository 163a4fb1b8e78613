import { randomUUID } from "node:crypto";
import { syncMutations } from "../../functions/library/syncMutations.js";

/** Applies mutations as a new client of userId at context's time, and returns the refusal codes. */
export async function applyMutations(context, userId, mutations) {
  const createdAt = context.getNow();
  const input = {
    clientId: randomUUID(),
    hasMore: false,
    mutations: mutations.map((mutation, index) => ({
      sequence: index + 1,
      createdAt,
      ...mutation,
    })),
  };
  const { refusals } = await syncMutations(context, { userId, input });
  return refusals.map((refusal) => refusal.code);
}
