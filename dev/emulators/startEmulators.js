import { createWriteStream } from "node:fs";
import { mkdir, rm, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";
import { omit } from "es-toolkit";
import {
  ROOT_DIRECTORY,
  STATE_DIRECTORY,
  createTemporaryDirectory,
} from "../scripts/directories.js";
import { assertExecutableExists, assertPortIsFree } from "../scripts/prerequisites.js";
import { startProcess } from "../scripts/processes.js";
import { CommandError, failCommand } from "../scripts/runCommand.js";
import { createEmulatorConfig } from "./createEmulatorConfig.js";
import { PROJECT_ID, getPorts } from "./project.js";

const READY_PATTERN = /All emulators ready/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
// The CLI prefixes its warnings with "⚠" and the output of functions with ">".
const REPORTED_PATTERN = /^[⚠>]/;
const ROUTINE_PATTERN =
  /"severity":"(DEBUG|INFO)"|Debugger listening|nodejs\.org|SIGINT|Java version|"node" version|Env variable override/;
const JAVA_OPTIONS = "-Xmx2g -XX:+UseParallelGC";

async function assertPrerequisites(ports) {
  assertExecutableExists("java", "Install Java 17 or later for the Firestore emulator.");
  assertExecutableExists("firebase", "Install it with: npm install --global firebase-tools@14");
  for (const [name, port] of Object.entries(omit(ports, ["metro", "posters", "inspector"]))) {
    await assertPortIsFree(name, port);
  }
}

/** The CLI reads ports only from a file, and the rules only from that file's directory. */
async function createProjectDirectory(options) {
  const directory = path.join(STATE_DIRECTORY, `emulators-${options.ports.hub}`);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  const config = createEmulatorConfig({ ...options, directory });
  await writeFile(path.join(directory, "firebase.json"), JSON.stringify(config, null, 2));
  const { rules } = config.firestore;
  await symlink(path.join(ROOT_DIRECTORY, rules), path.join(directory, rules));
  return directory;
}

/** Resolves when the emulators are ready. From then on, prints their warnings and errors. */
function watchOutput({ child, exitCodePromise }, logPath) {
  const log = createWriteStream(logPath);
  const startupLines = [];
  let isReady = false;

  function reportFailure(summary) {
    const details = isReady ? [] : startupLines.slice(-25);
    failCommand(new CommandError([...details, `${summary} See ${logPath}`].join("\n")));
  }

  return new Promise((resolve) => {
    function handleLine(text) {
      const line = stripVTControlCharacters(text);
      log.write(`${line}\n`);
      if (isReady) {
        if (REPORTED_PATTERN.test(line) && !ROUTINE_PATTERN.test(line)) console.error(line);
        return;
      }
      startupLines.push(line);
      if (LOAD_FAILURE_PATTERN.test(line)) {
        reportFailure("The functions failed to load.");
      } else if (READY_PATTERN.test(line)) {
        isReady = true;
        resolve();
      }
    }
    createInterface({ input: child.stdout }).on("line", handleLine);
    createInterface({ input: child.stderr }).on("line", handleLine);
    exitCodePromise.then((exitCode) =>
      reportFailure(`The emulators exited with code ${exitCode}.`),
    );
  });
}

/** Points the Admin SDK of this process and of its children at the emulators. */
export function setEmulatorEnvironment() {
  const ports = getPorts();
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators, and stops them when the command exits.
 *
 * isSerial runs all functions in one process, one call at a time, where the default is a process
 * per function and concurrent call. It opens a Node inspector, so it requires the loopback host.
 * dataDirectory is imported at start and exported at exit.
 */
export async function startEmulators({
  host = "127.0.0.1",
  isSerial = false,
  dataDirectory,
  functionsSource = "dev/functions",
} = {}) {
  if (isSerial && host !== "127.0.0.1") {
    throw new Error(`isSerial requires host 127.0.0.1, received ${host}`);
  }
  const ports = getPorts();
  await assertPrerequisites(ports);
  console.error("Starting the Firebase emulators…");
  const directory = await createProjectDirectory({ host, ports, functionsSource });

  const args = ["emulators:start", "--only", "auth,firestore,functions", "--project", PROJECT_ID];
  const env = {
    JAVA_TOOL_OPTIONS: JAVA_OPTIONS,
    FUNCTIONS_DISCOVERY_TIMEOUT: "120",
    FUNCTIONS_EMULATOR_PARALLEL: "6",
    ...process.env,
    // The CLI keeps one hub locator file per project here, so concurrent runs must not share it.
    TMPDIR: await createTemporaryDirectory(),
  };
  if (isSerial) {
    args.push("--inspect-functions", String(ports.inspector));
    const preloadPath = path.join(import.meta.dirname, "disableKeepAlive.cjs");
    env.NODE_OPTIONS = `${env.NODE_OPTIONS ?? ""} --require ${JSON.stringify(preloadPath)}`;
  }
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    args.push("--import", dataDirectory, "--export-on-exit");
  }

  // detached keeps Ctrl-C from reaching the CLI directly: a second SIGINT would skip its export.
  const options = { cwd: directory, env, detached: true, stdio: ["ignore", "pipe", "pipe"] };
  await watchOutput(startProcess("firebase", args, options), path.join(directory, "output.log"));
  setEmulatorEnvironment();
}
