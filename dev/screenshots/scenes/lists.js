import { getListId } from "@backrow/domain/paths";
import { applyMutations } from "../../seed/applyMutations.js";
import { scrollBy } from "../scrollBy.js";

const LONG_NAME = "Every film we promised to watch together since the summer";

/** Gives user the three custom lists of the free plan, and returns the id of the one with titles. */
async function addThreeLists({ context, user }) {
  const { titles } = await context.catalog.getIndex();
  const listId = getListId(user.uid, "long");
  await applyMutations(context, user.uid, [
    { type: "createList", listId, name: LONG_NAME, visibility: "public" },
    ...["Heists", "Westerns"].map((name) => ({
      type: "createList",
      listId: getListId(user.uid, name),
      name,
      visibility: "private",
    })),
    ...titles.slice(0, 12).map(({ id }) => ({ type: "addListItem", listId, titleId: id })),
  ]);
  return listId;
}

export const scenes = {
  "lists-overview": {
    path: "/lists",
    async run({ page, capture, press, waitForText }) {
      await waitForText("Rainy Sundays");
      await capture("lists");
      await scrollBy(page, 1000);
      await capture("lists-custom");
      await press("New list");
      await press("Create list");
      await capture("lists-create");
    },
  },
  "lists-empty": {
    user: {},
    path: "/lists",
    async run({ capture, press, setOnline, waitForText }) {
      await waitForText("Start a list");
      await capture("lists-empty");
      await press("Want to Watch");
      await setOnline(false);
      await capture("list-empty-offline");
    },
  },
  "list-shared": {
    path: "/lists/demo-maya_club",
    async run({ capture, press, waitForText }) {
      await waitForText("Added by you");
      await capture("list-shared");
      await press("Members");
      await press("Remove Theo Marsh");
      await capture("list-members");
      await press("Close");
      await press("Pick for me");
      await capture("list-random-pick");
      await press("Close");
      await press("Options for Inception");
      await press("Add to another list");
      await waitForText("Rainy Sundays");
      await capture("list-picker");
      await press("Done");
      await press("Reorder");
      await capture("list-reorder");
    },
  },
  "lists-limit": {
    user: {},
    path: "/lists",
    setup: addThreeLists,
    async run({ page, capture, press, waitForText }) {
      await waitForText("3 of 3");
      await scrollBy(page, 1000);
      await capture("lists-full");
      await press("New list");
      await capture("lists-limit");
    },
  },
  "list-menus": {
    user: {},
    path: (listId) => `/lists/${listId}`,
    setup: addThreeLists,
    async run({ page, capture, press, waitForText }) {
      await waitForText("12 titles");
      await capture("list-long-name");
      await press("Add titles");
      await capture("list-add-titles");
      await press("Close");
      await press("Sort by: List order");
      await capture("list-sort");
      await press("Close");
      await press("Share list");
      await capture("list-share");
      await press("Close");
      await press("List options");
      await press("Edit list");
      await press("Private", "radio");
      await capture("list-edit");
      await press("Close");
      await press("List options");
      await press("Delete list");
      await waitForText("gone for everyone");
      await capture("list-delete");
      await press("Cancel");
      await page.getByRole("searchbox").fill("zelda");
      await waitForText("No titles match");
      await capture("list-no-match");
    },
  },
  "list-watched": {
    path: "/lists/demo-maya_watched",
    async run({ capture, waitForText }) {
      await waitForText("Pick for me");
      await capture("list-watched");
    },
  },
  "list-public": {
    path: "/lists/demo-theo_crime",
    async run({ page, capture, waitForText }) {
      await waitForText("Pick for me");
      await capture("list-public");
      await page.getByRole("searchbox").fill("the");
      await capture("list-public-search");
    },
  },
  "list-no-access": {
    path: "/lists/demo-theo_want",
    async run({ capture, waitForText }) {
      await waitForText("You can't open this list");
      await capture("list-no-access");
    },
  },
};
