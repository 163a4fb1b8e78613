import { fireEvent, waitFor } from "@testing-library/react-native";
import { createTestUser, readAdminCollection, readAdminDocument } from "../../support";
import { createCustomList } from "../../support/library";
import { pressButton } from "../../support/pressButton";
import { renderApp } from "../../support/renderApp";

async function openSharedList(role) {
  const users = {
    owner: await createTestUser(),
    member: await createTestUser({ displayName: "Ben" }),
  };
  const listId = await createCustomList(users.owner, { members: [users.member] });
  const app = await renderApp({ user: users[role], path: `lists/${listId}` });
  return { ...users, app, readList: () => readAdminDocument(`lists/${listId}`) };
}

test("creating a list stores it and opens it", async () => {
  const user = await createTestUser();
  const app = await renderApp({ user, path: "lists" });

  await pressButton(app, "New list");
  fireEvent.changeText(await app.findByLabelText("List name"), "Heists");
  fireEvent.press(app.getByRole("radio", { name: "Public" }));
  fireEvent.press(app.getByRole("button", { name: "Create list" }));

  expect(await app.findByRole("header", { name: "Heists" })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readAdminCollection("lists", { ownerId: user.uid, kind: "custom" })).toMatchObject(
      [{ name: "Heists", visibility: "public" }],
    ),
  );
});

test("a list without a name shows an inline error", async () => {
  const app = await renderApp({ user: await createTestUser(), path: "lists" });

  await pressButton(app, "New list");
  await pressButton(app, "Create list");

  expect(await app.findByText("Give your list a name.")).toBeOnTheScreen();
});

test("making a collaborative list private removes its members after a confirmation", async () => {
  const { owner, app, readList } = await openSharedList("owner");

  await pressButton(app, "List options");
  await pressButton(app, "Edit list");
  fireEvent.press(await app.findByRole("radio", { name: "Private" }));
  await pressButton(app, "Remove members and save");

  await waitFor(async () => expect((await readList()).memberIds).toEqual([owner.uid]));
});

test("the owner can remove a member", async () => {
  const { owner, app, readList } = await openSharedList("owner");

  await pressButton(app, "Members");
  await pressButton(app, "Remove Ben");
  await pressButton(app, "Remove");

  await waitFor(async () => expect((await readList()).memberIds).toEqual([owner.uid]));
});

test("the owner can delete the list", async () => {
  const { app, readList } = await openSharedList("owner");

  await pressButton(app, "List options");
  await pressButton(app, "Delete list");
  await pressButton(app, "Delete");

  await waitFor(async () => expect(await readList()).toBeNull());
});

test("a member can leave the list", async () => {
  const { owner, app, readList } = await openSharedList("member");

  await pressButton(app, "List options");
  await pressButton(app, "Leave list");
  await pressButton(app, "Leave");

  await waitFor(async () => expect((await readList()).memberIds).toEqual([owner.uid]));
});
