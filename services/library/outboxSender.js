import { omit } from "es-toolkit";
import { callFunction } from "../callFunction";
import { acknowledgeBatch, clearSequences, takeBatch } from "./outbox";

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 60_000;

/** The fields of a queued mutation that are not sent. */
const LOCAL_FIELDS = ["id", "isUndoable", "title"];

/**
 * Drains the outbox through syncMutations, one batch in flight, retrying with backoff. Call
 * `flush()` when a mutation is queued or deleted and when the connection returns.
 */
export function createOutboxSender(
  { firebase, database },
  { clientId, canSend, onSend, onAcknowledged, onFailure },
) {
  // The first call of a session, with an empty or a repeated batch, reads this from the server.
  let lastSequence = null;
  let failureCount = 0;
  let timer;
  let isSending = false;
  let isFlushRequested = false;
  let isStopped = false;

  async function requestSync(mutations, hasMore) {
    try {
      return await callFunction(firebase, "syncMutations", {
        clientId,
        batchId: mutations.at(-1)?.id ?? null,
        mutations: mutations.map((mutation) => omit(mutation, LOCAL_FIELDS)),
        hasMore,
      });
    } catch (error) {
      // The server applied none of the batch, so the retry can number it from the server's sequence.
      if (error.code === "sequence-mismatch" && !isStopped) {
        lastSequence = null;
        await clearSequences(database);
      }
      throw error;
    }
  }

  async function sendNextBatch() {
    const { mutations, hasMore, holdMs } = await takeBatch(database, lastSequence);
    if (isStopped) {
      return;
    }
    if (mutations.length === 0 && lastSequence !== null) {
      timer = hasMore ? setTimeout(flush, holdMs) : undefined;
      return;
    }
    onSend(mutations);
    const response = await requestSync(mutations, hasMore);
    if (isStopped) {
      return;
    }
    const mutationIds = await acknowledgeBatch(database, response);
    lastSequence = response.lastSequence;
    failureCount = 0;
    isFlushRequested ||= hasMore;
    const refusals = mutations.flatMap((mutation) =>
      response.refusals
        .filter(({ sequence }) => sequence === mutation.sequence)
        .map(({ code, details }) => ({ mutation, code, details })),
    );
    onAcknowledged({ mutationIds, refusals, usage: response.usage, taste: response.taste });
  }

  function scheduleRetry() {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    timer = setTimeout(flush, delayMs);
    onFailure(failureCount);
  }

  async function flush() {
    isFlushRequested = true;
    if (isSending) {
      return;
    }
    isSending = true;
    try {
      while (isFlushRequested && !isStopped && canSend()) {
        isFlushRequested = false;
        clearTimeout(timer);
        await sendNextBatch();
      }
    } catch {
      // Whatever failed, the batch is still in the outbox, and a replay applies once.
      if (!isStopped) {
        scheduleRetry();
      }
    } finally {
      isSending = false;
    }
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { flush, stop };
}
