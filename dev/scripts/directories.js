import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { addExitHandler } from "./runCommand.js";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** Git-ignored. Holds emulator data, logs and builds. */
export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, ".dev");

/** Returns a new directory that is deleted when the command exits. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(os.tmpdir(), "backrow-"));
  addExitHandler(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
