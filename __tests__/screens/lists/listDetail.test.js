import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { partition, sortBy, without } from "es-toolkit";
import { setStringAsync } from "expo-clipboard";
import { StyleSheet } from "react-native";
import { SAMPLE_SHOWS } from "../../../dev/seed/sample/shows";
import { DEFAULT_PAGE_SIZE } from "../../../hooks/useListItems";
import { PAGE_SIZE } from "../../../services/pages";
import {
  createTestContext,
  createTestUser,
  createTestUsers,
  readAdminDocument,
} from "../../support";
import {
  ALIEN_ID,
  HEAT_ID,
  JAWS_ID,
  applyMutations,
  createCustomList,
  readListTitleIds,
} from "../../support/library";
import { pressButton } from "../../support/pressButton";
import { renderApp } from "../../support/renderApp";
import { waitForEmptyOutbox } from "../../support/sync";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function openList({ titleIds = [JAWS_ID, ALIEN_ID, HEAT_ID], ...userFields } = {}) {
  const user = await createTestUser(userFields);
  const listId = await createCustomList(user, { titleIds });
  const app = await renderApp({ user, path: `lists/${listId}` });
  await waitFor(() => expect(getRowNames(app)).toHaveLength(titleIds.length));
  return { app, listId };
}

function getCellTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getRowNames(app) {
  const buttons = app.queryAllByRole("button", { name: /^Options for / });
  return sortBy(buttons, [getCellTop]).map((button) =>
    button.props.accessibilityLabel.replace("Options for ", ""),
  );
}

test("Undo puts a removed title back where it was", async () => {
  const { app, listId } = await openList();
  fireEvent.press(app.getByRole("button", { name: "Options for Alien" }));
  await pressButton(app, "Remove from list");
  await waitFor(() => expect(getRowNames(app)).not.toContain("Alien"));

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  await waitFor(() => expect(getRowNames(app)).toContain("Alien"));
  await waitForEmptyOutbox(app);
  expect(await readListTitleIds(listId)).toEqual([JAWS_ID, ALIEN_ID, HEAT_ID]);
});

test("Undo keeps the member who added the title", async () => {
  const [owner, member] = await createTestUsers(2);
  const listId = await createCustomList(owner, { members: [member] });
  await applyMutations(member, [{ type: "addListItem", listId, titleId: ALIEN_ID }]);
  const app = await renderApp({ user: owner, path: `lists/${listId}` });
  await pressButton(app, "Options for Alien");
  await pressButton(app, "Remove from list");

  await pressButton(screen, "Undo");

  await waitForEmptyOutbox(app);
  expect(await readAdminDocument(`lists/${listId}/items/${ALIEN_ID}`)).toMatchObject({
    addedBy: member.uid,
  });
});

test("the title picker marks a title beyond the loaded page", async () => {
  const { titles } = await createTestContext().catalog.getIndex();
  const firstIds = without(
    titles.map(({ id }) => id),
    JAWS_ID,
  ).slice(0, DEFAULT_PAGE_SIZE);
  const user = await createTestUser();
  const listId = await createCustomList(user, { titleIds: [...firstIds, JAWS_ID] });
  const app = await renderApp({ user, path: `lists/${listId}` });
  await app.findByRole("button", { name: "Pick for me" });
  await pressButton(app, "Add titles");

  fireEvent.changeText(
    await app.findByRole("searchbox", { name: "Search movies and shows" }),
    "Jaws",
  );

  expect(await app.findByRole("button", { name: "Jaws", selected: true })).toBeOnTheScreen();
});

test("focusing the search field hides the summary above it", async () => {
  const { app } = await openList();

  fireEvent(app.getByRole("searchbox", { name: "Search this list" }), "focus");

  expect(app.queryByRole("button", { name: "Add titles" })).not.toBeOnTheScreen();
});

test("sorts by name", async () => {
  const { app } = await openList();

  await pressButton(app, "Sort by: List order");
  fireEvent.press(await app.findByRole("radio", { name: "A to Z" }));

  await waitFor(() => expect(getRowNames(app)).toEqual(["Alien", "Heat", "Jaws"]));
});

test("search narrows the list", async () => {
  const { app } = await openList();

  fireEvent.changeText(app.getByRole("searchbox", { name: "Search this list" }), "ÁLI");

  await waitFor(() => expect(getRowNames(app)).toEqual(["Alien"]));
});

