import { addGroupNames } from "../../../functions/import/groupNames";
import { matchRows } from "../../../functions/import/matchRows";
import { buildSections } from "../../../functions/import/sections";
import { parseFile } from "../../support/importFiles";
import { createMovie } from "../../support/titles";

function getGroupNames(names) {
  const rows = names.map((name) => ({
    name,
    status: "unmatched",
    title: null,
    type: null,
    year: null,
  }));
  return addGroupNames(rows).map((row) => row.groupName);
}

test("groups an unknown show's episodes that have no season label", () => {
  const names = ["Nana: Prologue", "Nana: Tokyo", "Nana: Rain", "Nana: Encore"];

  expect(getGroupNames(names)).toEqual(["Nana", "Nana", "Nana", "Nana"]);
});

test("groups an episode whose own name has a colon with its show", () => {
  expect(getGroupNames(["Nana: Season 1: Finale: Part 2"])).toEqual(["Nana"]);
});

test("keeps two unknown movies with one main title apart", () => {
  const names = ["Paradise: Love", "Paradise: Hope"];

  expect(getGroupNames(names)).toEqual(names);
});

test("keeps a waiting movie's group id when a provider finds it", async () => {
  const { rows } = await parseFile(["Title,Year", "Heat,1995"]);
  async function getGroupId(status, title) {
    const matchedRows = await matchRows(rows, () => [{ status, title, isEpisode: false }]);
    return buildSections(matchedRows)[status][0].id;
  }

  expect(await getGroupId("matched", createMovie("Heat"))).toBe(await getGroupId("waiting", null));
});
