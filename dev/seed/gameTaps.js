import { applyTap, createRound } from "@backrow/domain/gameRound";
import { POSTER_SIZE, getPosterTop } from "@backrow/domain/gameSequence";

const REACTION_TIME_MS = 1000;

/** Returns a tap on the centre of poster. */
export function getTap(poster) {
  const elapsedMs = poster.startMs + REACTION_TIME_MS;
  const y = getPosterTop(poster, elapsedMs) + POSTER_SIZE.height / 2;
  return { lane: poster.lane, y, elapsedMs };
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
