import { fireEvent } from "@testing-library/react-native";
import { adminFirestore, createTestUser, readAdminCollection, waitUntil } from "../../support";
import { ALIEN_ID, HEAT_ID } from "../../support/library";
import {
  FIVE_TITLE_IDS,
  addFavorites,
  castVote,
  createVotePoll,
  readPoll,
} from "../../support/polls";
import { renderApp } from "../../support/renderApp";

let host, friend;

beforeEach(async () => {
  host = await createTestUser();
  friend = await createTestUser({ displayName: "Ana Ruiz" });
});

async function openPoll(user, options) {
  const pollId = await createVotePoll({ host, invitees: [friend], ...options });
  return { pollId, app: await renderApp({ user, path: `polls/${pollId}` }) };
}

test("moves a changed vote to the other title", async () => {
  const { app } = await openPoll(host, { responses: [{ user: host, titleId: ALIEN_ID }] });

  fireEvent.press(await app.findByRole("radio", { name: "Heat" }));

  expect(await app.findByRole("radio", { name: "Heat", value: { text: "1 vote" } })).toBeChecked();
  expect(app.getByRole("radio", { name: "Alien" })).toHaveAccessibilityValue({ text: "No votes" });
});

test("updates who has yet to vote when a friend votes", async () => {
  const { app, pollId } = await openPoll(host, { responses: [{ user: friend }] });
  await app.findByText("Yet to vote: You, Ana");

  await castVote(friend, pollId, HEAT_ID);

  expect(await app.findByText("Yet to vote: You")).toBeOnTheScreen();
});

test("shows no winner after the host confirms closing with zero votes", async () => {
  const { app } = await openPoll(host);

  fireEvent.press(await app.findByRole("button", { name: "Close poll" }));
  fireEvent.press(await app.findByRole("button", { name: "Close now" }));

  expect(await app.findByText("No winner")).toBeOnTheScreen();
});

test("shows the winner at closesAt without waiting for the scheduler", async () => {
  const { app, pollId } = await openPoll(friend, {
    responses: [{ user: friend, titleId: HEAT_ID }],
  });
  await app.findByText("Your vote is in");

  await adminFirestore.doc(`polls/${pollId}`).update({ closesAt: Date.now() });

  expect(await app.findByRole("button", { name: "Winner: Heat" })).toBeOnTheScreen();
});

test("logs the winner with one tap", async () => {
  const responses = [{ user: friend, titleId: HEAT_ID }];
  const { app } = await openPoll(friend, { responses, isClosed: true });

  fireEvent.press(await app.findByRole("button", { name: "Mark watched", disabled: false }));

  const entry = await waitUntil(
    async () => (await readAdminCollection("watchEntries", { userId: friend.uid }))[0],
  );
  expect(entry).toMatchObject({ titleId: HEAT_ID });
});

test("leaves the poll when the invite is declined", async () => {
  const { app, pollId } = await openPoll(friend);

  fireEvent.press(await app.findByRole("button", { name: "Decline" }));
  fireEvent.press(await app.findByRole("button", { name: "Decline invite" }));

  await waitUntil(async () => !(await readPoll(pollId)).participantIds.includes(friend.uid));
});

test("tells an outsider that the poll is unavailable", async () => {
  const { app } = await openPoll(await createTestUser());

  expect(await app.findByText("This poll isn't available")).toBeOnTheScreen();
});

test("shows the taste match on a friend's profile", async () => {
  await addFavorites(host, FIVE_TITLE_IDS);
  await addFavorites(friend, FIVE_TITLE_IDS);

  const app = await renderApp({ user: host, path: `users/${friend.uid}` });

  expect(await app.findByRole("image", { name: "100% taste match" })).toBeOnTheScreen();
});
