import { getImportJobPath } from "@backrow/domain/imports";
import { GrpcStatus } from "firebase-admin/firestore";
import { getCalendarDate } from "../calendarDate.js";
import { countFileChunks, saveJobFile } from "./jobChunks.js";
import { LEASE_DURATION_MS, readJobLease } from "./jobLease.js";
import { parseJobFile, runJob } from "./runJob.js";

function buildJob({ userId, fileName, timeZone, createdAt }) {
  return {
    userId,
    fileName,
    timeZone,
    createdAt,
    importDate: getCalendarDate(createdAt, timeZone),
    state: "uploaded",
    failedState: null,
    attemptCount: 0,
    revision: 0,
    matched: 0,
    progress: 0,
    answers: {},
    corrections: [],
    includesRatings: true,
    added: { entries: 0, reviews: 0, wantToWatch: 0 },
  };
}

/** Stores a file as a job and builds its preview. A refused file leaves no job. */
export async function startImport(context, { userId, user, input: { jobId, fileName, base64 } }) {
  const { firestore, getNow } = context;
  const bytes = Buffer.from(base64, "base64");
  const job = buildJob({ userId, fileName, timeZone: user.timeZone, createdAt: getNow() });
  const parsedFile = await parseJobFile(job, bytes);

  try {
    await firestore.doc(getImportJobPath(jobId)).create({
      ...job,
      sourceFormat: parsedFile.sourceFormat,
      rows: parsedFile.rows.length,
      fileChunkCount: countFileChunks(bytes),
      dueAt: getNow() + LEASE_DURATION_MS,
    });
  } catch (error) {
    // A repeated request finds the job that the first one created.
    if (error.code !== GrpcStatus.ALREADY_EXISTS) {
      throw error;
    }
  }

  const lease = await readJobLease(context, { userId, jobId });
  if (lease.job.state === "uploaded") {
    await saveJobFile(firestore, lease, bytes);
    await runJob(context, lease, { parsedFile });
  }
}
