import { GENRES } from "@backrow/domain/genres";
import { loadDevCatalog } from "../../../dev/seed/loadCatalog.js";

const { titles } = loadDevCatalog({ directory: null });

test("holds at least 300 distinct titles", () => {
  expect(new Set(titles.map((title) => title.id)).size).toBeGreaterThanOrEqual(300);
});

test("covers exactly the app's genres", () => {
  expect(new Set(titles.flatMap((title) => title.genres))).toEqual(new Set(GENRES));
});
