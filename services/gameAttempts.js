import { readCachedValue, writeCachedValue } from "./cache";
import { callFunction } from "./callFunction";

/** Returns the score of the round that this device started in the poll, or undefined. */
export function readSavedScore(database, pollId) {
  return readCachedValue(database, `gameScore:${pollId}`);
}

export function writeSavedScore(database, pollId, score) {
  return writeCachedValue(database, `gameScore:${pollId}`, score);
}

/**
 * Spends the user's one attempt. Its id is stored only until the server confirms it, so a lost
 * response can be retried and a round that has begun cannot.
 */
export async function startAttempt({ firebase, database, createId }, pollId) {
  const cacheKey = `gameAttemptId:${pollId}`;
  const attemptId = (await readCachedValue(database, cacheKey)) ?? createId();
  await writeCachedValue(database, cacheKey, attemptId);
  await callFunction(firebase, "startGame", { pollId, attemptId });
  await writeSavedScore(database, pollId, 0);
  await writeCachedValue(database, cacheKey, null);
}
