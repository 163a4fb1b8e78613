import { runInThisContext } from "node:vm";
import { addCleanup } from "./cleanup.js";

/** Sets the time zone of Date until the test ends. */
export function setDeviceTimeZone(timeZone) {
  // Jest gives each test file a copy of process.env, and only the original controls Date.
  const { env } = runInThisContext("process");
  env.TZ = timeZone;
  addCleanup(() => {
    if (process.env.TZ === undefined) {
      delete env.TZ;
    } else {
      env.TZ = process.env.TZ;
    }
  });
}
