import { applyTap, createRound } from "@backrow/domain/gameRound";
import { getPosterCenter } from "@backrow/domain/gameSequence";

const REACTION_TIME_MS = 1000;

/** Returns a tap on the centre of poster. */
export function getTap(poster) {
  const elapsedMs = poster.startMs + REACTION_TIME_MS;
  return { lane: poster.lane, y: getPosterCenter(poster, elapsedMs), elapsedMs };
}

/** Returns taps that score targetScore, an even number, on the sequence of seed. */
export function planTaps(seed, targetScore) {
  let round = createRound(seed);
  const taps = [];
  for (const tap of round.posters.map(getTap)) {
    const nextRound = applyTap(round, tap);
    if (round.score < nextRound.score && nextRound.score <= targetScore) {
      round = nextRound;
      taps.push(tap);
    }
  }
  return taps;
}
