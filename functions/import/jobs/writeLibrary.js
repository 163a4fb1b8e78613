import { POSITION_STEP, buildListItem } from "@backrow/domain/lists";
import {
  getListId,
  getListItemPath,
  getListPath,
  getReviewPath,
  getWatchEntryPath,
} from "@backrow/domain/paths";
import { buildReview } from "@backrow/domain/reviews";
import { buildWatchEntry } from "@backrow/domain/watchEntries";
import { chunk, compact, mapValues, uniq } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { MAX_BATCH_SIZE, readDocuments, readDocumentsOfTitles } from "../../common/documents.js";
import { refreshListSummary } from "../../library/listSummary.js";
import { deleteWithTombstone } from "../../library/tombstones.js";
import { getNoonInstant } from "../calendarDate.js";
import { planImport } from "../planImport.js";

// Every batch also updates the job, and a delete also writes a tombstone.
const CREATES_PER_BATCH = MAX_BATCH_SIZE - 1;
const DELETES_PER_BATCH = Math.floor(CREATES_PER_BATCH / 2);

/** For more titles, reading the whole library is faster than one query per 30 of them. */
export const MAX_QUERIED_TITLE_COUNT = 300;

function getLibraryQueries(firestore, userId) {
  return {
    entries: firestore.collection("watchEntries").where("userId", "==", userId),
    reviews: firestore.collection("reviews").where("userId", "==", userId),
    wantToWatch: firestore.doc(getListPath(getListId(userId, "want"))).collection("items"),
  };
}

/** Returns the user's library, or at least the part of it that concerns titleIds. */
async function readLibrary(firestore, userId, titleIds) {
  const queries = getLibraryQueries(firestore, userId);
  const readQuery = (query) =>
    titleIds.length > MAX_QUERIED_TITLE_COUNT
      ? readDocuments(query)
      : readDocumentsOfTitles(query, titleIds);
  const [entries, reviews, items] = await Promise.all([
    readQuery(queries.entries.select("titleId", "watchedAt")),
    readQuery(queries.reviews.select("titleId")),
    readQuery(queries.wantToWatch.select("titleId")),
  ]);
  return {
    entries,
    reviewedTitleIds: reviews.map((review) => review.titleId),
    wantToWatchTitleIds: items.map((item) => item.titleId),
  };
}

/** Returns `{ kind, path, fields }` for each document of plan. */
function buildDocuments(plan, { userId, createdAt, timeZone, includesRatings, added }) {
  const listId = getListId(userId, "want");
  const getReviewTime = (date) =>
    date ? Math.min(getNoonInstant(date, timeZone), createdAt) : createdAt;
  const entries = plan.entries.map((entry) => ({
    kind: "entries",
    path: getWatchEntryPath(userId, entry.title.id, entry.watchedAt),
    fields: buildWatchEntry({ ...entry, userId, source: "import", createdAt }),
  }));
  const reviews = plan.reviews.map((review) => ({
    kind: "reviews",
    path: getReviewPath(userId, review.title.id),
    fields: buildReview({ ...review, userId, createdAt: getReviewTime(review.date) }),
  }));
  const items = plan.wantToWatchTitles.map((title, index) => ({
    kind: "wantToWatch",
    path: getListItemPath(listId, title.id),
    fields: buildListItem({
      listId,
      title,
      ownerId: userId,
      addedBy: userId,
      addedAt: createdAt,
      // Positive positions put imported titles below the user's own, in the file's order.
      position: (createdAt + added.wantToWatch + index) * POSITION_STEP,
    }),
  }));
  return [...entries, ...(includesRatings ? reviews : []), ...items];
}

/**
 * Creates the documents that the library lacks, so a repeated run continues where the last one
 * stopped. `create` fails the batch if the user adds the same document meanwhile.
 */
export async function addToLibrary(firestore, lease, rows) {
  const { job } = lease;
  const titleIds = uniq(compact(rows.map((row) => row.title?.id)));
  const library = await readLibrary(firestore, job.userId, titleIds);
  const plan = planImport(rows, { today: job.importDate, library });
  const documents = buildDocuments(plan, job);
  let completedCount = 0;

  for (const batchDocuments of chunk(documents, CREATES_PER_BATCH)) {
    completedCount += batchDocuments.length;
    const added = mapValues(
      job.added,
      (count, kind) => count + batchDocuments.filter((document) => document.kind === kind).length,
    );
    await lease.commit({ added, progress: completedCount / documents.length }, (batch) => {
      for (const { path, fields } of batchDocuments) {
        const updatedAt = FieldValue.serverTimestamp();
        batch.create(firestore.doc(path), { ...fields, importJobId: job.id, updatedAt });
      }
    });
  }
  await refreshWantToWatch(firestore, job);
}

/** Deletes the job's documents. One that the user has edited has no importJobId, and stays. */
export async function removeFromLibrary(firestore, lease) {
  const { job } = lease;
  const addedCount = job.added.entries + job.added.reviews + job.added.wantToWatch;

  for (const query of Object.values(getLibraryQueries(firestore, job.userId))) {
    const { docs } = await query.where("importJobId", "==", job.id).select().get();
    for (const snapshots of chunk(docs, DELETES_PER_BATCH)) {
      await lease.commit({ progress: job.progress + snapshots.length / addedCount }, (batch) => {
        for (const { ref, updateTime } of snapshots) {
          const precondition = { lastUpdateTime: updateTime };
          deleteWithTombstone(firestore, batch, {
            ownerId: job.userId,
            path: ref.path,
            precondition,
          });
        }
      });
    }
  }
  await refreshWantToWatch(firestore, job);
}

async function refreshWantToWatch(firestore, job) {
  if (job.added.wantToWatch > 0) {
    await refreshListSummary(firestore, getListId(job.userId, "want"));
  }
}
