import { getListId } from "@backrow/domain/paths";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestUser, readAdminCollection } from "../../support";
import { ALIEN_ID, HEAT_ID, applyMutations, createServerUser } from "../../support/library";
import { addFollowers, createVotePoll } from "../../support/polls";
import { renderApp } from "../../support/renderApp";

let host, friend;

beforeEach(async () => {
  host = await createTestUser();
  friend = await createServerUser({ displayName: "Ana Ruiz" });
  await addFollowers(host, [friend]);
});

async function press(app, name, role = "button") {
  fireEvent.press(await app.findByRole(role, { name, disabled: false }));
}

async function openForm() {
  const app = await renderApp({ user: host, path: "polls" });
  await press(app, "New poll");
  return app;
}

async function openFormAndInvite() {
  const app = await openForm();
  await press(app, "Who's watching");
  await press(app, "Ana Ruiz", "checkbox");
  await press(app, "Done");
  return app;
}

async function openPollsOffline() {
  const app = await renderApp({ user: host });
  await app.findByRole("button", { name: "Tonight" });
  await app.setOnline(false);
  await press(app, "Tonight");
  return app;
}

function readOpenPolls() {
  return readAdminCollection("polls", { hostId: host.uid, state: "open" });
}

test("sends a suggested poll to an earlier group in three taps from Discover", async () => {
  await createVotePoll({ host, invitees: [friend], isClosed: true });
  const app = await renderApp({ user: host });

  await press(app, "Tonight");
  await press(app, "Same group again");
  await app.findByRole("button", { name: "Suggest others" });
  await press(app, "Send poll");

  await app.findByText("Cast your vote");
  expect(await readOpenPolls()).toMatchObject([{ participantIds: [host.uid, friend.uid] }]);
});

test("asks who is watching before the first suggestions", async () => {
  const app = await openForm();

  await press(app, "Suggest for us");
  await press(app, "Ana Ruiz", "checkbox");
  await press(app, "Done");

  expect(await app.findByRole("button", { name: "Suggest others" })).toBeOnTheScreen();
});

test("sends candidates from a list in the host's order", async () => {
  const listId = getListId(host.uid, "want");
  await applyMutations(host, [
    { type: "addListItem", listId, titleId: ALIEN_ID },
    { type: "addListItem", listId, titleId: HEAT_ID },
  ]);
  const app = await openFormAndInvite();
  await press(app, "From a list");
  await press(app, "Alien", "checkbox");
  await press(app, "Heat", "checkbox");
  await press(app, "Done");

  await press(app, "Move Heat up");
  await press(app, "Send poll");

  await app.findByText("Cast your vote");
  expect(await readOpenPolls()).toMatchObject([{ candidateTitleIds: [HEAT_ID, ALIEN_ID] }]);
});

test("names each missing part of an incomplete poll", async () => {
  const app = await openForm();

  await press(app, "Send poll");

  expect(await app.findByText("Invite at least one friend")).toBeOnTheScreen();
  expect(app.getByText("Add at least 2 titles")).toBeOnTheScreen();
});

test("creates one poll when the first response is lost", async () => {
  const app = await openFormAndInvite();
  await press(app, "Game", "radio");
  app.setFaults("createPoll", ["dropResponse"]);
  await press(app, "Send poll");
  await screen.findByText("Needs connection");

  await press(app, "Send poll");

  await app.findByText("Leaderboard");
  expect(await readOpenPolls()).toHaveLength(1);
});

test("opens no other sheet while the poll is being sent", async () => {
  const app = await openFormAndInvite();
  await press(app, "Game", "radio");
  await waitFor(() => expect(app.queryByRole("button", { name: "Done" })).toBeNull());
  app.setFaults("createPoll", ["dropRequest"]);
  const inviteeField = app.getByRole("button", { name: "Who's watching" });

  fireEvent.press(app.getByRole("button", { name: "Send poll" }));
  fireEvent.press(inviteeField);

  await screen.findByText("Needs connection");
  expect(app.queryByRole("button", { name: "Done" })).toBeNull();
});

test("shows the upgrade prompt after two polls in a week", async () => {
  await createVotePoll({ host, invitees: [friend] });
  await createVotePoll({ host, invitees: [friend] });
  const app = await renderApp({ user: host, path: "polls" });
  await app.findByText("No free polls left this week");

  await press(app, "New poll");

  expect(await app.findByRole("button", { name: "Upgrade to Pro" })).toBeOnTheScreen();
});

test("says that polls need a connection when offline", async () => {
  const app = await openPollsOffline();

  expect(await app.findByText("Polls need a connection")).toBeOnTheScreen();
});

test("loads the polls when the connection returns", async () => {
  const app = await openPollsOffline();
  await app.findByText("Polls need a connection");

  await app.setOnline(true);

  expect(await app.findByText("What shall we watch?")).toBeOnTheScreen();
});

test("starts a poll with the title from Title Detail", async () => {
  const app = await renderApp({ user: host, path: `title/${HEAT_ID}` });

  await press(app, "Start poll with this");

  expect(await app.findByRole("button", { name: "Remove Heat" })).toBeOnTheScreen();
});
