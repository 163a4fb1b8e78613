import { getInviteId } from "@backrow/domain/social";
import { fireEvent } from "@testing-library/react-native";
import { PAGE_SIZE } from "../../../services/pages";
import { createTestUser, waitUntil } from "../../support";
import { createCustomList, createServerUser } from "../../support/library";
import { renderApp } from "../../support/renderApp";
import { createSocialFixtures } from "../../support/social";

const { addFollow, createAccounts, readDocument } = createSocialFixtures();

let user, friend, listId;

beforeEach(async () => {
  user = await createTestUser();
  friend = await createServerUser({ displayName: "Ada" });
  listId = await createCustomList(user, { visibility: "collaborative" });
  await addFollow(user, friend);
});

async function openInviteSheet() {
  const app = await renderApp({ user, path: `lists/${listId}` });
  fireEvent.press(await app.findByRole("button", { name: /^Invite/ }));
  return app;
}

function readInvite() {
  return readDocument(`invites/${getInviteId(listId, friend.uid)}`);
}

test("invites a selected friend", async () => {
  const app = await openInviteSheet();

  fireEvent.press(await app.findByRole("checkbox", { name: "Ada" }));
  fireEvent.press(app.getByRole("button", { name: "Send invite" }));

  expect(await waitUntil(readInvite)).toMatchObject({ status: "pending" });
});

test("cancels a pending invite", async () => {
  await user.call("inviteToList", { listId, toIds: [friend.uid] });
  const app = await openInviteSheet();

  fireEvent.press(await app.findByRole("button", { name: "Cancel invite to Ada" }));

  await waitUntil(async () => !(await readInvite()));
});

test("finds a friend beyond the first page by username", async () => {
  const newerFriends = await createAccounts(PAGE_SIZE);
  await Promise.all(newerFriends.map((newerFriend) => addFollow(user, newerFriend)));
  const app = await openInviteSheet();

  fireEvent.changeText(await app.findByLabelText("Search friends"), friend.username);

  expect(await app.findByRole("checkbox", { name: "Ada" })).toBeOnTheScreen();
});
