import { getTitleSummary } from "@backrow/domain/titles";
import { milliseconds } from "date-fns/milliseconds";
import { compact, uniq } from "es-toolkit";
import { matchRows, matchWaitingRows } from "../matchRows.js";
import { applyCorrections } from "../sections.js";
import { deleteChunks, deleteJobFile, readJobFile, readJobRows, saveJobRows } from "./jobChunks.js";
import { addToLibrary, removeFromLibrary } from "./writeLibrary.js";

export const PREVIEW_LIFETIME_MS = milliseconds({ days: 7 });
export const WAITING_RETRY_DELAY_MS = milliseconds({ hours: 1 });
export const MAX_ATTEMPT_COUNT = 5;

/** The parser's libraries load on first use, so that they delay no other function's start. */
export async function parseJobFile({ fileName, answers, timeZone, createdAt }, bytes) {
  const { parseImportFile } = await import("../parser/parseImportFile.js");
  return parseImportFile({ fileName, bytes, answers, timeZone, now: createdAt });
}

function createResolver({ catalog }, { userId }) {
  return (queries) => catalog.resolveTitles(queries, { userId, isImport: true });
}

async function buildPreview(context, lease, parsedFile) {
  const { firestore, getNow } = context;
  const { job } = lease;
  const { rows, ...fileFields } =
    parsedFile ?? (await parseJobFile(job, await readJobFile(firestore, job)));
  const matchedRows = await matchRows(rows, createResolver(context, job));
  await saveJobRows(firestore, lease, matchedRows, fileFields);
  return { state: "preview", dueAt: getNow() + PREVIEW_LIFETIME_MS };
}

async function readCorrectedRows({ firestore, catalog }, lease) {
  const { corrections } = lease.job;
  const rows = await readJobRows(firestore, lease.job);
  if (corrections.length === 0) {
    return rows;
  }
  const titles = await catalog.getTitles(uniq(compact(corrections.map(({ titleId }) => titleId))));
  const titlesByGroupId = new Map(
    corrections.map(({ groupId, titleId }) => [
      groupId,
      titleId && getTitleSummary(titles.get(titleId)),
    ]),
  );
  const correctedRows = applyCorrections(rows, titlesByGroupId);
  await saveJobRows(firestore, lease, correctedRows, { corrections: [] });
  return correctedRows;
}

async function importRows(context, lease) {
  const { firestore, getNow } = context;
  const newRows = (await readCorrectedRows(context, lease)).filter((row) => !row.isImported);
  await addToLibrary(firestore, lease, newRows);
  // The file can hold more than history, such as an email address, so it is not kept.
  await deleteJobFile(firestore, lease);
  return { state: "done", dueAt: lease.job.sections.waiting.rowCount > 0 ? getNow() : null };
}

async function importWaitingRows(context, lease) {
  const { firestore, getNow } = context;
  const { job } = lease;
  // Importing a row twice would restore an entry that the user has since edited or deleted.
  const storedRows = (await readJobRows(firestore, job)).map((row) => ({
    ...row,
    isImported: row.title !== null,
  }));
  const rows = await matchWaitingRows(storedRows, createResolver(context, job));
  const waitingRowCount = rows.filter((row) => row.status === "waiting").length;
  if (waitingRowCount === job.sections.waiting.rowCount) {
    return { dueAt: waitingRowCount > 0 ? getNow() + WAITING_RETRY_DELAY_MS : null };
  }
  await saveJobRows(firestore, lease, rows, { state: "importing", progress: 0 });
  return importRows(context, lease);
}

async function undoRows({ firestore }, lease) {
  await removeFromLibrary(firestore, lease);
  await deleteChunks(firestore, lease, []);
  return { state: "undone", dueAt: null };
}

/** Each step is safe to repeat, and returns the fields that complete it. */
const STEPS = {
  matching: buildPreview,
  importing: importRows,
  done: importWaitingRows,
  undoing: undoRows,
};

/** Returns the state whose step the job runs next. */
export function getResumeState({ state, failedState }) {
  if (state === "uploaded") {
    return "matching";
  }
  return state === "failed" ? failedState : state;
}

/** The scheduler retries a failed job until it has had MAX_ATTEMPT_COUNT attempts. */
export function markJobFailed({ getNow }, { job, commit }) {
  const dueAt = job.attemptCount < MAX_ATTEMPT_COUNT ? getNow() : null;
  return commit({ state: "failed", failedState: getResumeState(job), dueAt });
}

/**
 * Updates the job with fields and runs the step of its state. parsedFile spares the first step
 * from parsing the file again.
 */
export async function runJob(context, lease, { fields, parsedFile } = {}) {
  const { job, commit } = lease;
  const attemptCount = job.attemptCount + 1;
  await commit({ state: getResumeState(job), failedState: null, attemptCount, ...fields });
  try {
    const finalFields = await STEPS[job.state](context, lease, parsedFile);
    await commit({ ...finalFields, attemptCount: 0 });
  } catch (error) {
    // If this run was superseded, the commit throws "import-job-changed" and changes nothing.
    await markJobFailed(context, lease);
    throw error;
  }
}
