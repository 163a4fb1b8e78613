import { millisecondsInDay } from "date-fns/constants";
import { noop, range } from "es-toolkit";
import { createUniqueAccount } from "../../seed/createAccount.js";
import { connectInvitees, seedPoll } from "../../seed/seedPoll.js";

const CANDIDATE_TITLE_IDS = ["omdb:tt0120737", "omdb:tt0078748", "omdb:tt0113277"];

function createDetailScene(name, pollId, expectedText) {
  return {
    path: `/polls/${pollId}`,
    async run({ page, capture, waitForText }) {
      await waitForText(expectedText);
      await capture(name);
      await page.getByText("A tie goes to").evaluate((element) => element.scrollIntoView());
      await capture(`${name}-end`);
    },
  };
}

export const scenes = {
  "polls-list": {
    path: "/polls",
    async run({ page, capture, press, waitForText, setOnline }) {
      await waitForText("Your turn");
      await capture("polls-open");
      await press("Closed", "tab");
      await capture("polls-closed");
      await press("Same group again");
      await waitForText("Suggest others");
      await capture("poll-create-suggested");
      await press("From a list");
      await press("Whiplash", "checkbox");
      await capture("poll-create-from-list");
      await press("Done");
      await press("Pick a time", "radio");
      await setOnline(false);
      await waitForText("Polls need a connection");
      await page.getByLabel("Closing time").scrollIntoViewIfNeeded();
      await capture("poll-create-offline");
    },
  },
  "poll-create": {
    user: {},
    path: "/polls",
    setup: async ({ context, user }) => {
      const names = ["Ines Duarte", "Kofi Mensah", "Sam Lee"];
      const friends = await Promise.all(
        names.map((displayName) => createUniqueAccount(context, { displayName })),
      );
      await connectInvitees(context, user, friends);
    },
    async run({ capture, press, waitForText }) {
      await waitForText("What shall we watch?");
      await capture("polls-empty");
      await press("New poll");
      await press("Send poll");
      await waitForText("Invite at least one friend");
      await capture("poll-create-errors");
      await press("Who's watching");
      await press("Ines Duarte", "checkbox");
      await press("Kofi Mensah", "checkbox");
      await capture("poll-create-friends");
      await press("Done");
      await press("Game", "radio");
      await capture("poll-create-game");
    },
  },
  "poll-limit": {
    user: {},
    path: "/polls",
    async setup({ context, user }) {
      const invitees = [await createUniqueAccount(context)];
      await seedPoll(context, { host: user, invitees, mode: "game" });
      await seedPoll(context, { host: user, invitees, mode: "game" });
    },
    async run({ capture, press, waitForText }) {
      await waitForText("No free polls left this week");
      await press("New poll");
      await capture("poll-limit");
    },
  },
  "poll-large-group": {
    user: {},
    path: (pollId) => `/polls/${pollId}`,
    async setup({ context, user }) {
      const invitees = await Promise.all(
        range(19).map((index) =>
          createUniqueAccount(context, { displayName: `Maximiliana${index} Featherstonehaugh` }),
        ),
      );
      return seedPoll(context, {
        host: user,
        invitees,
        question:
          "It's the office party and twenty of us have to agree on exactly one film, so which will it be?",
        candidateTitleIds: CANDIDATE_TITLE_IDS,
        responses: [user, ...invitees.slice(0, 11)].map((voter) => ({
          user: voter,
          titleId: CANDIDATE_TITLE_IDS[0],
        })),
      });
    },
    async run({ capture, press, waitForText }) {
      await waitForText("Your vote is in");
      await capture("poll-large-group");
      await press("Close poll");
      await capture("poll-close");
    },
  },
  "poll-vote": createDetailScene("poll-vote", "demo-open-vote", "Cast your vote"),
  "poll-host": createDetailScene("poll-host", "demo-hosted-vote", "Reveal the winner"),
  "poll-winner": createDetailScene("poll-winner", "demo-closed-vote", "Final tally"),
  "poll-no-winner": createDetailScene("poll-no-winner", "demo-no-winner", "Final tally"),
  "poll-game-invite": createDetailScene("poll-game-invite", "demo-open-game", "Leaderboard"),
  "poll-game-winner": createDetailScene("poll-game-winner", "demo-closed-game", "Leaderboard"),
  "poll-deadline": {
    path: "/polls/demo-open-vote",
    async run({ page, capture, waitForText }) {
      await waitForText("Cast your vote");
      await page.route("**/api-closePoll", noop);
      await page.clock.setFixedTime(Date.now() + millisecondsInDay);
      await waitForText("Finding the winner");
      await capture("poll-deadline");
    },
  },
  "poll-invite-states": {
    path: "/polls/demo-open-game",
    async run({ capture, press, waitForText, setOnline }) {
      await press("Decline");
      await capture("poll-decline");
      await press("Close");
      await setOnline(false);
      await waitForText("Polls need a connection");
      await capture("poll-offline");
    },
  },
  "polls-offline": {
    async run({ capture, press, waitForText, setOnline }) {
      await waitForText("Tonight");
      await setOnline(false);
      await press("Tonight");
      await waitForText("Polls need a connection");
      await capture("polls-offline");
    },
  },
  "poll-gone": {
    path: "/polls/missing",
    async run({ capture, waitForText }) {
      await waitForText("This poll isn't available");
      await capture("poll-gone");
    },
  },
  "taste-match": {
    path: "/users/demo-theo",
    async run({ capture, waitForText }) {
      await waitForText("You both loved");
      await capture("taste-match");
    },
  },
  "taste-match-withheld": {
    path: "/users/demo-luis",
    async run({ capture, waitForText }) {
      await waitForText("Too early to tell");
      await capture("taste-match-withheld");
    },
  },
};
