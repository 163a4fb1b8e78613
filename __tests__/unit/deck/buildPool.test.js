import { EMPTY_DECK_FILTER } from "@backrow/domain/deckFilter";
import { buildPool } from "../../../functions/deck/buildPool";
import { createCards, getNames } from "../../support/cards";
import { createMovie, createShow } from "../../support/titles";

const REQUEST = {
  filter: EMPTY_DECK_FILTER,
  genreWeights: { Drama: 3 },
  seeds: [],
  excludedTitleIds: [],
};
const POPULAR_DRAMAS = createCards(200, { popularity: 1_000_000 });
const ALIEN = createMovie("Alien");
const ALIENS = createMovie("Aliens");

function createSources(titles, overrides) {
  const titlesById = new Map(titles.map((title) => [title.id, title]));
  return {
    titles,
    titlesById,
    neighborsByTitleId: new Map(),
    friendNamesByTitleId: {},
    ...overrides,
  };
}

test("omits the excluded titles", () => {
  const cards = buildPool(createSources([ALIEN, ALIENS]), {
    ...REQUEST,
    excludedTitleIds: [ALIEN.id],
  });

  expect(getNames(cards)).toEqual(["Aliens"]);
});

test.each([
  ["genre", createMovie("Shane", 1953, { genres: ["Western"] })],
  ["type", createShow("Dark")],
])("includes a title of another %s that is not among the most relevant", (_, title) => {
  const cards = buildPool(createSources([...POPULAR_DRAMAS, title]), REQUEST);

  expect(getNames(cards)).toContain(title.name);
});

test("returns 150 of many titles of one genre", () => {
  expect(buildPool(createSources(POPULAR_DRAMAS), REQUEST)).toHaveLength(150);
});

test("puts a seed's neighbor before more popular titles, and names the seed", () => {
  const neighborsByTitleId = new Map([[ALIEN.id, [[ALIENS.id, 1]]]]);
  const sources = createSources([...POPULAR_DRAMAS, ALIEN, ALIENS], { neighborsByTitleId });

  const cards = buildPool(sources, {
    ...REQUEST,
    seeds: [{ titleId: ALIEN.id, kind: "favorite" }],
  });

  expect(cards[0]).toMatchObject({ name: "Aliens", reason: { type: "favorite", name: "Alien" } });
});

test.each([
  [
    { popularity: 900_000, rating: 7 },
    { type: "popular", genre: "Drama" },
  ],
  [
    { popularity: 900_000, rating: 8.8 },
    { type: "topRated", genre: "Drama" },
  ],
  [
    { popularity: 900, rating: 8.8 },
    { type: "lesserKnown", genre: "Drama" },
  ],
  [
    { popularity: 900_000, genres: [] },
    { type: "popular", genre: null },
  ],
])("gives a title with %j the reason %j", (fields, expected) => {
  const title = createMovie("Heat", 1995, { genres: ["Crime", "Drama"], ...fields });

  expect(buildPool(createSources([title]), REQUEST)[0].reason).toEqual(expected);
});
