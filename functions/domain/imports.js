import { z } from "zod";
import { AppError } from "./errors.js";
import { titleIdSchema } from "./titles.js";

export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 250_000;
const MAX_CORRECTION_COUNT = 5000;
export const MAX_ANSWER_LENGTH = 100;

/** The longest that one import or export function runs. */
export const IMPORT_TIMEOUT_SECONDS = 540;

/** Each row is in the section named by its status. A row with a warning is also in "warnings". */
export const IMPORT_SECTIONS = [
  "uncertain",
  "unmatched",
  "warnings",
  "waiting",
  "matched",
  "skipped",
];

export const EXPORT_KINDS = ["history", "watchlist", "account"];

const MAX_BASE64_LENGTH = Math.ceil(MAX_IMPORT_BYTE_COUNT / 3) * 4;

export const importJobSchema = z.object({ jobId: z.string().regex(/^[A-Za-z0-9-]{8,64}$/) });

export const startImportSchema = importJobSchema.extend({
  fileName: z.string().min(1).max(255),
  // The margin lets a file over the limit be refused as too large, not as invalid input.
  base64: z.string().max(2 * MAX_BASE64_LENGTH),
});

export const answerImportSchema = importJobSchema.extend({
  questionId: z.enum(["dateOrder", "profile", "destination", "ratingScale"]),
  answer: z.string().max(MAX_ANSWER_LENGTH),
});

/** A null titleId leaves the group's rows out. */
const correctionSchema = z.object({
  groupId: z.string().max(32),
  titleId: titleIdSchema.nullable(),
});

export const confirmImportSchema = importJobSchema.extend({
  corrections: z.array(correctionSchema).max(MAX_CORRECTION_COUNT),
  includesRatings: z.boolean(),
  makesWatchedPrivate: z.boolean(),
});

export const exportDataSchema = z.object({ kind: z.enum(EXPORT_KINDS) });

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new AppError(
      "import-too-large",
      `byteCount must be at most ${MAX_IMPORT_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}

export function getImportJobPath(jobId) {
  return `importJobs/${jobId}`;
}

/** name is a section, "rows" or "file". */
export function getImportChunkPath({ jobId, revision, name, index }) {
  return `${getImportJobPath(jobId)}/chunks/${revision}_${name}_${index}`;
}

/** Returns the questions that must be answered before the job can be confirmed. */
export function getOpenQuestions({ questions }) {
  return questions.filter((question) => question.isOpen);
}

/** Returns the fields of a row or group that the user corrected to title, or left out with null. */
export function getCorrectedMatch(title) {
  return title
    ? { status: "matched", title, alternatives: [] }
    : { status: "skipped", title, alternatives: [], skipReason: "left-out" };
}
