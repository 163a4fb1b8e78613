import { fireEvent, waitFor } from "@testing-library/react-native";
import { createTestUser, readAdminCollection, readAdminDocument } from "../../support";
import { createCustomList } from "../../support/library";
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

  fireEvent.press(await app.findByRole("button", { name: "New list" }));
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

  fireEvent.press(await app.findByRole("button", { name: "New list" }));
  fireEvent.press(await app.findByRole("button", { name: "Create list" }));

  expect(await app.findByText("Give your list a name.")).toBeOnTheScreen();
});

test("making a collaborative list private removes its members after a confirmation", async () => {
  const { owner, app, readList } = await openSharedList("owner");

  fireEvent.press(await app.findByRole("button", { name: "List options" }));
  fireEvent.press(await app.findByRole("button", { name: "Edit list" }));
  fireEvent.press(await app.findByRole("radio", { name: "Private" }));
  fireEvent.press(await app.findByRole("button", { name: "Remove members and save" }));

  await waitFor(async () => expect((await readList()).memberIds).toEqual([owner.uid]));
});

test("the owner can remove a member", async () => {
  const { owner, app, readList } = await openSharedList("owner");

  fireEvent.press(await app.findByRole("button", { name: "Members" }));
  fireEvent.press(await app.findByRole("button", { name: "Remove Ben" }));
  fireEvent.press(await app.findByRole("button", { name: "Remove" }));

  await waitFor(async () => expect((await readList()).memberIds).toEqual([owner.uid]));
});

test("the owner can delete the list", async () => {
  const { app, readList } = await openSharedList("owner");

  fireEvent.press(await app.findByRole("button", { name: "List options" }));
  fireEvent.press(await app.findByRole("button", { name: "Delete list" }));
  fireEvent.press(await app.findByRole("button", { name: "Delete" }));

  await waitFor(async () => expect(await readList()).toBeNull());
});

test("a member can leave the list", async () => {
  const { owner, app, readList } = await openSharedList("member");

  fireEvent.press(await app.findByRole("button", { name: "List options" }));
  fireEvent.press(await app.findByRole("button", { name: "Leave list" }));
  fireEvent.press(await app.findByRole("button", { name: "Leave" }));

  await waitFor(async () => expect((await readList()).memberIds).toEqual([owner.uid]));
});
