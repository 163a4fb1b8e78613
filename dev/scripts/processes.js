import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { ROOT_DIRECTORY } from "./directories.js";
import { addExitHandler } from "./runCommand.js";

const require = createRequire(import.meta.url);

/** Starts a child process that is interrupted when the command exits. */
export function startProcess(command, args, options) {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: "inherit", ...options });
  const exitCodePromise = once(child, "exit").then(([exitCode]) => exitCode ?? 1);
  addExitHandler(() => {
    child.kill("SIGINT");
    return exitCodePromise;
  });
  return { child, exitCodePromise };
}

/** Starts the command-line script of an installed package, such as "jest/bin/jest". */
export function startPackageScript(specifier, args, options) {
  return startProcess(process.execPath, [require.resolve(specifier), ...args], options);
}
