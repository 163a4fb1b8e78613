import {
  COUNTDOWN_DURATION_MS,
  FIELD_SIZE,
  GAME_DURATION_MS,
  LANE_COUNT,
  OUTRO_DURATION_MS,
} from "@backrow/domain/gameSequence";
import { createUniqueAccount } from "../../seed/createAccount.js";
import { planTaps } from "../../seed/gameTaps.js";
import { seedPoll } from "../../seed/seedPoll.js";

const POLL_ID = "screenshot-game";
const LATE_POLL_ID = "screenshot-late-game";

async function playTaps(page, taps, startsAt) {
  const field = await page.getByLabel("Falling posters").boundingBox();
  for (const { lane, y, elapsedMs } of taps) {
    await page.clock.setFixedTime(startsAt + elapsedMs);
    await page.mouse.click(
      field.x + ((lane + 0.5) * field.width) / LANE_COUNT,
      field.y + (y * field.height) / FIELD_SIZE.height,
    );
  }
}

async function seedGamePoll(pollId, { context, user }) {
  const [ines, kofi, sam] = await Promise.all([
    createUniqueAccount(context, { displayName: "Ines Duarte", avatarColor: "pink" }),
    createUniqueAccount(context, { displayName: "Kofi Mensah", avatarColor: "green" }),
    createUniqueAccount(context, { displayName: "Sam Lee", avatarColor: "orange" }),
  ]);
  await seedPoll(context, {
    pollId,
    mode: "game",
    host: ines,
    invitees: [user, kofi, sam],
    responses: [
      { user: ines, titleId: "omdb:tt0113277", score: 76 },
      { user: kofi, titleId: "omdb:tt0073195", score: 48 },
      { user, titleId: "omdb:tt0078748" },
    ],
  });
}

export const scenes = {
  "game-round": {
    user: { displayName: "Noor Haddad" },
    path: `/polls/${POLL_ID}`,
    setup: (server) => seedGamePoll(POLL_ID, server),
    async run({ page, capture, press, waitForText }) {
      await waitForText("Play for it");
      await capture("game-pick");
      await press("Change your pick");
      await page.getByRole("searchbox").fill("alien");
      await waitForText("Aliens");
      await capture("game-pick-search");
      await press("Close");
      await press("Play for it");
      await waitForText("Dodge spoilers");
      await capture("game-rules");
      await press("Practice");
      await press("End round");
      await capture("game-practice-result");

      const now = Date.now();
      await page.clock.setFixedTime(now);
      await press("Start my round");
      await waitForText("Get ready");
      await capture("game-countdown");

      const startsAt = now + COUNTDOWN_DURATION_MS;
      const taps = planTaps(POLL_ID, 500).slice(0, 18);
      await playTaps(page, taps, startsAt);
      await page.clock.setFixedTime(startsAt + taps.at(-1).elapsedMs + 100);
      await capture("game-round");

      await page.route("**/api-submitScore", (route) => route.abort(), { times: 1 });
      await page.clock.setFixedTime(startsAt + GAME_DURATION_MS);
      await waitForText("That's a wrap!");
      await capture("game-over");
      await page.clock.setFixedTime(startsAt + GAME_DURATION_MS + OUTRO_DURATION_MS);
      await waitForText("Your score isn't in yet");
      await capture("game-submit-failed");
      await press("Try again");
      await waitForText("Back to the poll");
      await capture("game-result");
      await press("Back to the poll");
      await waitForText("Locked");
      await capture("game-locked");
    },
  },
  "game-refused": {
    user: { displayName: "Noor Haddad" },
    path: `/polls/${LATE_POLL_ID}`,
    setup: (server) => seedGamePoll(LATE_POLL_ID, server),
    async run({ context, capture, press, waitForText }) {
      await press("Play for it");
      await press("Start my round");
      await waitForText("76 to beat");
      await context.firestore.doc(`polls/${LATE_POLL_ID}`).update({ closesAt: Date.now() });
      await press("End round");
      await waitForText("That score couldn't be counted");
      await capture("game-refused");
    },
  },
};
