import { MAX_SEARCH_RESULT_COUNT } from "@backrow/domain/search";
import { range } from "es-toolkit";
import { createIndex } from "../../../functions/catalog/indexTitles.js";
import { createTitleSearcher } from "../../../functions/catalog/search/titleSearcher.js";
import { createMovie } from "../../support/titles.js";

function searchTitles(titles, query) {
  return createTitleSearcher().searchIndex(createIndex(titles), query);
}

test.each([
  ["inters", "Interstellar"],
  ["amelie", "Amélie"],
  ["spiderman", "Spider-Man"],
  ["jwas", "Jaws"],
  ["matirx", "The Matrix"],
  ["godfather 2", "The Godfather Part II"],
  ["prisoner azkaben", "Harry Potter and the Prisoner of Azkaban"],
])("finds %j in %s", (query, name) => {
  const title = createMovie(name);

  expect(searchTitles([createMovie("Heat"), title], query).titles).toEqual([title]);
});

test.each([
  ["the more popular prefix match", "ali", ["Aliens", 900], ["Alive", 100]],
  ["an exact match before a prefix match", "alien", ["Alien", 500], ["Aliens", 900]],
  ["a famous prefix match before an obscure exact one", "star", ["Star Wars", 9e5], ["Star", 9]],
  ["a whole-name match before a word match", "ring", ["Ring", 9], ["The Bling Ring", 9e5]],
])("ranks first %s", (_, query, [firstName, firstVotes], [secondName, secondVotes]) => {
  const first = createMovie(firstName, 2000, { popularity: firstVotes });
  const second = createMovie(secondName, 2000, { popularity: secondVotes });

  expect(searchTitles([second, first], query).titles).toEqual([first, second]);
});

test("ranks first the title of a final year", () => {
  const original = createMovie("Dune", 1984, { popularity: 100 });
  const remake = createMovie("Dune", 2021, { popularity: 900 });

  expect(searchTitles([remake, original], "dune 1984").titles[0]).toBe(original);
});

test("finds nothing for punctuation alone", () => {
  expect(searchTitles([createMovie("Heat")], "?!").titles).toEqual([]);
});

test("limits the number of results", () => {
  const titles = range(50).map((number) => createMovie(`Rocky ${number}`));

  expect(searchTitles(titles, "rocky").titles).toHaveLength(MAX_SEARCH_RESULT_COUNT);
});

test.each([
  ["hea", true],
  ["heet", false],
  ["casablanca", false],
])("reports for %j that hasGoodMatch is %s", (query, expected) => {
  expect(searchTitles([createMovie("Heat")], query).hasGoodMatch).toBe(expected);
});

test("forgets a title's old name when the index changes", () => {
  const title = createMovie("Working Title");
  const searcher = createTitleSearcher();
  searcher.searchIndex(createIndex([title]), "title");

  const result = searcher.searchIndex(createIndex([{ ...title, name: "Heat" }]), "title");

  expect(result.titles).toEqual([]);
});
