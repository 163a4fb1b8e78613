import { AppError } from "@backrow/domain/errors";
import { getListId, getListPath } from "@backrow/domain/paths";
import { uniq } from "es-toolkit";
import { getCalendarDate } from "../calendarDate.js";
import { readAccountData, readQuery, writeAccountJson } from "./accountData.js";
import { writeHistoryCsv, writeWatchlistCsv } from "./libraryCsv.js";

/** Returns the catalog titles of documents, or throws "export-empty" when there are none. */
function readTitles(catalog, documents) {
  if (documents.length === 0) {
    throw new AppError("export-empty", "There are no documents to export");
  }
  return catalog.getTitles(uniq(documents.map((document) => document.titleId)));
}

async function exportHistory({ firestore, catalog }, { userId }) {
  const [entries, reviews] = await Promise.all(
    ["watchEntries", "reviews"].map((collection) =>
      readQuery(firestore.collection(collection).where("userId", "==", userId)),
    ),
  );
  const titlesById = await readTitles(catalog, [...entries, ...reviews]);
  return writeHistoryCsv({ entries, reviews, titlesById });
}

async function exportWatchlist({ firestore, catalog }, { userId }) {
  const list = firestore.doc(getListPath(getListId(userId, "want")));
  const items = await readQuery(list.collection("items"));
  return writeWatchlistCsv({ items, titlesById: await readTitles(catalog, items) });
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
