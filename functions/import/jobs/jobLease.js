import { AppError } from "@backrow/domain/errors";
import { getImportJobPath } from "@backrow/domain/imports";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { GrpcStatus } from "firebase-admin/firestore";
import { getDocument } from "../../common/documents.js";

/** The scheduler takes over a running job that has not committed for this long. */
export const LEASE_DURATION_MS = minutesToMilliseconds(3);

const SUPERSEDED_STATUSES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/**
 * Returns `{ job, commit }`, through which a run makes all its writes. Each commit requires the job
 * document to be as this lease left it. After another run, an undo or a deletion changes the job,
 * the next commit writes nothing and throws "import-job-changed".
 */
export function createJobLease({ firestore, getNow }, snapshot) {
  let lastUpdateTime = snapshot.updateTime;
  const job = getDocument(snapshot);

  /** Atomically updates the job's fields and applies the writes that `addWrites(batch)` adds. */
  async function commit(fields, addWrites) {
    const update = { dueAt: getNow() + LEASE_DURATION_MS, ...fields };
    const batch = firestore.batch().update(snapshot.ref, update, { lastUpdateTime });
    addWrites?.(batch);
    try {
      const [jobResult] = await batch.commit();
      lastUpdateTime = jobResult.writeTime;
    } catch (error) {
      if (SUPERSEDED_STATUSES.includes(error.code)) {
        throw new AppError("import-job-changed", `${snapshot.ref.path} changed during this run`);
      }
      throw error;
    }
    Object.assign(job, update);
  }

  return { job, commit };
}

/** Returns a lease on a job of userId, or throws "import-job-not-found". */
export async function readJobLease(context, { userId, jobId }) {
  const snapshot = await context.firestore.doc(getImportJobPath(jobId)).get();
  if (snapshot.get("userId") !== userId) {
    throw new AppError("import-job-not-found", `User ${userId} has no import job ${jobId}`);
  }
  return createJobLease(context, snapshot);
}
