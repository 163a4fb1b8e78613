import { getNoonInstant } from "../../../functions/import/calendarDate";
import { escapeFormula, unescapeFormula } from "../../../functions/import/formulas";
import { parseDate } from "../../../functions/import/parser/dates";
import { parseStars } from "../../../functions/import/parser/ratings";
import { parseFirstRow } from "../../support/importFiles";

describe("dates", () => {
  const options = { order: "dayFirst", timeZone: "America/Los_Angeles" };

  test.each(["2024-01-01", "2024-01-01 02:00:00"])(
    "does not convert the local date %s",
    (value) => {
      expect(parseDate(value, options)).toBe("2024-01-01");
    },
  );

  test.each(["2024-01-01T02:00:00.000Z", "2024-01-01T12:00:00+09:00"])(
    "converts the instant %s to the user's zone",
    (value) => {
      expect(parseDate(value, options)).toBe("2023-12-31");
    },
  );

  test.each([
    ["1/1/2024 2:00 AM", "2023-12-31"],
    ["1/1/2024 2:00 PM", "2024-01-01"],
  ])("converts %s in a format whose times are UTC", (value, expectedDate) => {
    expect(parseDate(value, { ...options, isTimeUtc: true })).toBe(expectedDate);
  });

  test.each(["2023-02-29", "March 2019", "2019", "1970-01-01T00:00:00Z"])("rejects %s", (value) => {
    expect(parseDate(value, options)).toBeNull();
  });
});

test("finds noon of a date in the user's zone", () => {
  expect(getNoonInstant("2024-01-31", "Pacific/Auckland")).toBe(Date.parse("2024-01-30T23:00Z"));
});

describe("ratings", () => {
  test.each([
    ["7", 10, 3.5],
    ["0", 100, 0.5],
    ["8/10", 5, 4],
    ["90%", 5, 4.5],
    ["3½", 5, 3.5],
    ["★★★½", 10, 3.5],
    ["4 stars", 5, 4],
  ])("reads %s on a scale of %d as %d stars", (value, scale, expectedStars) => {
    expect(parseStars(value, scale)).toBe(expectedStars);
  });

  test.each(["6", "0", "-1", "B+", "0/0"])("rejects %s on a scale of 5", (value) => {
    expect(parseStars(value, 5)).toBeNull();
  });
});

describe("warnings", () => {
  test.each([
    ["Date", "last summer", "unreadable-date"],
    ["Date", "2062-01-31", "future-date"],
    ["Rating", "great", "unreadable-rating"],
    ["Year", "mid 90s", "unreadable-year"],
  ])("reports the %s %s", async (column, value, code) => {
    const { warnings } = await parseFirstRow([`Title,${column}`, `Heat,${value}`]);

    expect(warnings).toEqual([{ code, value }]);
  });

  test("reports a review that it shortens, without splitting a character", async () => {
    const row = await parseFirstRow(["Title,Review", `Heat,${"🎬".repeat(1001)}`]);

    expect(row).toMatchObject({
      text: `${"🎬".repeat(999)}…`,
      warnings: [{ code: "long-review" }],
    });
  });
});

describe("formulas", () => {
  test.each(["=1+1", "+1", "-1 star", "@ana"])("escapes %s", (text) => {
    expect(escapeFormula(text)).toBe(`'${text}`);
  });

  test.each(["=1+1", "'=1+1", "'71", "Heat"])("restores %s after escaping", (text) => {
    expect(unescapeFormula(escapeFormula(text))).toBe(text);
  });
});
