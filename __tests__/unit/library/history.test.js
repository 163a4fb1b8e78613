import { roundUpStars } from "@backrow/domain/reviews";
import { createDatabase } from "../../../services/database/createDatabase";
import { readDiary, readReviews } from "../../../services/library/diary";
import { storeServerDocuments } from "../../../services/library/documents";
import {
  readMonthlyCounts,
  readStatistics,
  readTotals,
} from "../../../services/library/statistics";
import { readTitleSummary } from "../../../services/library/titleSummary";
import { buildDiaryRows } from "../../../utils/diaryRows";
import { getTwelveMonths } from "../../../utils/months";
import { openSqlConnection } from "../../support/sqlConnection";
import { createMovie, createShow } from "../../support/titles";

const JAWS = createMovie("Jaws", 1975, { genres: ["Horror", "Thriller"], runtimeMinutes: 124 });
const UP = createMovie("Up", 2009, { genres: ["Animation"], runtimeMinutes: null });
const LOST = createShow("Lost", 2004, { genres: ["Thriller"], runtimeMinutes: 60 });

function buildEntry(title, watchedAt, fields) {
  return {
    path: `watchEntries/ana_${title.id}_${watchedAt}`,
    data: { titleId: title.id, title, watchedAt, isDateExact: true, createdAt: 1, ...fields },
  };
}

function buildUndatedEntry(title, watchedAt) {
  return buildEntry(title, watchedAt, { isDateExact: false });
}

function buildReview(title, stars, createdAt = 1) {
  return { path: `reviews/ana_${title.id}`, data: { titleId: title.id, title, stars, createdAt } };
}

async function createLibrary(...documents) {
  const database = createDatabase(openSqlConnection);
  const versionedDocuments = documents.map((document) => ({ ...document, version: 1 }));
  await database.write((connection, changedCollections) =>
    storeServerDocuments(connection, changedCollections, versionedDocuments),
  );
  return database;
}

describe("diary", () => {
  test("groups entries by month, newest first, with undated entries last", async () => {
    const database = await createLibrary(
      buildUndatedEntry(LOST, "2026-06-01"),
      buildEntry(JAWS, "2026-01-31"),
      buildEntry(UP, "2026-02-01"),
      buildEntry(JAWS, "2026-02-14"),
    );

    const rows = buildDiaryRows(await readDiary(database, { limit: 10 }));

    expect(rows.map((row) => row.entry?.title.name ?? row.id).join()).toBe(
      "2026-02,Jaws,Up,2026-01,Jaws,undated,Lost",
    );
  });

  test("lists the entry logged last first within a day", async () => {
    const database = await createLibrary(
      buildEntry(JAWS, "2026-02-01", { createdAt: 2 }),
      buildEntry(UP, "2026-02-01", { createdAt: 1 }),
    );

    const { rows } = await readDiary(database, { limit: 10 });

    expect(rows.map(({ title }) => title.name)).toEqual(["Jaws", "Up"]);
  });

  test("marks each dated viewing after the first as a rewatch", async () => {
    const database = await createLibrary(
      buildUndatedEntry(JAWS, "2019-01-01"),
      buildEntry(JAWS, "2020-01-01"),
      buildEntry(JAWS, "2026-01-01"),
    );

    const { rows } = await readDiary(database, { limit: 10 });

    expect(rows.map(({ isRewatch }) => isRewatch)).toEqual([true, false]);
  });

  test("counts a whole month when the page ends inside it", async () => {
    const database = await createLibrary(
      buildEntry(JAWS, "2026-02-14"),
      buildEntry(UP, "2026-02-01"),
    );

    expect((await readDiary(database, { limit: 1 })).countsByMonth).toEqual({ "2026-02": 2 });
  });

  test("gives an entry the stars of its title's review", async () => {
    const database = await createLibrary(buildEntry(JAWS, "2026-02-14"), buildReview(JAWS, 3.5));

    expect((await readDiary(database, { limit: 1 })).rows).toMatchObject([{ stars: 3.5 }]);
  });
});

describe("statistics", () => {
  test("leaves undated entries out of the monthly counts", async () => {
    const database = await createLibrary(
      buildEntry(JAWS, "2026-01-31"),
      buildUndatedEntry(UP, "2026-01-15"),
    );

    const counts = await readMonthlyCounts(database, {
      firstMonth: "2026-01",
      lastMonth: "2026-01",
    });

    expect(counts).toEqual({ "2026-01": 1 });
  });

  test("sums the known runtime of each movie viewing, and of no show", async () => {
    const database = await createLibrary(
      buildEntry(JAWS, "2020-01-01"),
      buildEntry(JAWS, "2026-01-01"),
      buildEntry(UP, "2026-01-01"),
      buildEntry(LOST, "2026-01-01"),
    );

    expect((await readTotals(database)).movieMinutes).toBe(248);
  });

  test("does not count an undated entry whose title has a dated one", async () => {
    const database = await createLibrary(
      buildUndatedEntry(JAWS, "2026-01-01"),
      buildEntry(JAWS, "2020-01-01"),
    );

    expect(await readTotals(database)).toMatchObject({ viewingCount: 1, undatedCount: 0 });
  });

  test("counts a rewatched title once in each of its genres", async () => {
    const database = await createLibrary(
      buildEntry(JAWS, "2020-01-01"),
      buildEntry(JAWS, "2026-01-01"),
      buildEntry(LOST, "2026-01-01"),
    );

    expect((await readStatistics(database)).topGenres).toEqual([
      { genre: "Thriller", titleCount: 2 },
      { genre: "Horror", titleCount: 1 },
    ]);
  });

  test("steps back twelve months at a time", () => {
    const months = getTwelveMonths("2027-01", 1);

    expect([months[0], months.at(-1)]).toEqual(["2025-02", "2026-01"]);
  });
});

test("lists the newest reviews up to the limit", async () => {
  const database = await createLibrary(
    buildReview(JAWS, 4, 2),
    buildReview(UP, 4, 3),
    buildReview(LOST, 4, 1),
  );

  const { rows } = await readReviews(database, { limit: 2 });

  expect(rows.map(({ title }) => title.name)).toEqual(["Up", "Jaws"]);
});

test("has no summary of a title that was only skipped", async () => {
  const database = await createLibrary({
    path: `swipes/ana_${JAWS.id}`,
    data: { titleId: JAWS.id, action: "skip", at: 1 },
  });

  expect(await readTitleSummary(database, JAWS.id)).toBeNull();
});

test.each([
  [-1, 0.5],
  [2.1, 2.5],
  [2.5, 2.5],
  [2.6, 3],
  [7, 5],
])("rounds %d up to %d stars", (stars, expectedStars) => {
  expect(roundUpStars(stars)).toBe(expectedStars);
});
