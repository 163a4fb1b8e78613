import { AppError } from "@backrow/domain/errors";
import { reviewFieldsSchema } from "@backrow/domain/reviews";
import { calendarDateSchema } from "@backrow/domain/watchEntries";
import * as fc from "fast-check";
import { z } from "zod";
import translations from "../../../translations/en/import.json";
import { createZip, getFileBytes, parseFile } from "../../support/importFiles";

const PARAMETERS = { seed: 20_260_115, numRuns: 600 };

const SAMPLES = [
  [
    "Date,Name,Year,Letterboxd URI,Rating,Review,Watched Date",
    '2024-03-05,Amélie,2001,uri,4.5,"<i>Sweet</i>,\n""very""",2024-03-01',
  ],
  ["Const,Your Rating,Date Rated,Title,Title Type", "tt1615550,8,2024-02-02,Dark: Lies,tvEpisode"],
  ["Profile Name,Start Time,Duration,Title", "Ana,2022-09-27 19:00:02,01:02:00,Heat"],
  ["Movies", "Film;Year;Seen;Score", "Heat;1995;03/04/23;8,5", "Alien;;25 Apr 2023;★★★"],
].map(getFileBytes);

const TOKENS = [
  '"',
  ",",
  ";",
  "\t",
  "\n",
  "\r",
  "\0",
  "\uFEFF",
  ":",
  "/",
  "<b>",
  "Z",
  "1e999",
  "99",
];

const editArbitrary = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat({ max: 12 }),
  insertion: fc.oneof(fc.constantFrom(...TOKENS), fc.uint8Array(), fc.string({ unit: "grapheme" })),
});

const rowSchema = z.object({
  rowNumber: z.int().min(2),
  name: z.string().max(300),
  year: z.int().nullable(),
  date: calendarDateSchema.nullable(),
  stars: reviewFieldsSchema.shape.stars.nullable(),
  text: reviewFieldsSchema.shape.text,
});

const outcomeSchema = z.union([
  z.object({ rows: z.array(rowSchema).min(1) }),
  z.instanceof(AppError).refine(({ code }) => code in translations.errors),
]);

function applyEdit(bytes, { offset, deleteCount, insertion }) {
  const start = offset % (bytes.length + 1);
  return Buffer.concat([
    bytes.subarray(0, start),
    Buffer.from(insertion),
    bytes.subarray(start + deleteCount),
  ]);
}

async function expectResultOrRefusal(bytes, edits) {
  const outcome = await parseFile(edits.reduce(applyEdit, bytes)).catch((error) => error);
  expect({ outcome, isValid: outcomeSchema.safeParse(outcome).success }).toEqual({
    outcome,
    isValid: true,
  });
}

test("a mutated CSV file gives valid rows or a refusal with a message", async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...SAMPLES),
    fc.array(editArbitrary),
    expectResultOrRefusal,
  );

  await fc.assert(property, PARAMETERS);
});

test("a mutated ZIP file gives valid rows or a refusal with a message", async () => {
  const zip = await createZip({ "diary.csv": SAMPLES[0], "reviews.csv": SAMPLES[0] });
  // An edit that keeps the length leaves the ZIP's offsets valid, so it reaches the inflater.
  const overwriteArbitrary = fc.record({
    offset: fc.nat(),
    deleteCount: fc.constant(1),
    insertion: fc.uint8Array({ minLength: 1, maxLength: 1 }),
  });
  const edits = fc.array(fc.oneof(overwriteArbitrary, editArbitrary), { maxLength: 3 });

  await fc.assert(fc.asyncProperty(fc.constant(zip), edits, expectResultOrRefusal), PARAMETERS);
});
