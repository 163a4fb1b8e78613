import { getListId } from "@backrow/domain/paths";
import { getFollowPath } from "@backrow/domain/social";
import { fireEvent } from "@testing-library/react-native";
import { createTestUser, waitUntil } from "../../support";
import {
  ALIEN_ID,
  applyMutations,
  createCustomList,
  createServerUser,
} from "../../support/library";
import { renderApp } from "../../support/renderApp";
import { createSocialFixtures } from "../../support/social";

const { addBlock, addFollow, readDocument } = createSocialFixtures();

let user, friend;

beforeEach(async () => {
  user = await createTestUser({ displayName: "Ben" });
  friend = await createServerUser({ displayName: "Ada" });
});

function openProfile() {
  return renderApp({ user, path: `users/${friend.uid}` });
}

test("follows a user found by username prefix", async () => {
  const app = await renderApp({ user, path: "friends" });
  fireEvent.changeText(
    await app.findByLabelText("Search by username"),
    friend.username.slice(0, -1),
  );

  fireEvent.press(await app.findByRole("button", { name: "Follow Ada" }));

  await waitUntil(() => readDocument(getFollowPath(user.uid, friend.uid)));
});

test("unfollows from a profile", async () => {
  const follow = await addFollow(user, friend);
  const app = await openProfile();

  fireEvent.press(await app.findByRole("button", { name: "Unfollow Ada" }));

  await waitUntil(async () => !(await readDocument(follow.path)));
});

test("a profile's follower count opens its followers", async () => {
  await addFollow(user, friend);
  const app = await openProfile();

  fireEvent.press(await app.findByRole("button", { name: "1 follower" }));

  expect(await app.findByRole("button", { name: "Ben" })).toBeOnTheScreen();
});

test("a profile shows public favorites", async () => {
  await applyMutations(friend, [
    { type: "addListItem", listId: getListId(friend.uid, "favorites"), titleId: ALIEN_ID },
  ]);

  const app = await openProfile();

  expect(await app.findByRole("button", { name: "Alien" })).toBeOnTheScreen();
});

test.each([
  ["favorites", "Their favorites are private."],
  ["watched", "Their watch history is private."],
])("a profile withholds a private %s list", async (kind, expectedText) => {
  await applyMutations(friend, [
    { type: "updateList", listId: getListId(friend.uid, kind), visibility: "private" },
  ]);

  const app = await openProfile();

  expect(await app.findByText(expectedText)).toBeOnTheScreen();
});

test("a profile shows only the public custom lists", async () => {
  await createCustomList(friend, { name: "Guilty pleasures", visibility: "private" });
  await createCustomList(friend, { name: "Classics", visibility: "public" });

  const app = await openProfile();

  await app.findByRole("button", { name: "Classics" });
  expect(app.queryByText("Guilty pleasures")).toBeNull();
});

test("a deleted user's profile says that it is gone", async () => {
  const app = await renderApp({ user, path: "users/deleted" });

  expect(await app.findByRole("header", { name: "This account doesn't exist" })).toBeOnTheScreen();
});

test("blocking hides the profile", async () => {
  const app = await openProfile();

  fireEvent.press(await app.findByRole("button", { name: "Options for Ada" }));
  fireEvent.press(await app.findByRole("button", { name: "Block Ada" }));
  fireEvent.press(await app.findByRole("button", { name: "Block" }));

  expect(await app.findByRole("header", { name: "You blocked Ada" })).toBeOnTheScreen();
});

test("unblocks from the blocked accounts", async () => {
  const block = await addBlock(user, friend);
  const app = await renderApp({ user, path: "blocked" });

  fireEvent.press(await app.findByRole("button", { name: "Unblock Ada" }));

  await waitUntil(async () => !(await readDocument(block.path)));
});
