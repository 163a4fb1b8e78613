import { range, sortBy } from "es-toolkit";
import { createRandom } from "./random.js";

export const COUNTDOWN_DURATION_MS = 3000;
export const GAME_DURATION_MS = 20_000;

/** The field stays for this long after the round, so that late taps cannot press the next screen. */
export const OUTRO_DURATION_MS = 1000;

export const LANE_COUNT = 4;

/** Sizes are in field units. Every screen shows the same field, scaled uniformly. */
export const FIELD_SIZE = { width: 328, height: 500 };
export const POSTER_SIZE = { width: 64, height: 96 };

export const POSTER_COUNTS = { regular: 45, golden: 5, spoiler: 10 };

/** The round opens with this many regular posters. */
const WARM_UP_COUNT = 4;
const FIRST_FALL_DURATION_MS = 2800;
const LAST_FALL_DURATION_MS = 1400;
const LAST_START_MS = GAME_DURATION_MS - LAST_FALL_DURATION_MS;

/** The interval between posters shrinks from (1 + this) to (1 - this) times its mean. */
const ACCELERATION = 0.4;

function createKinds(getRandom) {
  const kinds = Object.entries(POSTER_COUNTS).flatMap(([kind, count]) => Array(count).fill(kind));
  const entries = kinds.map((kind, index) => ({
    kind,
    sortKey: index < WARM_UP_COUNT ? -1 : getRandom(),
  }));
  return sortBy(entries, ["sortKey"]).map(({ kind }) => kind);
}

/** Returns the falling posters of one round. Equal seed strings give equal sequences. */
export function createGameSequence(seed) {
  const getRandom = createRandom(seed);
  const kinds = createKinds(getRandom);
  const posters = [];
  for (const [index, kind] of kinds.entries()) {
    // Skipping the last two lanes keeps the posters of one lane from overlapping.
    const recentLanes = posters.slice(-2).map((poster) => poster.lane);
    const freeLanes = range(LANE_COUNT).filter((lane) => !recentLanes.includes(lane));
    const progress = index / (kinds.length - 1);
    posters.push({
      index,
      kind,
      lane: freeLanes[Math.floor(getRandom() * freeLanes.length)],
      startMs: Math.round(LAST_START_MS * progress * (1 + ACCELERATION * (1 - progress))),
      fallDurationMs: Math.round(
        FIRST_FALL_DURATION_MS + (LAST_FALL_DURATION_MS - FIRST_FALL_DURATION_MS) * progress,
      ),
    });
  }
  return posters;
}

/** Returns the y of the poster's top edge, from just above the field to just below it. */
export function getPosterTop(poster, elapsedMs) {
  "worklet";
  const progress = Math.min(1, Math.max(0, (elapsedMs - poster.startMs) / poster.fallDurationMs));
  return progress * (FIELD_SIZE.height + POSTER_SIZE.height) - POSTER_SIZE.height;
}

export function getPosterCenter(poster, elapsedMs) {
  return getPosterTop(poster, elapsedMs) + POSTER_SIZE.height / 2;
}
