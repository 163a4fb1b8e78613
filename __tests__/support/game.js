import {
  COUNTDOWN_DURATION_MS,
  GAME_DURATION_MS,
  OUTRO_DURATION_MS,
} from "@backrow/domain/gameSequence";
import { act, fireEvent } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { planTaps } from "../../dev/seed/gameTaps.js";
import { addCleanup } from "./cleanup.js";

/**
 * Starts a round from the rules screen. The round runs on Date.now, which stays under the test's
 * control until `finishRound` or `restoreClock`.
 */
export async function startRound(app, buttonName = "Start my round") {
  const button = await app.findByRole("button", { name: buttonName });
  const now = Date.now();
  const startsAt = now + COUNTDOWN_DURATION_MS;
  const clock = jest.spyOn(Date, "now").mockReturnValue(now);
  const restoreClock = () => clock.mockRestore();
  const setElapsedMs = (elapsedMs) => clock.mockReturnValue(startsAt + elapsedMs);
  addCleanup(restoreClock);
  fireEvent.press(button);
  await app.findByText("Get ready");

  return {
    restoreClock,
    setElapsedMs,
    async scorePoints(pollId, score) {
      for (const { lane, y, elapsedMs } of planTaps(pollId, score)) {
        setElapsedMs(elapsedMs);
        await act(async () =>
          fireGestureHandler(getByGestureTestId(`lane-${lane}`), [{ state: State.BEGAN, y }]),
        );
      }
      await app.findByLabelText(`Score ${score}`);
    },
    async finishRound() {
      setElapsedMs(GAME_DURATION_MS + OUTRO_DURATION_MS);
      await app.findByText("out of 500");
      restoreClock();
    },
  };
}

/** Plays a whole round from Poll Detail, by tapping posters until the score is reached. */
export async function playRound(app, pollId, score) {
  fireEvent.press(await app.findByRole("button", { name: "Play for it" }));
  const round = await startRound(app);
  await round.scorePoints(pollId, score);
  await round.finishRound();
}
