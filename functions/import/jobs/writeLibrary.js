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
import { compact, countBy, groupBy, mapValues, uniq } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { readDocuments, readDocumentsOfTitles } from "../../common/documents.js";
import { refreshListSummary } from "../../library/listSummary.js";
import { deleteWithTombstone } from "../../library/tombstones.js";
import { getNoonInstant } from "../calendarDate.js";
import { planImport } from "../planImport.js";
import { WRITES_PER_BATCH } from "./jobLease.js";

/** A delete also writes a tombstone. */
const DELETES_PER_BATCH = Math.floor(WRITES_PER_BATCH / 2);

/** For more titles, reading the whole library is faster than one query per 30 of them. */
export const MAX_QUERIED_TITLE_COUNT = 300;

function getLibraryQueries(firestore, userId) {
  return {
    entries: firestore.collection("watchEntries").where("userId", "==", userId),
    reviews: firestore.collection("reviews").where("userId", "==", userId),
    wantToWatch: firestore.doc(getListPath(getListId(userId, "want"))).collection("items"),
  };
}

function readDocumentsOfRows(query, rows) {
  const titleIds = uniq(compact(rows.map((row) => row.title?.id)));
  return titleIds.length > MAX_QUERIED_TITLE_COUNT
    ? readDocuments(query)
    : readDocumentsOfTitles(query, titleIds);
}

/** Returns the user's library, or at least the part of it that concerns rows. */
async function readLibrary(firestore, userId, rows) {
  const queries = getLibraryQueries(firestore, userId);
  const { history = [], watchlist = [] } = groupBy(rows, (row) => row.destination);
  const [entries, reviews, items] = await Promise.all([
    readDocumentsOfRows(queries.entries.select("titleId", "watchedAt"), history),
    readDocumentsOfRows(queries.reviews.select("titleId"), rows),
    readDocumentsOfRows(queries.wantToWatch.select("titleId"), watchlist),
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
    fields: buildWatchEntry({ userId, source: "import", createdAt, ...entry }),
  }));
  const reviews = plan.reviews.map((review) => ({
    kind: "reviews",
    path: getReviewPath(userId, review.title.id),
    fields: buildReview({ userId, createdAt: getReviewTime(review.date), ...review }),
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
  const library = await readLibrary(firestore, job.userId, rows);
  const plan = planImport(rows, { today: job.importDate, library });
  const documents = buildDocuments(plan, job);
  let completedCount = 0;

  await lease.commitInBatches(documents, {
    addWrite(batch, { path, fields }) {
      const updatedAt = FieldValue.serverTimestamp();
      batch.create(firestore.doc(path), { importJobId: job.id, updatedAt, ...fields });
    },
    getFields(batchDocuments) {
      completedCount += batchDocuments.length;
      const countsByKind = countBy(batchDocuments, (document) => document.kind);
      return {
        added: mapValues(job.added, (count, kind) => count + (countsByKind[kind] ?? 0)),
        progress: completedCount / documents.length,
      };
    },
  });
  await refreshWantToWatch(firestore, job);
}

/** Deletes the job's documents. One that the user has edited has no importJobId, and stays. */
export async function removeFromLibrary(firestore, lease) {
  const { job } = lease;
  const addedCount = job.added.entries + job.added.reviews + job.added.wantToWatch;

  for (const query of Object.values(getLibraryQueries(firestore, job.userId))) {
    const { docs } = await query.where("importJobId", "==", job.id).select().get();
    await lease.commitInBatches(docs, {
      batchSize: DELETES_PER_BATCH,
      addWrite: (batch, { ref, updateTime }) =>
        deleteWithTombstone(firestore, batch, {
          ownerId: job.userId,
          path: ref.path,
          precondition: { lastUpdateTime: updateTime },
        }),
      getFields: (snapshots) => ({ progress: job.progress + snapshots.length / addedCount }),
    });
  }
  await refreshWantToWatch(firestore, job);
}

async function refreshWantToWatch(firestore, job) {
  if (job.added.wantToWatch > 0) {
    await refreshListSummary(firestore, getListId(job.userId, "want"));
  }
}
