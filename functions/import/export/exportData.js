import { AppError } from "@backrow/domain/errors";
import { getListId, getListPath } from "@backrow/domain/paths";
import { uniq } from "es-toolkit";
import { readDocuments } from "../../common/documents.js";
import { getCalendarDate } from "../calendarDate.js";
import { readAccountData, writeAccountJson } from "./accountData.js";
import { writeHistoryCsv, writeWatchlistCsv } from "./libraryCsv.js";

/** Returns the catalog's shows among documents, or throws "export-empty" when documents is empty. */
function readShows(catalog, documents) {
  if (documents.length === 0) {
    throw new AppError("export-empty", "There are no documents to export");
  }
  const showDocuments = documents.filter(({ title }) => title.type === "show");
  return catalog.getTitles(uniq(showDocuments.map((document) => document.titleId)));
}

async function exportHistory({ firestore, catalog }, { userId }) {
  const [entries, reviews] = await Promise.all(
    ["watchEntries", "reviews"].map((collection) =>
      readDocuments(firestore.collection(collection).where("userId", "==", userId)),
    ),
  );
  const showsById = await readShows(catalog, [...entries, ...reviews]);
  return writeHistoryCsv({ entries, reviews, showsById });
}

async function exportWatchlist({ firestore, catalog }, { userId }) {
  const list = firestore.doc(getListPath(getListId(userId, "want")));
  const items = await readDocuments(list.collection("items"));
  return writeWatchlistCsv({ items, showsById: await readShows(catalog, items) });
}

async function exportAccount({ firestore, getNow }, { userId, token }) {
  const data = await readAccountData(firestore, userId);
  return writeAccountJson({ exportedAt: getNow(), email: token.email ?? null, ...data });
}

const EXPORTS = {
  history: { extension: "csv", createText: exportHistory },
  watchlist: { extension: "csv", createText: exportWatchlist },
  account: { extension: "json", createText: exportAccount },
};

/** Returns `{ fileName, extension, text }`. */
export async function exportData(context, request) {
  const { kind } = request.input;
  const { extension, createText } = EXPORTS[kind];
  const date = getCalendarDate(context.getNow(), request.user.timeZone);
  const text = await createText(context, request);
  return { fileName: `backrow-${kind}-${date}.${extension}`, extension, text };
}