test("a title can be reordered without dragging", async () => {
  const { app, listId } = await openList();

  fireEvent.press(app.getByRole("button", { name: "Reorder" }));
  await pressButton(app, "Move Heat up");

  await waitFor(async () =>
    expect(await readListTitleIds(listId)).toEqual([JAWS_ID, HEAT_ID, ALIEN_ID]),
  );
});

test("a random pick is one of the list's titles", async () => {
  const { app } = await openList();

  fireEvent.press(app.getByRole("button", { name: "Pick for me" }));

  expect(await app.findByRole("header", { name: /^(Jaws|Alien|Heat)$/ })).toBeOnTheScreen();
});

test("On my services keeps only what a Pro user can stream", async () => {
  const { catalog } = createTestContext();
  const streamableIds = await catalog.getTitleIdsOnServices("US", ["netflix"]);
  const [[streamableTitle], [otherTitle]] = partition((await catalog.getIndex()).titles, ({ id }) =>
    streamableIds.has(id),
  );
  const { app } = await openList({
    isPro: true,
    services: ["netflix"],
    titleIds: [otherTitle.id, streamableTitle.id],
  });

  fireEvent.press(app.getByRole("checkbox", { name: "On my services" }));

  await waitFor(() => expect(getRowNames(app)).toEqual([streamableTitle.name]));
});

test("On my services shows a free user the upgrade prompt", async () => {
  const { app } = await openList();

  fireEvent.press(app.getByRole("checkbox", { name: "On my services" }));

  expect(await app.findByRole("header", { name: "Filter by service with Pro" })).toBeOnTheScreen();
});

test("Copy link copies the list's deep link", async () => {
  const { app, listId } = await openList();

  fireEvent.press(app.getByRole("button", { name: "Share list" }));
  await pressButton(app, "Copy link");

  await waitFor(() =>
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(`lists/${listId}`)),
  );
});

describe("a link to another user's list", () => {
  async function openAsVisitor(visibility, titleIds = [JAWS_ID]) {
    const [owner, visitor] = await createTestUsers(2);
    const members = visibility === "collaborative" ? [visitor] : [];
    const listId = await createCustomList(owner, { visibility, members, titleIds });
    return {
      owner,
      visitor,
      listId,
      app: await renderApp({ user: visitor, path: `lists/${listId}` }),
    };
  }

  test("shows a public list without its editing controls", async () => {
    const { app } = await openAsVisitor("public");

    expect(await app.findByRole("button", { name: "Jaws" })).toBeOnTheScreen();
    expect(app.queryByRole("button", { name: "Add titles" })).not.toBeOnTheScreen();
  });

  test("search finds a title beyond the first page of a public list", async () => {
    const firstPageIds = SAMPLE_SHOWS.slice(0, PAGE_SIZE).map((show) => show.id);
    const { app } = await openAsVisitor("public", [...firstPageIds, JAWS_ID]);

    fireEvent.changeText(await app.findByRole("searchbox", { name: "Search this list" }), "jaws");

    expect(await app.findByRole("button", { name: "Jaws" })).toBeOnTheScreen();
  });

  test("shows no access for a private list", async () => {
    const { app } = await openAsVisitor("private");

    expect(await app.findByText("You can't open this list")).toBeOnTheScreen();
  });

  test("shows no access once the member is removed", async () => {
    const { owner, visitor, listId, app } = await openAsVisitor("collaborative");
    await app.findByRole("button", { name: "Jaws" });

    await applyMutations(owner, [{ type: "removeListMember", listId, memberId: visitor.uid }]);

    expect(await app.findByText("You can't open this list")).toBeOnTheScreen();
  });

  test("gives the reason when an offline edit is refused", async () => {
    const { owner, visitor, listId, app } = await openAsVisitor("collaborative");
    await pressButton(app, "Options for Jaws");
    await app.setOnline(false);
    await pressButton(app, "Remove from list");
    await screen.findByText("Removed Jaws");
    await applyMutations(owner, [{ type: "removeListMember", listId, memberId: visitor.uid }]);

    await app.setOnline(true);

    expect(
      await screen.findByText("A change was undone. You're no longer a member of that list."),
    ).toBeOnTheScreen();
  });
});
