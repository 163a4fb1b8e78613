import { fireEvent } from "@testing-library/react-native";
import { createTestUser, readAdminCollection } from "../../support";
import { createCustomList } from "../../support/library";
import { renderApp } from "../../support/renderApp";
import { createSocialFixtures } from "../../support/social";

test("acceptance 6: a free user's fourth list is blocked with the upgrade prompt", async () => {
  const user = await createTestUser();
  for (const name of ["One", "Two", "Three"]) {
    await createCustomList(user, { name });
  }
  const app = await renderApp({ user, path: "lists" });
  await app.findByText("3 of 3 free lists used");

  fireEvent.press(app.getByRole("button", { name: "New list" }));

  expect(
    await app.findByRole("header", { name: "You've used your 3 free lists" }),
  ).toBeOnTheScreen();
  expect(app.queryByRole("button", { name: "Create list" })).not.toBeOnTheScreen();
  expect(await readAdminCollection("lists", { ownerId: user.uid, kind: "custom" })).toHaveLength(3);
});

test("acceptance 7: the owner sees a title that an invited friend added as added by them", async () => {
  const owner = await createTestUser({ displayName: "Ana" });
  const friend = await createTestUser({ displayName: "Ben" });
  await createSocialFixtures().addFollow(owner, friend);
  const listId = await createCustomList(owner, { name: "Movie club", visibility: "collaborative" });
  const ownerApp = await renderApp({ user: owner, path: `lists/${listId}` });
  const friendApp = await renderApp({ user: friend, path: "inbox" });

  fireEvent.press(await ownerApp.findByRole("button", { name: "Invite friends" }));
  fireEvent.press(await ownerApp.findByRole("checkbox", { name: "Ben" }));
  fireEvent.press(await ownerApp.findByRole("button", { name: "Send invite", disabled: false }));
  fireEvent.press(await friendApp.findByRole("button", { name: "Accept invite to Movie club" }));
  fireEvent.press(await friendApp.findByRole("button", { name: "Open Movie club" }));
  fireEvent.press(await friendApp.findByRole("button", { name: "Add titles" }));
  fireEvent.changeText(
    await friendApp.findByRole("searchbox", { name: "Search movies and shows" }),
    "Jaws",
  );
  fireEvent.press(await friendApp.findByRole("button", { name: "Jaws" }));

  expect(await ownerApp.findByText("Added by Ben")).toBeOnTheScreen();
  expect(ownerApp.getByRole("button", { name: "Jaws" })).toBeOnTheScreen();
});
