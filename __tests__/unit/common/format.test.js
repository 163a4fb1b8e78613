import {
  formatCalendarDate,
  formatRelativeTime,
  formatRuntime,
  formatTitleMeta,
} from "../../../utils/format";

test.each([
  [null, ""],
  [45, "45m"],
  [120, "2h"],
  [136, "2h 16m"],
])("formats a runtime of %p minutes as %p", (minutes, expectedText) => {
  expect(formatRuntime(minutes)).toBe(expectedText);
});

test.each([
  ["2026-03-20T12:05:00", "Just now"],
  ["2026-03-20T11:59:30", "Just now"],
  ["2026-03-20T11:55:00", "5m ago"],
  ["2026-03-20T09:00:00", "3h ago"],
  ["2026-03-14T12:00:00", "6d ago"],
  ["2026-03-13T12:00:00", "Mar 13"],
  ["2025-12-31T12:00:00", "Dec 31, 2025"],
])("formats %s as %p at noon on March 20, 2026", (dateTime, expectedText) => {
  expect(formatRelativeTime(Date.parse(dateTime), Date.parse("2026-03-20T12:00:00"))).toBe(
    expectedText,
  );
});

test("formats a calendar date", () => {
  expect(formatCalendarDate("2026-01-01")).toBe("Jan 1, 2026");
});

test("omits an unknown runtime from a title's meta line", () => {
  expect(formatTitleMeta({ year: 2008, type: "show", runtimeMinutes: null })).toBe("2008 · Show");
});
