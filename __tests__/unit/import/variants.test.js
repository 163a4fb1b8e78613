import { encode } from "iconv-lite";
import { omit } from "es-toolkit";
import { parseFile, parseFirstRow } from "../../support/importFiles";

const CLEAN_TEXT = [
  "Title,Year,Date,Rating,Review",
  "Amélie,2001,2024-01-31,4.5,Crème brûlée",
  "Heat,1995,2024-02-03,4,It’s long",
].join("\n");

async function parseValues(content) {
  const { rows } = await parseFile(Buffer.from(content));
  return rows.map((row) => omit(row, ["rowNumber"]));
}

function replaceDates(first, second) {
  return CLEAN_TEXT.replace("2024-01-31", first).replace("2024-02-03", second);
}

test.each([
  ["semicolons", CLEAN_TEXT.replaceAll(",", ";")],
  ["tabs", CLEAN_TEXT.replaceAll(",", "\t")],
  ["a space after each comma", CLEAN_TEXT.replaceAll(",", ", ")],
  ["decimal commas", CLEAN_TEXT.replaceAll(",", ";").replace("4.5", "4,5")],
  ["a byte-order mark", `\uFEFF${CLEAN_TEXT}`],
  ["CRLF line ends", CLEAN_TEXT.replaceAll("\n", "\r\n")],
  ["CR line ends", CLEAN_TEXT.replaceAll("\n", "\r")],
  ["an uppercase header", CLEAN_TEXT.replace(/.*/, (header) => header.toUpperCase())],
  ["blank rows", CLEAN_TEXT.replaceAll("\n", "\n\n,,,,\n")],
  ["a heading", `Movies\nExported on 1 March\n\n${CLEAN_TEXT}`],
  ["a heading with a stray quote", `"Best of 2024\n${CLEAN_TEXT}`],
  ["Excel's separator line", `sep=,\n${CLEAN_TEXT}`],
  ["UTF-16", encode(CLEAN_TEXT, "utf16le", { addBOM: true })],
  ["Windows-1252", encode(CLEAN_TEXT, "windows-1252")],
  ["day-first dates", replaceDates("31/01/2024", "03/02/2024")],
  ["month-first dates", replaceDates("1/31/24", "2/3/24")],
  ["month names", replaceDates("31 Jan 2024", '"February 3rd, 2024"')],
  ["German month names", replaceDates("31. Januar 2024", "3. Feb. 2024")],
  ["Japanese dates", replaceDates("2024年1月31日", "2024/2/3")],
  ["serial numbers as dates", replaceDates("45322", "45325")],
])("reads a file with %s as the clean file", async (_, content) => {
  expect(await parseValues(content)).toEqual(await parseValues(CLEAN_TEXT));
});

test("numbers rows as a spreadsheet does", async () => {
  const { rows } = await parseFile(["My films", "Title,Review", 'Heat,"Two\nlines"', "", "Alien,"]);

  expect(rows.map((row) => row.rowNumber)).toEqual([3, 5]);
});

test("keeps the commas in a one-column file's titles", async () => {
  expect(await parseFirstRow(["Title", "I, Tonya"])).toMatchObject({ name: "I, Tonya" });
});

test("names the columns of a spreadsheet that it does not read", async () => {
  const { ignoredColumns } = await parseFile(["Title,Cinema night,Year", "Heat,2024-01-31,1995"]);

  expect(ignoredColumns).toEqual(["Cinema night"]);
});
