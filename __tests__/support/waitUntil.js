import { setTimeout as delay } from "node:timers/promises";

/** Polls getValue, which may be async, until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, { timeoutMs = 30_000, intervalMs = 50 } = {}) {
  // Created here so that its stack trace points at the caller.
  const timeoutError = new Error(`waitUntil received no truthy value in ${timeoutMs} ms`);
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(intervalMs);
  }
  throw timeoutError;
}
