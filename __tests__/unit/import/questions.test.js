import { getOpenQuestions } from "@backrow/domain/imports";
import { parseFile, parseFirstRow } from "../../support/importFiles";

const AMBIGUOUS_DATES = ["Title,Date", "Heat,03/04/2023"];
const LETTERBOXD_LIST = ["Date,Name,Year,Letterboxd URI", "2024-03-05,Heat,1995,https://boxd.it/a"];
const TWO_PROFILES = [
  "Profile Name,Start Time,Title",
  "Ana,2022-09-27 19:00:02,Heat",
  "Ben,2022-09-28 19:00:02,Alien",
];

async function getOpenQuestionIds(lines, options) {
  return getOpenQuestions(await parseFile(lines, options)).map((question) => question.id);
}

test.each([
  ["dateOrder", "every date reads both ways", AMBIGUOUS_DATES],
  ["dateOrder", "the file mixes orders", ["Title,Date", "A,25/4/23", "B,26/4/23", "C,4/27/23"]],
  ["profile", "several profiles watched", TWO_PROFILES],
  ["destination", "Letterboxd's file was renamed", LETTERBOXD_LIST],
  ["destination", "a spreadsheet has only titles", ["Title", "Heat"]],
  ["ratingScale", "one rating is far above the rest", ["Title,Rating", "A,4", "B,3", "C,45"]],
])("asks for %s when %s", async (questionId, _, lines) => {
  expect(await getOpenQuestionIds(lines)).toEqual([questionId]);
});

test.each([
  ["one date settles the order", [...AMBIGUOUS_DATES, "Alien,25/04/2023"]],
  ["both orders give the same dates", ["Title,Date", "Heat,04/04/2023"]],
  ["there is one profile", TWO_PROFILES.slice(0, 2)],
  ["most ratings are above 5", ["Title,Rating", "A,4", "B,7", "C,9"]],
])("asks nothing when %s", async (_, lines) => {
  expect(await getOpenQuestionIds(lines)).toEqual([]);
});

test.each([
  ["03.04.23", "25.04.23", "2023-04-03"],
  ["3/4/23", "4/25/23", "2023-03-04"],
  ["20. 5. 12.", "20. 5. 3.", "2020-05-12"],
])("reads %s by the order of %s", async (value, otherValue, expectedDate) => {
  const row = await parseFirstRow(["Title,Date", `Heat,${value}`, `Alien,${otherValue}`]);

  expect(row.date).toBe(expectedDate);
});

test("reads dates in the answered order", async () => {
  const row = await parseFirstRow(AMBIGUOUS_DATES, { answers: { dateOrder: "monthFirst" } });

  expect(row.date).toBe("2023-03-04");
});

test("skips the rows of profiles other than the answered one", async () => {
  const { rows } = await parseFile(TWO_PROFILES, { answers: { profile: "Ben" } });

  expect(rows.map((row) => row.skipReason)).toEqual(["other-profile", null]);
});

test("keeps a question open when the answer is not one of its options", async () => {
  expect(await getOpenQuestionIds(TWO_PROFILES, { answers: { profile: "Cy" } })).toEqual([
    "profile",
  ]);
});

test.each([
  ["watched.csv", "history"],
  ["watchlist.csv", "watchlist"],
])("sends Letterboxd's %s to %s", async (fileName, destination) => {
  expect(await parseFirstRow(LETTERBOXD_LIST, { fileName })).toMatchObject({ destination });
});

test("asks for the destination of a dated file that is named as a watchlist", async () => {
  const lines = ["Title,Date", "Heat,2024-01-31"];

  expect(await getOpenQuestionIds(lines, { fileName: "To watch.csv" })).toEqual(["destination"]);
});

test("lets an answer override the file name", async () => {
  const options = { fileName: "watched.csv", answers: { destination: "watchlist" } };

  expect(await parseFirstRow(LETTERBOXD_LIST, options)).toMatchObject({ destination: "watchlist" });
});
