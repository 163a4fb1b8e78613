import { MAX_PICK_COUNT } from "@backrow/domain/ai";
import { AppError } from "@backrow/domain/errors";
import { getTitleSummary } from "@backrow/domain/titles";
import { uniqBy } from "es-toolkit";
import { readDocument } from "../common/documents.js";
import { findSeenTitleIds, readTaste } from "./history.js";
import { chargeAttempt, startAttempt } from "./metering.js";

/** Exceeds MAX_PICK_COUNT because unresolved, repeated and seen candidates are dropped. */
const CANDIDATE_COUNT = 8;

const PROVIDER_TIMEOUT_MS = 5000;

/** Returns `{ title, reason }` for each distinct candidate that the catalog matches with certainty. */
async function resolveCandidates(catalog, userId, candidates) {
  const results = await catalog.resolveTitles(
    candidates.map(({ name, year, type }) => ({ name, year, type })),
    { userId, timeoutMs: PROVIDER_TIMEOUT_MS },
  );
  const picks = results.flatMap(({ status, title }, index) =>
    status === "matched" ? { title: getTitleSummary(title), reason: candidates[index].reason } : [],
  );
  return uniqBy(picks, ({ title }) => title.id);
}

async function findPicks({ firestore, catalog, languageModel }, userId, prompt) {
  const candidates = await languageModel.recommendTitles({
    prompt,
    taste: await readTaste(firestore, userId),
    candidateCount: CANDIDATE_COUNT,
  });
  const picks = await resolveCandidates(catalog, userId, candidates.slice(0, CANDIDATE_COUNT));
  const titleIds = picks.map(({ title }) => title.id);
  const seenTitleIds = await findSeenTitleIds(firestore, userId, titleIds);
  return picks.filter(({ title }) => !seenTitleIds.has(title.id)).slice(0, MAX_PICK_COUNT);
}

/** Returns `{ picks }` for input.prompt. Spends one AI request only when there is a pick. */
export async function askAi(context, { userId, user, input: { prompt, requestId } }) {
  if (!user.hasAiConsent) {
    throw new AppError("ai-consent-required", `hasAiConsent is false in users/${userId}`);
  }
  const requestPath = `aiRequests/${userId}_${requestId}`;
  const completedRequest = await readDocument(context.firestore, requestPath);
  if (completedRequest) {
    return { picks: completedRequest.picks };
  }

  const attempt = await startAttempt(context, userId);
  const picks = await findPicks(context, userId, prompt);
  if (picks.length === 0) {
    throw new AppError("ai-no-match", "No candidate resolved to a title outside the history");
  }
  const resultTitleIds = picks.map(({ title }) => title.id);
  const request = { userId, prompt, resultTitleIds, picks, at: context.getNow() };
  const storedRequest = await chargeAttempt(context, { attempt, requestPath, request });
  return { picks: storedRequest.picks };
}
