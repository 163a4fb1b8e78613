import { GAME_DURATION_MS } from "@backrow/domain/gameSequence";
import { fireEvent, screen } from "@testing-library/react-native";
import { readSavedScore } from "../../../services/gameAttempts";
import { createTestUser, waitUntil } from "../../support";
import { playRound, startRound } from "../../support/game";
import { ALIEN_ID, HEAT_ID, createServerUser } from "../../support/library";
import { createGamePoll, readGameEntry } from "../../support/polls";
import { renderApp } from "../../support/renderApp";

let user, pollId, app;

beforeEach(async () => {
  user = await createTestUser();
  const [leader, invitee] = await Promise.all([createServerUser(), createServerUser()]);
  const responses = [
    { user, titleId: ALIEN_ID },
    { user: leader, titleId: HEAT_ID, score: 40 },
  ];
  pollId = await createGamePoll({ host: user, invitees: [leader, invitee], responses });
  app = await renderApp({ user, path: `polls/${pollId}` });
});

async function pressButton(name) {
  fireEvent.press(await app.findByRole("button", { name, disabled: false }));
}

async function readSubmittedScore() {
  await app.findByRole("button", { name: "Back to the poll" });
  return (await readGameEntry(pollId, user)).score;
}

async function playPartOfRound(score) {
  await pressButton("Play for it");
  const round = await startRound(app);
  await round.scorePoints(pollId, score);
  round.restoreClock();
}

test("a practice round does not spend the attempt", async () => {
  await pressButton("Play for it");

  const round = await startRound(app, "Practice");
  await round.finishRound();

  expect(await readGameEntry(pollId, user)).toMatchObject({ attemptId: null, score: null });
});

test("shows no start button under the last taps of a practice round", async () => {
  await pressButton("Play for it");
  const round = await startRound(app, "Practice");

  round.setElapsedMs(GAME_DURATION_MS);

  await app.findByText("That's a wrap!");
  expect(app.queryByRole("button", { name: "Start my round" })).toBeNull();
});

test("a screen reader's activation catches a poster", async () => {
  await pressButton("Play for it");
  const round = await startRound(app);
  round.setElapsedMs(500);

  fireEvent(app.getByRole("button", { name: "Falling posters" }), "accessibilityAction");

  expect(await app.findByLabelText("Score 2")).toBeOnTheScreen();
});

test("shows the score to beat during the round", async () => {
  await pressButton("Play for it");

  await startRound(app);

  expect(app.getByText("40 to beat")).toBeOnTheScreen();
});

test("leaving midway submits the score so far", async () => {
  await playPartOfRound(6);

  await pressButton("End round");

  expect(await readSubmittedScore()).toBe(6);
});

test("restarting the app midway submits the score so far and grants no second try", async () => {
  await playPartOfRound(6);
  await waitUntil(async () => (await readSavedScore(app.services.database, pollId)) === 6);

  await app.restart({ path: `polls/${pollId}` });
  await pressButton("Finish your turn");

  expect(await readSubmittedScore()).toBe(6);
});

test.each(["dropRequest", "dropResponse"])("a retry submits the score after %s", async (fault) => {
  app.setFaults("submitScore", [fault]);
  await playRound(app, pollId, 6);

  await pressButton("Try again");

  expect(await readSubmittedScore()).toBe(6);
});

test("a lost response to the start does not cost the attempt", async () => {
  app.setFaults("startGame", ["dropResponse"]);
  await pressButton("Play for it");
  await pressButton("Start my round");
  await screen.findByText("Needs connection");

  await pressButton("Start my round");

  expect(await app.findByRole("button", { name: "End round" })).toBeOnTheScreen();
});

test("explains a score that the poll's close refused", async () => {
  await playPartOfRound(6);
  await user.call("closePoll", { pollId });

  await pressButton("End round");

  expect(await app.findByText("That score couldn't be counted")).toBeOnTheScreen();
});
