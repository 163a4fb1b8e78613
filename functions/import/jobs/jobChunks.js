import { deserialize, serialize } from "node:v8";
import { gunzipSync, gzipSync } from "node:zlib";
import { getImportChunkPath, getImportJobPath } from "@backrow/domain/imports";
import { mapValues, range, sumBy, uniq } from "es-toolkit";
import { chunkByBytes } from "../../common/chunkByBytes.js";
import { planImport } from "../planImport.js";
import { buildSections } from "../sections.js";

// Firestore allows 1 MiB a document, and its emulator 4 MiB a batch.
const BINARY_CHUNK_BYTE_COUNT = 500_000;
const SECTION_CHUNK_BYTE_COUNT = 100_000;
const CHUNKS_PER_BATCH = 8;
const GZIP_OPTIONS = { level: 1 };

/** The uploaded file is revision 0. Each save of the rows adds a revision. */
const FILE_REVISION = 0;

function splitBytes(bytes) {
  return range(0, bytes.length, BINARY_CHUNK_BYTE_COUNT).map((start) =>
    bytes.subarray(start, start + BINARY_CHUNK_BYTE_COUNT),
  );
}

function splitGroups(groups) {
  return chunkByBytes(groups, SECTION_CHUNK_BYTE_COUNT).map((page) => JSON.stringify(page));
}

function buildChunks(location, payloads) {
  return payloads.map((payload, index) => ({
    path: getImportChunkPath({ ...location, index }),
    fields: { revision: location.revision, payload },
  }));
}

function getChunkReferences(firestore, location, chunkCount) {
  return range(chunkCount).map((index) =>
    firestore.doc(getImportChunkPath({ ...location, index })),
  );
}

async function readBytes(firestore, location, chunkCount) {
  const snapshots = await firestore.getAll(...getChunkReferences(firestore, location, chunkCount));
  return Buffer.concat(snapshots.map((snapshot) => snapshot.get("payload")));
}

function writeChunks(firestore, lease, chunks) {
  return lease.commitInBatches(chunks, {
    batchSize: CHUNKS_PER_BATCH,
    addWrite: (batch, { path, fields }) => batch.set(firestore.doc(path), fields),
  });
}

function getFileLocation(job) {
  return { jobId: job.id, revision: FILE_REVISION, name: "file" };
}

export function countFileChunks(bytes) {
  return splitBytes(bytes).length;
}

export function saveJobFile(firestore, lease, bytes) {
  return writeChunks(firestore, lease, buildChunks(getFileLocation(lease.job), splitBytes(bytes)));
}

export function readJobFile(firestore, job) {
  return readBytes(firestore, getFileLocation(job), job.fileChunkCount);
}

export function deleteJobFile(firestore, { job, commitInBatches }) {
  const references = getChunkReferences(firestore, getFileLocation(job), job.fileChunkCount);
  return commitInBatches(references, { addWrite: (batch, reference) => batch.delete(reference) });
}

export async function readJobRows(firestore, job) {
  const location = { jobId: job.id, revision: job.revision, name: "rows" };
  return deserialize(gunzipSync(await readBytes(firestore, location, job.rowChunkCount)));
}

/** Deletes the job's chunks of every revision that keptRevisions does not list. */
export async function deleteChunks(firestore, lease, keptRevisions) {
  const chunks = firestore.doc(getImportJobPath(lease.job.id)).collection("chunks");
  const { docs } = await chunks.select("revision").get();
  const staleChunks = docs.filter((snapshot) => !keptRevisions.includes(snapshot.get("revision")));
  await lease.commitInBatches(staleChunks, { addWrite: (batch, { ref }) => batch.delete(ref) });
}

/** Deletes the job and its chunks in one batch, so that neither outlives the other. */
export async function deleteJob(firestore, lease) {
  const jobReference = firestore.doc(getImportJobPath(lease.job.id));
  const chunkReferences = await jobReference.collection("chunks").listDocuments();
  const batch = firestore.batch();
  chunkReferences.forEach((reference) => batch.delete(reference));
  await lease.commitDeletion(batch);
}

function countRows(rows, today) {
  const { entries, reviews, wantToWatchTitles } = planImport(rows, { today });
  return {
    rows: rows.length,
    matched: rows.filter((row) => row.title).length,
    hasRatings: rows.some((row) => row.stars && !row.isEpisode && !row.skipReason),
    destinations: uniq(rows.filter((row) => !row.skipReason).map((row) => row.destination)),
    planned: {
      entries: entries.length,
      reviews: reviews.length,
      wantToWatch: wantToWatchTitles.length,
    },
  };
}

/**
 * Stores rows and their sections as a new revision. The job switches to it, together with fields,
 * only when every chunk is written, so a reader never sees a partial revision.
 */
export async function saveJobRows(firestore, lease, rows, fields) {
  const location = { jobId: lease.job.id, revision: lease.job.revision + 1 };
  // Unlike JSON, V8's format stores a title once however many rows refer to it.
  const rowPayloads = splitBytes(gzipSync(serialize(rows), GZIP_OPTIONS));
  const sections = buildSections(rows);
  const payloadsByName = { rows: rowPayloads, ...mapValues(sections, splitGroups) };
  const chunks = Object.entries(payloadsByName).flatMap(([name, payloads]) =>
    buildChunks({ ...location, name }, payloads),
  );
  await writeChunks(firestore, lease, chunks);

  await lease.commit({
    ...fields,
    ...countRows(rows, lease.job.importDate),
    revision: location.revision,
    rowChunkCount: rowPayloads.length,
    sections: mapValues(sections, (groups, name) => ({
      rowCount: sumBy(groups, (group) => group.rowCount),
      chunkCount: payloadsByName[name].length,
    })),
  });
  if (location.revision > FILE_REVISION + 1) {
    await deleteChunks(firestore, lease, [FILE_REVISION, location.revision]);
  }
}
