import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from "@backrow/domain/imports";
import { createZip, parseFile } from "../../support/importFiles";

test.each([
  ["a file over 5 MB", Buffer.alloc(MAX_IMPORT_BYTE_COUNT + 1), "import-too-large"],
  ["too many rows", [`Title${"\nM".repeat(MAX_IMPORT_ROW_COUNT + 1)}`], "import-too-many-rows"],
  ["an empty file", [], "import-empty"],
  ["a header without rows", ["Title,Year", ","], "import-no-rows"],
  ["JSON", ["[", '  { "movie": {', '"title": "Heat" } }]'], "import-not-csv"],
  ["an image", Buffer.from("89504e470d0a1a0a0000000d49484452", "hex"), "import-not-csv"],
  ["a table without titles", ["Amount,Date", "12,2024-01-31"], "import-no-title-column"],
  ["a truncated ZIP", Buffer.from("504b03041400", "hex"), "import-damaged-zip"],
  [
    "TV Time's followed shows",
    ["tv_show_name,tv_show_id,notification_type", "Lost,73739,2"],
    "import-tvtime-followed",
  ],
  ["TV Time's episode ids", ["episode_id,created_at", "5,2020-07-26"], "import-tvtime-untitled"],
])("refuses %s", async (_, content, code) => {
  await expect(parseFile(content)).rejects.toMatchObject({ code });
});

test("names the row of a quote that never closes", async () => {
  const parsing = parseFile(["My films", "Title,Year", "Heat,1995", '"Alien,1979', "Jaws,1975"]);

  await expect(parsing).rejects.toMatchObject({
    code: "import-unclosed-quote",
    details: { rowNumber: 4 },
  });
});

const OVER_HALF_THE_LIMIT = Buffer.alloc(MAX_IMPORT_BYTE_COUNT / 2 + 1);

test.each([
  [
    "unpacks to over 5 MB",
    { "diary.csv": OVER_HALF_THE_LIMIT, "watched.csv": OVER_HALF_THE_LIMIT },
    "import-zip-too-large",
  ],
  ["is an Excel workbook", { "xl/workbook.xml": ["<workbook/>"] }, "import-workbook"],
  ["has no known file", { "notes.txt": ["Heat"] }, "import-unknown-zip"],
])("refuses a ZIP that %s", async (_, contentsByPath, code) => {
  await expect(parseFile(await createZip(contentsByPath))).rejects.toMatchObject({ code });
});
