import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { logger } from "firebase-functions";
import { deleteJob } from "./jobChunks.js";
import { createJobLease } from "./jobLease.js";
import { MAX_ATTEMPT_COUNT, markJobFailed, runJob } from "./runJob.js";

const MAX_JOB_COUNT = 50;
/** No job starts after this long, which leaves the last one time to finish. */
const START_WINDOW_MS = minutesToMilliseconds(4);

function resumeDueJob(context, lease) {
  // A job that never left "uploaded" may lack part of its file.
  if (["uploaded", "preview"].includes(lease.job.state)) {
    return deleteJob(context.firestore, lease);
  }
  // A run that exhausts its memory or time cannot record its own failure.
  if (lease.job.attemptCount >= MAX_ATTEMPT_COUNT) {
    return markJobFailed(context, lease);
  }
  return runJob(context, lease);
}

/** Continues interrupted jobs and those with waiting rows, and deletes expired previews. */
export async function resumeDueImports(context) {
  const startedAt = context.getNow();
  const { docs } = await context.firestore
    .collection("importJobs")
    .where("dueAt", "<=", startedAt)
    .orderBy("dueAt")
    .limit(MAX_JOB_COUNT)
    .get();

  for (const snapshot of docs) {
    if (context.getNow() - startedAt > START_WINDOW_MS) {
      return;
    }
    try {
      await resumeDueJob(context, createJobLease(context, snapshot));
    } catch (error) {
      // One failing job must not hold up the others.
      if (error.code !== "import-job-changed") {
        logger.error(`${snapshot.ref.path} failed`, error);
      }
    }
  }
}
