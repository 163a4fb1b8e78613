import {
  applyAssistedTap,
  applyMisses,
  applyTap,
  createRound,
  getMultiplier,
} from "@backrow/domain/gameRound";
import { GAME_DURATION_MS, createGameSequence } from "@backrow/domain/gameSequence";
import * as fc from "fast-check";
import { getTap } from "../../../dev/seed/gameTaps.js";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function createRoundWithPoster(kind, overrides) {
  const poster = { index: 0, kind, lane: 1, startMs: 1000, fallDurationMs: 2000 };
  return { poster, round: { ...createRound("seed"), posters: [poster], ...overrides } };
}

describe("createGameSequence", () => {
  test("returns the same sequence for the same seed", () => {
    expect(createGameSequence("poll-1")).toEqual(createGameSequence("poll-1"));
  });

  test("returns a different sequence for another seed", () => {
    expect(createGameSequence("poll-1")).not.toEqual(createGameSequence("poll-2"));
  });

  test("ends the last fall at 20 seconds", () => {
    const endTimes = createGameSequence("seed").map(
      (poster) => poster.startMs + poster.fallDurationMs,
    );

    expect(Math.max(...endTimes)).toBe(GAME_DURATION_MS);
  });

  test("more than doubles the pace from start to end", () => {
    const startTimes = createGameSequence("seed").map((poster) => poster.startMs);

    expect(startTimes.at(-1) - startTimes.at(-2)).toBeLessThan((startTimes[1] - startTimes[0]) / 2);
  });
});

describe("applyTap", () => {
  test("scores exactly 500 for perfect play on any seed", () => {
    const property = fc.property(fc.string(), (seed) => {
      const round = createRound(seed);
      const taps = round.posters.filter(({ kind }) => kind !== "spoiler").map(getTap);

      expect(taps.reduce(applyTap, round).score).toBe(500);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ["regular", 52],
    ["golden", 72],
    ["spoiler", 40],
  ])("changes a score of 50 with a %s poster to %i", (kind, expectedScore) => {
    const { round, poster } = createRoundWithPoster(kind, { score: 50 });

    expect(applyTap(round, getTap(poster)).score).toBe(expectedScore);
  });

  test("never takes the score below 0", () => {
    const { round, poster } = createRoundWithPoster("spoiler", { score: 4 });

    expect(applyTap(round, getTap(poster)).score).toBe(0);
  });

  test("scores a poster only once", () => {
    const { round, poster } = createRoundWithPoster("regular");

    expect([getTap(poster), getTap(poster)].reduce(applyTap, round).score).toBe(2);
  });

  test("resets the combo on a spoiler", () => {
    const { round, poster } = createRoundWithPoster("spoiler", { combo: 7 });

    expect(applyTap(round, getTap(poster)).combo).toBe(0);
  });

  test.each([
    ["in another lane", { lane: 2 }],
    ["far below the poster", { y: 480 }],
    ["before the poster appears", { y: 0, elapsedMs: 999 }],
  ])("resets the combo on a tap %s", (_description, overrides) => {
    const { round, poster } = createRoundWithPoster("regular", { combo: 7 });

    expect(applyTap(round, { ...getTap(poster), ...overrides })).toMatchObject({
      score: 0,
      combo: 0,
    });
  });
});

describe("applyAssistedTap", () => {
  test("catches a falling poster", () => {
    const { round } = createRoundWithPoster("regular");

    expect(applyAssistedTap(round, 1500).score).toBe(2);
  });

  test("never hits a spoiler", () => {
    const { round } = createRoundWithPoster("spoiler", { score: 50 });

    expect(applyAssistedTap(round, 1500).score).toBe(50);
  });

  test("resets the combo when nothing is falling", () => {
    const { round } = createRoundWithPoster("regular", { combo: 7 });

    expect(applyAssistedTap(round, 500).combo).toBe(0);
  });
});

describe("applyMisses", () => {
  test("resets the combo when a poster leaves the field", () => {
    const { round } = createRoundWithPoster("regular", { combo: 7 });

    expect(applyMisses(round, 3000).combo).toBe(0);
  });

  test("keeps the combo when a spoiler leaves the field", () => {
    const { round } = createRoundWithPoster("spoiler", { combo: 7 });

    expect(applyMisses(round, 3000).combo).toBe(7);
  });
});

test.each([
  [4, 1],
  [5, 2],
  [20, 5],
  [49, 5],
])("getMultiplier(%i) is %i", (combo, expectedMultiplier) => {
  expect(getMultiplier(combo)).toBe(expectedMultiplier);
});
