import {
  IMPORT_TIMEOUT_SECONDS,
  answerImportSchema,
  confirmImportSchema,
  exportDataSchema,
  importJobSchema,
  startImportSchema,
} from "@backrow/domain/imports";
import { onSchedule } from "firebase-functions/v2/scheduler";
import { defineCallable } from "../common/callable.js";
import { exportData } from "./export/exportData.js";
import {
  answerImport,
  confirmImport,
  discardImport,
  resumeImport,
  undoImport,
} from "./jobs/jobActions.js";
import { resumeDueImports } from "./jobs/resumeDueImports.js";
import { startImport } from "./jobs/startImport.js";

export function createImportFunctions(context) {
  const options = {
    memory: "2GiB",
    // One 5 MB file of short rows can use half of that memory.
    concurrency: 1,
    timeoutSeconds: IMPORT_TIMEOUT_SECONDS,
    secrets: context.secrets.catalog,
  };
  const define = (schema, handler) => defineCallable(context, { schema, handler, ...options });

  return {
    startImport: define(startImportSchema, startImport),
    answerImport: define(answerImportSchema, answerImport),
    confirmImport: define(confirmImportSchema, confirmImport),
    resumeImport: define(importJobSchema, resumeImport),
    undoImport: define(importJobSchema, undoImport),
    discardImport: define(importJobSchema, discardImport),
    exportData: define(exportDataSchema, exportData),
    resumeDueImports: onSchedule({ ...options, schedule: "every 5 minutes" }, () =>
      resumeDueImports(context),
    ),
  };
}
