import { createTitleMatcher } from "../../../functions/catalog/matching/titleMatcher.js";
import { createMovie, createShow } from "../../support/titles.js";

const oldDune = createMovie("Dune", 1984, { popularity: 100 });
const newDune = createMovie("Dune", 2021, { popularity: 900 });

function matchTitle(titles, query) {
  return createTitleMatcher(titles).matchTitle(query);
}

test("prefers the IMDb id to the name and year", () => {
  const query = { name: "Dune", year: 2021, imdbId: oldDune.imdbId };

  expect(matchTitle([oldDune, newDune], query)).toMatchObject({
    status: "matched",
    title: oldDune,
  });
});

test.each([
  { name: "Dune", year: 1984 },
  { name: "Dune", year: 1985 },
  { name: "Dune (1984)" },
  { name: "Der Wüstenplanet", originalName: "Dune", year: 1984 },
])("matches %j by name and year", (query) => {
  expect(matchTitle([oldDune, newDune], query)).toMatchObject({
    status: "matched",
    title: oldDune,
  });
});

test("prefers the exact year to a more popular title of the adjacent year", () => {
  const adjacentDune = createMovie("Dune", 1985, { popularity: 900 });

  expect(matchTitle([adjacentDune, oldDune], { name: "Dune", year: 1984 }).title).toBe(oldDune);
});

test("takes the most popular of several candidates and offers the others", () => {
  expect(matchTitle([oldDune, newDune], { name: "Dune" })).toMatchObject({
    status: "uncertain",
    title: newDune,
    alternatives: [oldDune],
  });
});

test("is certain of the only candidate for a name without a year", () => {
  expect(matchTitle([oldDune], { name: "Dune" }).status).toBe("matched");
});

test.each([
  ["a conflicting year", oldDune, { name: "Dune", year: 2000 }],
  ["a conflicting IMDb id", oldDune, { name: "Dune", year: 1984, imdbId: "tt1" }],
  ["a conflicting type", createShow("Beef", 2023), { name: "Beef", year: 2023, type: "movie" }],
  ["a different spelling", createMovie("Submarine", 2010), { name: "Submarino", year: 2010 }],
  ["an extra subtitle", createMovie("Sunrise", 1927), { name: "Sunrise: A Song", year: 1927 }],
])("is uncertain of a match with %s", (_, title, query) => {
  expect(matchTitle([title], query)).toMatchObject({ status: "uncertain", title });
});

test.each([
  ["AMELIE", "Amélie"],
  ["Wall-E", "WALL·E"],
  ["Pride and\u00a0Prejudice", "Pride & Prejudice"],
  ["Godfather 2, The", "The Godfather Part II"],
  ["Dune", "Dune: Part One"],
  ["Fifty First Dates", "50 First Dates"],
  ["Return of the Jedi", "Star Wars: Episode VI - Return of the Jedi"],
  ["Star Wars: The Last Jedi", "Star Wars: Episode VIII - The Last Jedi"],
  ["БРАТ", "Брат"],
])("matches %s to %s of the same year", (name, catalogName) => {
  const result = matchTitle([createMovie(catalogName, 2000)], { name, year: 2000 });

  expect(result.status).toBe("matched");
});

test.each([
  ["紅の豚", "もののけ姫"],
  ["Nymphomaniac: Vol. I", "Nymphomaniac: Vol. II"],
  ["", "?"],
])("does not match %j to %s of the same year", (name, catalogName) => {
  const result = matchTitle([createMovie(catalogName, 2000)], { name, year: 2000 });

  expect(result.status).toBe("unmatched");
});

test.each(["Godfather", "Godfather, The"])("guesses %s without a year", (name) => {
  const title = createMovie("The Godfather", 1972);

  expect(matchTitle([title], { name })).toMatchObject({ status: "uncertain", title });
});

describe("episodes", () => {
  test.each([
    { name: "Dark Season 2" },
    { name: "Dark (Season 2)", year: 2019 },
    { name: "Dark S02E03" },
    { name: "Dark: Staffel 2", type: "show" },
  ])("matches the season %j to its show", (query) => {
    const title = createShow("Dark", 2017);

    expect(matchTitle([title], query)).toMatchObject({ status: "matched", title });
  });

  test("is uncertain of a show whose name stops short of the season label", () => {
    const query = { name: "Narcos: Mexico: Season 1: Camelot" };

    expect(matchTitle([createShow("Narcos")], query).status).toBe("uncertain");
  });

  test("tries the whole name before its prefixes", () => {
    const movie = createMovie("Alien: Covenant");

    expect(matchTitle([createShow("Alien"), movie], { name: "Alien: Covenant" }).title).toBe(movie);
  });

  test("takes the longest prefix that names a show", () => {
    const show = createShow("Star Trek: Discovery");
    const query = { name: "Star Trek: Discovery: Season 1: Lethe" };

    expect(matchTitle([createShow("Star Trek"), show], query)).toMatchObject({
      title: show,
      isEpisode: true,
    });
  });

  test("ignores an episode's own id and year", () => {
    const query = { name: "Breaking Bad: Fly", type: "episode", year: 2010, imdbId: "tt1615550" };

    expect(matchTitle([createShow("Breaking Bad", 2008)], query).status).toBe("matched");
  });

  test("ignores a country after the show's name", () => {
    const show = createShow("The Office");

    expect(matchTitle([show], { name: "The Office (U.S.): Season 1: Pilot" }).title).toBe(show);
  });

  test("guesses no movie for a numbered episode", () => {
    const query = { name: "The One: Episode 3" };

    expect(matchTitle([createMovie("13")], query).status).toBe("unmatched");
  });

  test("matches no prefix to a movie", () => {
    expect(matchTitle([createMovie("Heat")], { name: "Heat: Pilot" }).status).toBe("unmatched");
  });

  test("matches no prefix of a name that has a year", () => {
    const query = { name: "Paradise: Love", year: 2012 };

    expect(matchTitle([createShow("Paradise", 2012)], query).status).toBe("unmatched");
  });
});
