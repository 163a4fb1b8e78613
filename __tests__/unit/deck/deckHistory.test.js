import { subDays } from "date-fns/subDays";
import { createDatabase } from "../../../services/database/createDatabase";
import {
  findExcludedTitleIds,
  readExcludedTitleIds,
  readSeeds,
} from "../../../services/library/deckHistory";
import { storeServerDocuments } from "../../../services/library/documents";
import { openSqlConnection } from "../../support/sqlConnection";

const now = Date.parse("2027-03-01T12:00:00Z");
const userId = "maya";
const titleId = "tvm:1";

function createSwipe(action, ageDays) {
  const at = subDays(now, ageDays).getTime();
  return { path: `swipes/maya_${titleId}`, data: { titleId, action, at } };
}

function createItem(listId, addedBy = userId) {
  return {
    path: `lists/${listId}/items/${titleId}`,
    data: { titleId, listId, addedBy, position: 0 },
  };
}

function createReview(stars) {
  return { path: `reviews/maya_${titleId}`, data: { titleId, stars, createdAt: now } };
}

function createEntry(watchedAt) {
  return { path: `watchEntries/maya_${titleId}_${watchedAt}`, data: { titleId, watchedAt } };
}

async function createLibrary(documents) {
  const database = createDatabase(openSqlConnection);
  const versionedDocuments = documents.map((document) => ({ ...document, version: 1 }));
  await database.write((connection, changedCollections) =>
    storeServerDocuments(connection, changedCollections, versionedDocuments),
  );
  return database;
}

describe.each([
  ["skipped 89 days ago", createSwipe("skip", 89), [titleId]],
  ["skipped 90 days ago", createSwipe("skip", 90), []],
  ["swiped right a year ago", createSwipe("watchlist", 365), [titleId]],
  ["saved", createItem("maya_want"), [titleId]],
  ["added to a shared list by a friend", createItem("theo_shared", "theo"), []],
  ["watched", createEntry("2020-05-01"), [titleId]],
  ["reviewed", createReview(2), [titleId]],
])("a title that was %s", (_, document, expected) => {
  test(`gives readExcludedTitleIds [${expected}]`, async () => {
    const database = await createLibrary([document]);

    expect(await readExcludedTitleIds(database, { userId, now })).toEqual(expected);
  });

  test(`gives findExcludedTitleIds [${expected}]`, async () => {
    const database = await createLibrary([document]);
    const titleIds = [titleId, "tvm:2"];

    expect(await findExcludedTitleIds(database, { userId, now, titleIds })).toEqual(expected);
  });
});

test("checks the pool against the library through the title index alone", async () => {
  const database = await createLibrary([]);
  const readRows = jest.spyOn(database, "readRows");
  await findExcludedTitleIds(database, { userId, now, titleIds: [titleId] });
  const [sql, parameters] = readRows.mock.lastCall;

  const steps = await database.readRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  const tableAccesses = steps
    .map(({ detail }) => detail)
    .filter((detail) => detail.includes("documents"));
  expect(tableAccesses).toEqual(
    Array(4).fill(expect.stringContaining("documents_by_title (title_id=?")),
  );
});

test.each([
  ["a saved title", [createItem("maya_want")], [{ titleId, kind: "saved" }]],
  ["a title rated 4", [createReview(4)], [{ titleId, kind: "rated" }]],
  ["a title rated 3.5", [createReview(3.5)], []],
  [
    "a rated favorite",
    [createItem("maya_favorites"), createReview(5)],
    [{ titleId, kind: "favorite" }],
  ],
])("reads the seeds of %s", async (_, documents, expected) => {
  expect(await readSeeds(await createLibrary(documents), userId)).toEqual(expected);
});
