import { setImmediate } from "node:timers/promises";
import { AppError } from "@backrow/domain/errors";
import { getImportJobPath } from "@backrow/domain/imports";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { chunk } from "es-toolkit";
import { GrpcStatus } from "firebase-admin/firestore";
import { MAX_BATCH_SIZE, getDocument } from "../../common/documents.js";

/** The scheduler takes over a running job that has not committed for this long. */
export const LEASE_DURATION_MS = minutesToMilliseconds(3);

/** Every batch also updates the job. */
export const WRITES_PER_BATCH = MAX_BATCH_SIZE - 1;

const SUPERSEDED_STATUSES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/**
 * Returns the job and the functions through which a run makes all its writes. Each commit requires
 * the job document to be as this lease left it. After another run, an undo or a deletion changes
 * the job, the next commit writes nothing and throws "import-job-changed".
 */
export function createJobLease({ firestore, getNow }, snapshot) {
  let lastUpdateTime = snapshot.updateTime;
  const job = getDocument(snapshot);

  async function sendBatch(batch) {
    try {
      return await batch.commit();
    } catch (error) {
      if (SUPERSEDED_STATUSES.includes(error.code)) {
        throw new AppError("import-job-changed", `${snapshot.ref.path} changed during this run`);
      }
      throw error;
    }
  }

  /** Atomically applies the writes of batch and updates the job's fields. */
  async function commit(fields, batch = firestore.batch()) {
    const update = { dueAt: getNow() + LEASE_DURATION_MS, ...fields };
    const results = await sendBatch(batch.update(snapshot.ref, update, { lastUpdateTime }));
    lastUpdateTime = results.at(-1).writeTime;
    Object.assign(job, update);
  }

  /** Atomically applies the writes of batch and deletes the job. */
  async function commitDeletion(batch) {
    await sendBatch(batch.delete(snapshot.ref, { lastUpdateTime }));
  }

  /**
   * Calls `addWrite(batch, item)` for each item, and commits batchSize items at a time with the job
   * fields `getFields(batchItems)`. Each batch is built while Firestore applies the previous one.
   */
  async function commitInBatches(items, { batchSize = WRITES_PER_BATCH, addWrite, getFields }) {
    async function buildBatch(batchItems) {
      // Yields to the event loop, so that the pending commit sends its request first.
      await setImmediate();
      const batch = firestore.batch();
      batchItems.forEach((item) => addWrite(batch, item));
      return batch;
    }

    let pendingCommit;
    for (const batchItems of chunk(items, batchSize)) {
      const [batch] = await Promise.all([buildBatch(batchItems), pendingCommit]);
      pendingCommit = commit(getFields?.(batchItems), batch);
    }
    await pendingCommit;
  }

  return { job, commit, commitDeletion, commitInBatches };
}

/** Returns a lease on a job of userId, or throws "import-job-not-found". */
export async function readJobLease(context, { userId, jobId }) {
  const snapshot = await context.firestore.doc(getImportJobPath(jobId)).get();
  if (snapshot.get("userId") !== userId) {
    throw new AppError("import-job-not-found", `User ${userId} has no import job ${jobId}`);
  }
  return createJobLease(context, snapshot);
}
