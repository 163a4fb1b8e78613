import path from "node:path";
import { ROOT_DIRECTORY } from "../scripts/directories.js";
import { startPackageScript } from "../scripts/processes.js";
import { CommandError } from "../scripts/runCommand.js";
import { startStaticServer } from "../scripts/staticServers.js";

/** Builds the dev entry for the browser, serves it, and returns its address. */
export async function startPreview() {
  const args = ["export", "--platform", "web", "--no-minify"];
  const { exitCodePromise } = startPackageScript("expo/bin/cli", args, {
    cwd: path.join(ROOT_DIRECTORY, "dev"),
    stdio: ["ignore", "ignore", "inherit"],
  });
  if ((await exitCodePromise) !== 0) {
    throw new CommandError("The browser preview failed to build.");
  }
  // The dev entry derives the emulators' ports from the port that served it.
  const directory = path.join(ROOT_DIRECTORY, "dev/dist");
  return `http://127.0.0.1:${await startStaticServer({ directory, portName: "metro" })}`;
}
