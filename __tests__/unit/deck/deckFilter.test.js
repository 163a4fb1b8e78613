import {
  EMPTY_DECK_FILTER,
  countFilterCriteria,
  deckFilterSchema,
  matchesDeckFilter,
} from "@backrow/domain/deckFilter";
import { createMovie } from "../../support/titles";

const ALIEN = createMovie("Alien", 1979, {
  genres: ["Horror", "Sci-Fi"],
  rating: 8.5,
  runtimeMinutes: 117,
});

test.each([
  [{}, true],
  [{ genres: ["Comedy", "Horror"] }, true],
  [{ genres: ["Comedy"] }, false],
  [{ minYear: 1979, maxYear: 1979 }, true],
  [{ minYear: 1980 }, false],
  [{ maxYear: 1978 }, false],
  [{ minRating: 8.5 }, true],
  [{ minRating: 8.6 }, false],
  [{ type: "movie" }, true],
  [{ type: "show" }, false],
  [{ maxRuntimeMinutes: 117 }, true],
  [{ maxRuntimeMinutes: 116 }, false],
  [{ language: "English" }, true],
  [{ language: "Korean" }, false],
])("matches Alien against %j: %s", (criteria, expected) => {
  expect(matchesDeckFilter(ALIEN, { ...EMPTY_DECK_FILTER, ...criteria })).toBe(expected);
});

test("rejects a title of unknown runtime when the runtime is limited", () => {
  const filter = { ...EMPTY_DECK_FILTER, maxRuntimeMinutes: 90 };

  expect(matchesDeckFilter({ ...ALIEN, runtimeMinutes: null }, filter)).toBe(false);
});

test("refuses a year range that ends before it starts", () => {
  const filter = { ...EMPTY_DECK_FILTER, minYear: 2000, maxYear: 1990 };

  expect(deckFilterSchema.safeParse(filter).success).toBe(false);
});

test("counts the year range as one criterion", () => {
  expect(countFilterCriteria({ ...EMPTY_DECK_FILTER, minYear: 1990, maxYear: 1999 })).toBe(1);
});
