import { createGenreWeights, updateGenreWeights } from "@backrow/domain/taste";

test("onboarding genres start at 3", () => {
  expect(createGenreWeights(["Horror", "Drama"])).toEqual({ Horror: 3, Drama: 3 });
});

test.each([
  ["favorite", 2],
  ["watchlist", 1],
  ["watched", 1],
  ["skip", -0.5],
])("a %s swipe changes each of the title's genres by %d", (action, delta) => {
  const weights = updateGenreWeights({ Horror: 3, Drama: 3 }, ["Horror", "Sci-Fi"], action);

  expect(weights).toEqual({ Horror: 3 + delta, "Sci-Fi": delta, Drama: 3 });
});

test.each([
  [19, "favorite", 20],
  [-10, "skip", -10],
])("a weight of %d after a %s swipe is clamped to %d", (weight, action, expectedWeight) => {
  expect(updateGenreWeights({ Horror: weight }, ["Horror"], action)).toEqual({
    Horror: expectedWeight,
  });
});
