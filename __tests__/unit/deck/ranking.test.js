import {
  createGenreSimilarity,
  getRankScore,
  getTopItems,
  rankCandidates,
} from "@backrow/domain/ranking";
import { createCard, getNames } from "../../support/cards";

test("scores a title by the sum of its genre weights plus 0.3 × rating", () => {
  const title = { genres: ["Horror", "Sci-Fi", "War"], rating: 8 };

  expect(getRankScore(title, { Horror: 5, "Sci-Fi": -1.5, Drama: 9 })).toBeCloseTo(5.9);
});

test("scores an unrated title by its genre weights alone", () => {
  expect(getRankScore({ genres: ["Horror"], rating: null }, { Horror: 2 })).toBe(2);
});

test("ranks candidates by rank score, whatever their selection scores", () => {
  const candidates = [
    createCard("Up", { genres: ["Family"], rating: 7, baseScore: 50 }),
    createCard("Heat", { genres: ["Crime"], rating: 9 }),
    createCard("Saw", { genres: ["Horror"], rating: 6 }),
  ];

  expect(getNames(rankCandidates(candidates, { Horror: 1 }))).toEqual(["Saw", "Heat", "Up"]);
});

test.each([
  [{ Horror: 3 }, ["Horror"], 1],
  [{ Horror: -3 }, ["Horror"], -1],
  [{ Horror: 3, Drama: 4 }, ["Horror"], 0.6],
  [{}, ["Horror"], 0],
  [{ Horror: 3 }, [], 0],
])("gives weights %j and genres %j a similarity of %d", (genreWeights, genres, expected) => {
  expect(createGenreSimilarity(genreWeights)(genres)).toBeCloseTo(expected);
});

test("returns the top items in descending order", () => {
  expect(getTopItems([3, 9, 1, 7, 5], 3, (value) => value)).toEqual([9, 7, 5]);
});

test("keeps the order of top items with equal scores", () => {
  expect(getTopItems(["a", "b", "c"], 2, () => 1)).toEqual(["a", "b"]);
});
