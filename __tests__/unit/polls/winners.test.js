import { computeVoteWinner, rankGameEntries } from "@backrow/domain/polls";

describe("computeVoteWinner", () => {
  const candidateTitleIds = ["a", "b", "c"];

  test("returns the title with the most votes", () => {
    const votes = [{ titleId: "a" }, { titleId: "c" }, { titleId: "c" }];

    expect(computeVoteWinner(candidateTitleIds, votes)).toBe("c");
  });

  test("resolves a tie to the candidate listed earliest", () => {
    const votes = [{ titleId: "c" }, { titleId: "b" }];

    expect(computeVoteWinner(candidateTitleIds, votes)).toBe("b");
  });

  test("returns null for zero votes", () => {
    expect(computeVoteWinner(candidateTitleIds, [])).toBeNull();
  });
});

describe("rankGameEntries", () => {
  test("puts the highest score first", () => {
    const low = { score: 120, submittedAt: 1 };
    const high = { score: 140, submittedAt: 2 };

    expect(rankGameEntries([low, high])).toEqual([high, low]);
  });

  test("resolves a tie to the earliest submission", () => {
    const late = { score: 120, submittedAt: 2 };
    const early = { score: 120, submittedAt: 1 };

    expect(rankGameEntries([late, early])).toEqual([early, late]);
  });

  test("ranks a score of 0 and excludes an entry without a score", () => {
    const unplayed = { score: null, submittedAt: null };
    const played = { score: 0, submittedAt: 1 };

    expect(rankGameEntries([unplayed, played])).toEqual([played]);
  });
});
