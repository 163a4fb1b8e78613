import { createDatabase } from "../../../services/database/createDatabase";
import { claimLocalData } from "../../../services/cache";
import { storeServerDocuments } from "../../../services/library/documents";
import { readListItems } from "../../../services/library/lists";
import { openSqlConnection } from "../../support/sqlConnection";
import { createMovie } from "../../support/titles";

const AMELIE = createMovie("Amélie", 2001, { rating: 8.3, runtimeMinutes: 122 });
const JAWS = createMovie("Jaws", 1975, { rating: 8.1, runtimeMinutes: null });
const UP = createMovie("Up", 2009, { rating: null, runtimeMinutes: 96 });

let database;

beforeEach(() => {
  database = createDatabase(openSqlConnection);
});

function storeDocuments(...documents) {
  return database.write((connection, changedCollections) =>
    storeServerDocuments(connection, changedCollections, documents),
  );
}

function buildItem(title, position, version = 1) {
  return {
    path: `lists/ana_want/items/${title.id}`,
    version,
    data: { listId: "ana_want", titleId: title.id, title, position },
  };
}

function buildEntry(title, watchedAt, isDateExact = true) {
  return {
    path: `watchEntries/ana_${title.id}_${watchedAt}`,
    version: 1,
    data: { titleId: title.id, title, watchedAt, isDateExact },
  };
}

function readRows(options) {
  return readListItems(database, { userId: "ana", listId: "ana_want", limit: 10, ...options });
}

test.each([
  ["position", ["Jaws", "Up", "Amélie"]],
  ["name", ["Amélie", "Jaws", "Up"]],
  ["year", ["Up", "Amélie", "Jaws"]],
  ["rating", ["Amélie", "Jaws", "Up"]],
  ["runtime", ["Up", "Amélie", "Jaws"]],
])("sorts a list by %s, unknown values last", async (sort, expectedNames) => {
  await storeDocuments(buildItem(JAWS, -20), buildItem(UP, 3), buildItem(AMELIE, 10));

  expect((await readRows({ sort })).map((row) => row.title.name)).toEqual(expectedNames);
});

test("a delayed older copy does not restore a deleted document", async () => {
  await storeDocuments({ ...buildItem(JAWS, 0, 2), data: null });

  await storeDocuments(buildItem(JAWS, 0, 1));

  expect(await readRows()).toEqual([]);
});

test("Watched shows a rewatched title once, by its latest exact date", async () => {
  await storeDocuments(
    buildEntry(UP, "2020-01-01"),
    buildEntry(UP, "2024-01-01"),
    buildEntry(UP, "2027-01-01", false),
  );

  expect(await readRows({ listId: "ana_watched" })).toMatchObject([{ watchedAt: "2024-01-01" }]);
});

test("a second account sees nothing of the first", async () => {
  await claimLocalData(database, { userId: "ana", newClientId: "1" });
  await storeDocuments(buildItem(JAWS, 0));

  await claimLocalData(database, { userId: "ben", newClientId: "2" });

  expect(await readRows()).toEqual([]);
});
