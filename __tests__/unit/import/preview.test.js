import { createZip, parseFile, previewFile } from "../../support/importFiles";

const ALIEN_ID = "omdb:tt0078748";
const BREAKING_BAD_ID = "tvm:169";
const HEAT_ID = "omdb:tt0113277";
const JAWS_ID = "omdb:tt0073195";

const IMDB_EPISODE = [
  "Const,Your Rating,Date Rated,Title,Title Type,Year",
  "tt1615550,8,2024-02-02,Breaking Bad: Fly,Episodio TV,2010",
];

test("keeps a rewatch and drops a duplicate", async () => {
  const lines = ["Title,Date", "Alien,2022-10-31", "Alien,2023-10-31", "Alien,2023-10-31"];

  const { entries } = await previewFile(lines);

  expect(entries.map((entry) => entry.watchedAt)).toEqual(["2022-10-31", "2023-10-31"]);
});

test("collapses episodes to one entry for each show and date", async () => {
  const { entries } = await previewFile([
    "Title,Date",
    "Breaking Bad: Season 3: Fly,2024-04-02",
    "Breaking Bad: Season 3: Abiquiu,2024-04-02",
  ]);

  expect(entries).toMatchObject([{ titleId: BREAKING_BAD_ID, watchedAt: "2024-04-02" }]);
});

test("does not give a show its episode's rating", async () => {
  const { entries } = await previewFile(IMDB_EPISODE);

  expect(entries).toMatchObject([{ titleId: BREAKING_BAD_ID, stars: null }]);
});

test("marks a match with a conflicting year as uncertain", async () => {
  const { entries } = await previewFile(["Title,Year,Date", "Heat,1986,2024-04-02"]);

  expect(entries).toMatchObject([{ titleId: HEAT_ID, isUncertain: true }]);
});

test("lists a row without a title as unmatched", async () => {
  const { unmatchedRows } = await previewFile(["Title,Date", ",2024-02-01", "Heat,2024-02-02"]);

  expect(unmatchedRows).toEqual([{ rowNumber: 2, name: "" }]);
});

test("gives an undated row an inexact entry on the day of the import", async () => {
  const { entries } = await previewFile(["Title,Rating", "Heat,4"]);

  expect(entries).toMatchObject([{ watchedAt: "2026-01-15", isDateExact: false }]);
});

test("rates a title as its latest viewing did", async () => {
  const { entries } = await previewFile([
    "Title,Date,Rating",
    "Heat,2024-01-31,5",
    "Heat,2020-01-31,3",
  ]);

  expect(entries.map((entry) => entry.stars)).toEqual([5, 5]);
});

test.each([
  ["episode-rating", IMDB_EPISODE],
  ["unrated-review", ["Title,Review", "Heat,Tense"]],
  [
    "older-review",
    ["Title,Date,Rating,Review", "Heat,2020-01-31,3,Long", "Heat,2024-01-31,5,Tense"],
  ],
])("reports a value that it leaves out as %s", async (code, lines) => {
  expect((await previewFile(lines)).warnings).toMatchObject([{ rowNumber: 2, code }]);
});

describe("Letterboxd's ZIP", () => {
  const header = "Date,Name,Year,Letterboxd URI";
  const contentsByPath = {
    "diary.csv": [`${header},Rating,Watched Date`, "2024-03-05,Heat,1995,uri,3,2024-03-01"],
    "watched.csv": [header, "2024-03-05,Heat,1995,uri", "2024-03-06,Alien,1979,uri"],
    "ratings.csv": [`${header},Rating`, "2024-03-05,Heat,1995,uri,4.5"],
    "reviews.csv": [`${header},Rating,Review,Watched Date`],
    "watchlist.csv": [header, "2024-03-07,Jaws,1975,uri"],
    "deleted/diary.csv": [`${header},Watched Date`, "2024-03-05,Aliens,1986,uri,2024-03-02"],
  };

  test("merges its files without inventing a rewatch", async () => {
    expect(await previewFile(await createZip(contentsByPath))).toMatchObject({
      sourceFormat: "letterboxd-zip",
      entries: [
        { titleId: HEAT_ID, watchedAt: "2024-03-01", isDateExact: true, stars: 4.5 },
        { titleId: ALIEN_ID, watchedAt: "2024-03-06", isDateExact: false, stars: null },
      ],
      wantToWatchTitleIds: [JAWS_ID],
    });
  });

  test("offers no switch that would send all its files to one list", async () => {
    expect((await parseFile(await createZip(contentsByPath))).questions).toEqual([]);
  });

  test("names the files that it does not read", async () => {
    const { ignoredFileNames } = await parseFile(await createZip(contentsByPath));

    expect(ignoredFileNames).toEqual(["deleted/diary.csv"]);
  });
});
