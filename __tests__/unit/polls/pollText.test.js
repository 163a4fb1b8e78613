import {
  formatNames,
  formatStanding,
  formatSuggestionReason,
  formatTimeLeft,
  formatWinningResult,
} from "../../../utils/pollText";

const MOVIE = { type: "movie", rating: 8, runtimeMinutes: 104 };

test.each([
  [{ listCount: 3, isSubscribed: true }, "On 3 of your lists · 1h 44m · You have it"],
  [{ listCount: 0, sharedGenre: "Comedy" }, "You all like Comedy · 1h 44m"],
  [{ listCount: 0, sharedGenre: null }, "Rated 8.0 · 1h 44m"],
])("formats the reason %j", (reason, expectedText) => {
  expect(formatSuggestionReason(MOVIE, reason)).toBe(expectedText);
});

test.each([
  [["Ana Ruiz"], "Ana"],
  [["Ana", "Ben", "Cy"], "Ana, Ben and Cy"],
  [["Ana", "Ben", "Cy", "Di"], "Ana, Ben and 2 more"],
])("formats the names %j", (displayNames, expectedText) => {
  const users = displayNames.map((displayName) => ({ id: displayName, displayName }));

  expect(formatNames(users)).toBe(expectedText);
});

test.each([
  [-1, "Time's up"],
  [59_000, "59s left"],
  [60_000, "1m left"],
  [90_000_000, "1d left"],
])("formats %i ms as %s", (closesAt, expectedText) => {
  expect(formatTimeLeft(closesAt, 0)).toBe(expectedText);
});

test("describes no result when the winning player's account is deleted", () => {
  const poll = { mode: "game", winnerUserId: null, participants: [] };

  expect(formatWinningResult(poll, [], "viewer")).toBeNull();
});

test.each([
  [140, "You're in the lead"],
  [120, "Tied, but someone got there first"],
  [100, "20 points off the lead"],
  [null, null],
])("describes a score of %j against an earlier 120 as %j", (score, expectedText) => {
  const entries = [
    { userId: "friend", score: 120, submittedAt: 1 },
    { userId: "viewer", score, submittedAt: 2 },
  ];

  expect(formatStanding({ state: "open" }, entries, "viewer")).toBe(expectedText);
});
