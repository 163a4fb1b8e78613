import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** Git-ignored. Holds emulator data, logs and builds. */
export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, ".dev");
