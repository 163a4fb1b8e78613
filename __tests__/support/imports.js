import { getImportJobPath } from "@backrow/domain/imports";
import { randomUUID } from "node:crypto";
import { confirmImport } from "../../functions/import/jobs/jobActions.js";
import { startImport } from "../../functions/import/jobs/startImport.js";
import { callHandler, readAdminCollection, readAdminDocument } from "./admin.js";
import { getFileBytes } from "./importFiles.js";

export function readJob(jobId) {
  return readAdminDocument(getImportJobPath(jobId));
}

export function readEntries(user) {
  return readAdminCollection("watchEntries", { userId: user.uid });
}

export function readReviews(user) {
  return readAdminCollection("reviews", { userId: user.uid });
}

/** Uploads content, and returns the id of its previewed job. */
export async function uploadFile(
  user,
  content,
  { context, jobId = randomUUID(), fileName = "export.csv" } = {},
) {
  const base64 = getFileBytes(content).toString("base64");
  await callHandler(startImport, { context, user, input: { jobId, fileName, base64 } });
  return jobId;
}

export function confirmJob(user, jobId, { context, ...options } = {}) {
  const defaults = { corrections: [], includesRatings: true, makesWatchedPrivate: false };
  return callHandler(confirmImport, { context, user, input: { jobId, ...defaults, ...options } });
}

/** Uploads and confirms content, and returns the id of its job. */
export async function importFile(user, content, options) {
  const jobId = await uploadFile(user, content, options);
  await confirmJob(user, jobId, options);
  return jobId;
}
