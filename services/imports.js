import {
  IMPORT_TIMEOUT_SECONDS,
  assertImportSize,
  getImportChunkPath,
  getImportJobPath,
} from "@backrow/domain/imports";
import { collection, doc, limit, orderBy, query, where } from "firebase/firestore";
import { callFunction } from "./callFunction";
import { fetchDocument, subscribeToDocument, subscribeToDocuments } from "./firestore";

const MAX_LISTED_JOB_COUNT = 30;

export function callImportFunction(firebase, name, input) {
  return callFunction(firebase, name, input, { timeout: IMPORT_TIMEOUT_SECONDS * 1000 });
}

/** Sends a picked file to the server, and resolves when its preview is ready. */
export async function uploadImportFile(firebase, { jobId, file }) {
  try {
    assertImportSize(file.byteCount);
    const base64 = await file.readBase64();
    await callImportFunction(firebase, "startImport", { jobId, fileName: file.name, base64 });
  } finally {
    file.release();
  }
}

export function subscribeToImportJobs({ firestore }, userId, onData, onError) {
  const jobs = query(
    collection(firestore, "importJobs"),
    where("userId", "==", userId),
    orderBy("createdAt", "desc"),
    limit(MAX_LISTED_JOB_COUNT),
  );
  return subscribeToDocuments(jobs, onData, onError);
}

export function subscribeToImportJob({ firestore }, jobId, onData, onError) {
  return subscribeToDocument(doc(firestore, getImportJobPath(jobId)), onData, onError);
}

/** Returns one page of a section. It is empty when a newer revision has replaced this one. */
export async function fetchImportGroups({ firestore }, { jobId, revision, section, index }) {
  const path = getImportChunkPath({ jobId, revision, name: section, index });
  const chunk = await fetchDocument(doc(firestore, path));
  return chunk ? JSON.parse(chunk.payload) : [];
}
