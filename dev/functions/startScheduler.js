import { setTimeout as delay } from "node:timers/promises";
import { createFunctions } from "../../functions/createFunctions.js";

const MINUTELY_PATTERN = /^every \d+ min|^\*/;
const MINUTELY_INTERVAL_MS = 3_000;
const DEFAULT_INTERVAL_MS = 600_000;

/**
 * Runs every onSchedule function on a timer, because the emulator never fires them. Returns a
 * function that stops the timers.
 */
export function startScheduler(context) {
  let isStopped = false;

  async function runRepeatedly(jobName, scheduledFunction, intervalMs) {
    await delay(intervalMs);
    while (!isStopped) {
      try {
        await scheduledFunction.run({ jobName, scheduleTime: new Date().toISOString() });
      } catch (error) {
        console.error(`Scheduled function ${jobName} failed:`, error);
      }
      await delay(intervalMs);
    }
  }

  for (const [name, cloudFunction] of Object.entries(createFunctions(context))) {
    const schedule = cloudFunction.__endpoint.scheduleTrigger?.schedule;
    if (schedule) {
      const isMinutely = MINUTELY_PATTERN.test(schedule);
      runRepeatedly(name, cloudFunction, isMinutely ? MINUTELY_INTERVAL_MS : DEFAULT_INTERVAL_MS);
    }
  }

  return () => {
    isStopped = true;
  };
}
