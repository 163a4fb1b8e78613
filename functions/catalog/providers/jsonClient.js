import { warn } from "firebase-functions/logger";
import ky, { HTTPError } from "ky";
import { ProviderError } from "./ProviderError.js";

const USER_AGENT = "Backrow/1.0 (movie and TV discovery app)";
const RETRY_COUNT = 2;

/** Logs a provider failure for the operator, and returns the error to throw. */
export function reportProviderError(message, options) {
  warn(message);
  return new ProviderError(message, options);
}

/** ky's own messages contain the URL, and so the API key. */
async function describeFailure(error) {
  if (!(error instanceof HTTPError)) {
    return error.cause?.code ?? error.name;
  }
  const body = await error.response.text().catch(() => "");
  return `HTTP ${error.response.status} ${body.slice(0, 100)}`;
}

/**
 * Returns `getJson(path, searchParams)`. It follows redirects, retries 429, 5xx and network errors
 * with exponential backoff, and throws a ProviderError after timeoutMs in total. A response with
 * notFoundStatus gives null.
 */
export function createJsonClient({
  providerName,
  baseUrl,
  notFoundStatus,
  timeoutMs = 12_000,
  retryDelayMs = 3000,
}) {
  const client = ky.create({
    headers: { "User-Agent": USER_AGENT },
    // ky's timeout ends at the response headers. The signal below also covers the body.
    timeout: false,
    retry: { limit: RETRY_COUNT, delay: (attemptCount) => retryDelayMs * 2 ** (attemptCount - 1) },
  });

  return async function getJson(path, searchParams) {
    try {
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await client.get(new URL(path, baseUrl), { searchParams, signal });
      return await response.json();
    } catch (error) {
      if (error instanceof HTTPError && error.response.status === notFoundStatus) {
        return null;
      }
      const message = `${providerName} ${path} failed: ${await describeFailure(error)}`;
      throw reportProviderError(message, { isOutage: error.name !== "SyntaxError" });
    }
  };
}
