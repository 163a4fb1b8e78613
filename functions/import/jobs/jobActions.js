import { AppError } from "@backrow/domain/errors";
import { getOpenQuestions } from "@backrow/domain/imports";
import { getListId, getListPath } from "@backrow/domain/paths";
import { compact, uniq } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { cleanUpList } from "../../library/cleanUpList.js";
import { deleteJob } from "./jobChunks.js";
import { readJobLease } from "./jobLease.js";
import { getResumeState, runJob } from "./runJob.js";

function assertState(job, expectedStates) {
  if (!expectedStates.includes(getResumeState(job))) {
    throw new AppError(
      "import-job-changed",
      `state must be one of ${expectedStates.join(", ")}, received ${job.state}`,
    );
  }
}

async function assertTitlesExist(catalog, corrections) {
  const titleIds = uniq(compact(corrections.map(({ titleId }) => titleId)));
  const titles = await catalog.getTitles(titleIds);
  const missingTitleId = titleIds.find((titleId) => !titles.has(titleId));
  if (missingTitleId) {
    throw new AppError("title-not-found", `titles/${missingTitleId} does not exist`);
  }
}

async function makeWatchedPrivate(firestore, userId) {
  const listId = getListId(userId, "watched");
  const fields = { visibility: "private", updatedAt: FieldValue.serverTimestamp() };
  await firestore.doc(getListPath(listId)).update(fields);
  await cleanUpList(firestore, listId, fields);
}

/** Reads the job's file again with one more answer. */
export async function answerImport(context, { userId, input: { jobId, questionId, answer } }) {
  const lease = await readJobLease(context, { userId, jobId });
  assertState(lease.job, ["matching", "preview"]);
  const answers = { ...lease.job.answers, [questionId]: answer };
  await runJob(context, lease, { fields: { state: "matching", answers } });
}

/** Adds a previewed job's rows to the library. A repeated request changes nothing. */
export async function confirmImport(context, { userId, input }) {
  const { jobId, corrections, includesRatings, makesWatchedPrivate } = input;
  const lease = await readJobLease(context, { userId, jobId });
  if (["importing", "done"].includes(getResumeState(lease.job))) {
    return;
  }
  assertState(lease.job, ["preview"]);
  const [openQuestion] = getOpenQuestions(lease.job);
  if (openQuestion) {
    throw new AppError("import-open-question", `Question ${openQuestion.id} has no answer`);
  }
  await assertTitlesExist(context.catalog, corrections);
  if (makesWatchedPrivate) {
    await makeWatchedPrivate(context.firestore, userId);
  }
  await runJob(context, lease, { fields: { state: "importing", corrections, includesRatings } });
}

/** Continues a failed job, or looks up a finished job's waiting rows, ahead of the scheduler. */
export async function resumeImport(context, { userId, input: { jobId } }) {
  const lease = await readJobLease(context, { userId, jobId });
  if (["failed", "done"].includes(lease.job.state)) {
    await runJob(context, lease);
  }
}

/** Removes what the job added. It also stops a job that is still importing. */
export async function undoImport(context, { userId, input: { jobId } }) {
  const lease = await readJobLease(context, { userId, jobId });
  assertState(lease.job, ["importing", "done", "undoing", "undone"]);
  await runJob(context, lease, { fields: { state: "undoing", progress: 0 } });
}

/** Deletes a job that has not been confirmed. */
export async function discardImport(context, { userId, input: { jobId } }) {
  const lease = await readJobLease(context, { userId, jobId });
  assertState(lease.job, ["matching", "preview"]);
  await deleteJob(context.firestore, lease);
}
