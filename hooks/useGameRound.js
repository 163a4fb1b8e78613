import { applyAssistedTap, applyMisses, applyTap, createRound } from "@backrow/domain/gameRound";
import {
  COUNTDOWN_DURATION_MS,
  GAME_DURATION_MS,
  OUTRO_DURATION_MS,
} from "@backrow/domain/gameSequence";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";
import { playHaptic } from "../services/haptics";

const TICK_INTERVAL_MS = 100;
const HIT_HAPTICS = { regular: "impact", golden: "success", spoiler: "error" };

/**
 * Runs the countdown and one round. Every position derives from the wall clock, so neither dropped
 * frames nor sending the app to the background slows the round. elapsedMs is a shared value, and
 * is negative during the countdown.
 */
export function useGameRound({ seed, onScoreChange, onFinish }) {
  const [startsAt] = useState(() => Date.now() + COUNTDOWN_DURATION_MS);
  const [round, setRound] = useState(() => createRound(seed));
  const [elapsedSeconds, setElapsedSeconds] = useState(-COUNTDOWN_DURATION_MS / 1000);
  const elapsedMs = useSharedValue(-COUNTDOWN_DURATION_MS);
  const lastHit = round.hits.at(-1);
  const isOver = elapsedSeconds >= (GAME_DURATION_MS + OUTRO_DURATION_MS) / 1000;

  useFrameCallback(
    useCallback(() => {
      "worklet";
      elapsedMs.set(Date.now() - startsAt);
    }, [elapsedMs, startsAt]),
  );

  useEffect(() => {
    const intervalId = setInterval(() => {
      const tickMs = Date.now() - startsAt;
      setRound((currentRound) => applyMisses(currentRound, tickMs));
      setElapsedSeconds(Math.floor(tickMs / 1000));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [startsAt]);

  const reportHit = useEffectEvent(() => {
    playHaptic(HIT_HAPTICS[lastHit.poster.kind]);
    onScoreChange?.(round.score);
  });
  useEffect(() => {
    if (lastHit) reportHit();
  }, [lastHit]);

  const reportFinish = useEffectEvent(() => onFinish(round));
  useEffect(() => {
    if (isOver) reportFinish();
  }, [isOver]);

  const handleTap = useCallback(
    ({ lane, y, at }) =>
      setRound((currentRound) => applyTap(currentRound, { lane, y, elapsedMs: at - startsAt })),
    [startsAt],
  );

  function handleAssistedTap() {
    const tapMs = Date.now() - startsAt;
    setRound((currentRound) => applyAssistedTap(currentRound, tapMs));
  }

  return { round, elapsedMs, elapsedSeconds, handleTap, handleAssistedTap };
}
