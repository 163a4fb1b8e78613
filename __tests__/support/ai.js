import { randomUUID } from "node:crypto";
import { sumBy } from "es-toolkit";
import { askAi } from "../../functions/ai/askAi.js";
import { adminFirestore, callHandler, createTestContext, readAdminDocument } from "./admin.js";

export function createCandidate(name, year, type = "movie") {
  return { name, year, type, reason: `${name} fits the mood.` };
}

/** Returns a language model that replies with candidates and records its requests. */
export function createStubLanguageModel(candidates = [createCandidate("Alien", 1979)]) {
  return { recommendTitles: jest.fn(async () => candidates) };
}

export async function grantAiConsent(user) {
  await adminFirestore.doc(`users/${user.uid}`).update({ hasAiConsent: true });
  return user;
}

/** Runs askAi in this process. The remaining options override fields of the context. */
export function sendPrompt(user, options = {}) {
  const { prompt = "something tense", requestId = randomUUID(), ...overrides } = options;
  const context = createTestContext({ languageModel: createStubLanguageModel(), ...overrides });
  return callHandler(askAi, { context, user, input: { prompt, requestId } });
}

export async function readAiRequestCount(user) {
  const { aiRequests } = await readAdminDocument(`usage/${user.uid}`);
  return sumBy(aiRequests, (period) => period.count);
}
