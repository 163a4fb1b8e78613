import { AppError } from "@backrow/domain/errors";
import * as logger from "firebase-functions/logger";
import { RESPONSE_FORMAT, buildMessages, parseCandidates } from "./chatMessages.js";

const DEFAULT_TIMEOUT_MS = 30_000;

/** Reasoning tokens count toward this limit, so it is several times the size of a reply. */
const MAX_COMPLETION_TOKENS = 4000;

/** Returns a language model backed by any server that implements OpenAI's chat completions. */
export function createChatLanguageModel({
  baseUrl,
  model,
  apiKey,
  tokenLimitField = "max_completion_tokens",
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  async function createCompletion(messages) {
    // Imported on first use to keep the SDK out of the other functions' cold start.
    const { OpenAI } = await import("openai");
    // The SDK's retry sleeps for an unbounded Retry-After. The app offers the retry instead.
    const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0 });
    try {
      return await client.chat.completions.create(
        {
          model,
          messages,
          response_format: RESPONSE_FORMAT,
          [tokenLimitField]: MAX_COMPLETION_TOKENS,
        },
        // Unlike the SDK's timeout option, the signal also covers reading the response body.
        { signal: AbortSignal.timeout(timeoutMs) },
      );
    } catch (error) {
      logger.error(`POST ${baseUrl}/chat/completions failed`, error);
      throw new AppError("ai-unavailable", `The completion failed with status ${error.status}`);
    }
  }

  return {
    async recommendTitles(request) {
      return parseCandidates(await createCompletion(buildMessages(request)));
    },
  };
}
