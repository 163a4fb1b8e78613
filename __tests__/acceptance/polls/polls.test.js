import { fireEvent } from "@testing-library/react-native";
import { createTestUsers } from "../../support";
import { playRound } from "../../support/game";
import { createGamePoll, createVotePoll } from "../../support/polls";
import { renderApp } from "../../support/renderApp";

async function openPollAndVote(user, pollId, titleName) {
  const app = await renderApp({ user, path: `polls/${pollId}` });
  fireEvent.press(await app.findByRole("radio", { name: titleName }));
  return app;
}

async function openPollAndPlay(user, pollId, { titleName, score }) {
  const app = await renderApp({ user, path: `polls/${pollId}` });
  fireEvent.press(await app.findByRole("button", { name: "Choose your pick" }));
  fireEvent.changeText(await app.findByRole("searchbox"), titleName);
  fireEvent.press(await app.findByRole("button", { name: titleName }));
  await playRound(app, pollId, score);
  fireEvent.press(await app.findByRole("button", { name: /Back to the poll|See who won/ }));
  return app;
}

test("acceptance 8: a 1–1–1 tie goes to the first candidate when the host closes", async () => {
  const [host, ana, ben] = await createTestUsers(3);
  const pollId = await createVotePoll({ host, invitees: [ana, ben] });
  const hostApp = await openPollAndVote(host, pollId, "Jaws");
  await openPollAndVote(ana, pollId, "Heat");
  await openPollAndVote(ben, pollId, "Alien");

  fireEvent.press(await hostApp.findByRole("button", { name: "Reveal the winner" }));

  expect(await hostApp.findByRole("button", { name: "Winner: Alien" })).toBeOnTheScreen();
});

test("acceptance 9: the pick that scores 140 beats 120 and is shown to all members", async () => {
  const [host, friend] = await createTestUsers(2);
  const pollId = await createGamePoll({ host, invitees: [friend] });

  const hostApp = await openPollAndPlay(host, pollId, { titleName: "Jaws", score: 120 });
  const friendApp = await openPollAndPlay(friend, pollId, { titleName: "Heat", score: 140 });

  expect(await hostApp.findByRole("button", { name: "Winner: Heat" })).toBeOnTheScreen();
  expect(await friendApp.findByRole("button", { name: "Winner: Heat" })).toBeOnTheScreen();
});
