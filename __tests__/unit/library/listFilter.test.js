import { applyListFilter } from "../../../utils/listFilter";

const TITLES = [
  { id: "tvm:1", name: "Jaws", year: 1975, rating: null, runtimeMinutes: 124 },
  { id: "tvm:2", name: "Élite", year: 2018, rating: 7.1, runtimeMinutes: null },
  { id: "tvm:3", name: "Alien", year: 1979, rating: 8.5, runtimeMinutes: 117 },
];

function getNames(filter) {
  return applyListFilter(TITLES, filter).map((title) => title.name);
}

test.each([
  ["position", ["Jaws", "Élite", "Alien"]],
  ["name", ["Alien", "Élite", "Jaws"]],
  ["year", ["Élite", "Alien", "Jaws"]],
  ["rating", ["Alien", "Élite", "Jaws"]],
  ["runtime", ["Alien", "Jaws", "Élite"]],
])("sorts by %s", (sort, expectedNames) => {
  expect(getNames({ sort })).toEqual(expectedNames);
});

test("searches without regard to case and accents", () => {
  expect(getNames({ search: " ELI" })).toEqual(["Élite"]);
});

test("keeps only the titles in titleIds", () => {
  expect(getNames({ titleIds: ["tvm:3"] })).toEqual(["Alien"]);
});
