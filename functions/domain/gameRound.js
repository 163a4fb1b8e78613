import { minBy, partition } from "es-toolkit";
import { POSTER_SIZE, createGameSequence, getPosterCenter } from "./gameSequence.js";

/** The score of a perfect round, for every seed. */
export const MAX_GAME_SCORE = 500;

export const HITS_PER_MULTIPLIER = 5;
export const MAX_MULTIPLIER = 5;
export const GOLDEN_BONUS = 20;
export const SPOILER_PENALTY = 10;

const BASE_POINTS = 2;

/** The largest vertical distance, in field units, between a hit and the poster's centre. */
const HIT_DISTANCE = POSTER_SIZE.height / 2 + 16;

/** `posters` holds those that have been neither tapped nor missed. */
export function createRound(seed) {
  return { posters: createGameSequence(seed), score: 0, combo: 0, maxCombo: 0, hits: [] };
}

/** Returns the multiplier of the next hit after `combo` consecutive hits. */
export function getMultiplier(combo) {
  return Math.min(MAX_MULTIPLIER, 1 + Math.floor(combo / HITS_PER_MULTIPLIER));
}

/** Removes the posters that have left the field. Missing any but a spoiler resets the combo. */
export function applyMisses(round, elapsedMs) {
  const [missedPosters, posters] = partition(
    round.posters,
    (poster) => elapsedMs >= poster.startMs + poster.fallDurationMs,
  );
  if (missedPosters.length === 0) {
    return round;
  }
  const keepsCombo = missedPosters.every((poster) => poster.kind === "spoiler");
  return { ...round, posters, combo: keepsCombo ? round.combo : 0 };
}

function findTappedPoster(posters, { lane, y, elapsedMs }) {
  const getDistance = (poster) => Math.abs(getPosterCenter(poster, elapsedMs) - y);
  const reachablePosters = posters.filter(
    (poster) =>
      poster.lane === lane && poster.startMs < elapsedMs && getDistance(poster) <= HIT_DISTANCE,
  );
  return minBy(reachablePosters, getDistance);
}

function getPoints(kind, combo) {
  if (kind === "spoiler") {
    return -SPOILER_PENALTY;
  }
  return BASE_POINTS * getMultiplier(combo) + (kind === "golden" ? GOLDEN_BONUS : 0);
}

/** Returns the round after tap `{ lane, y, elapsedMs }`. A tap on empty space resets the combo. */
export function applyTap(previousRound, tap) {
  const round = applyMisses(previousRound, tap.elapsedMs);
  const poster = findTappedPoster(round.posters, tap);
  if (!poster) {
    return { ...round, combo: 0 };
  }
  const points = getPoints(poster.kind, round.combo);
  const combo = poster.kind === "spoiler" ? 0 : round.combo + 1;
  return {
    posters: round.posters.filter((other) => other !== poster),
    score: Math.max(0, round.score + points),
    combo,
    maxCombo: Math.max(round.maxCombo, combo),
    hits: [...round.hits, { poster, points, elapsedMs: tap.elapsedMs }],
  };
}

/** Returns the round after a screen reader's activation, which taps the lowest poster that scores. */
export function applyAssistedTap(previousRound, elapsedMs) {
  const round = applyMisses(previousRound, elapsedMs);
  const poster = round.posters.find(
    ({ kind, startMs }) => kind !== "spoiler" && startMs < elapsedMs,
  );
  return poster
    ? applyTap(round, { lane: poster.lane, y: getPosterCenter(poster, elapsedMs), elapsedMs })
    : { ...round, combo: 0 };
}
