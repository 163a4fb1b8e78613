import path from "node:path";

/** A failure that the developer can fix. It prints as its message, without a stack trace. */
export class CommandError extends Error {}

// Without these, the Google libraries, the Firebase CLI and Expo contact outside hosts.
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  GCE_METADATA_HOST: "127.0.0.1:9",
  NO_UPDATE_NOTIFIER: "1",
  // The origin of the CLI's message of the day.
  FIREBASE_REALTIME_URL: "http://localhost:9",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};
const INTERRUPTED_EXIT_CODE = 130;

const exitHandlers = [];
let isExiting = false;

/** Registers a handler that runs before the command exits. Handlers run in reverse order. */
export function addExitHandler(handler) {
  exitHandlers.push(handler);
}

async function exitCommand(exitCode) {
  if (isExiting) return;
  isExiting = true;
  while (exitHandlers.length > 0) {
    try {
      await exitHandlers.pop()();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

export function failCommand(error) {
  // Stopping a child process rejects whatever waited on it, which is not a failure to report.
  if (isExiting) return;
  console.error(error instanceof CommandError ? error.message : error);
  exitCommand(1);
}

/** Runs main, which may return an exit code. Exit handlers also run after a failure or a signal. */
export function runCommand(main) {
  Object.assign(process.env, { ...OFFLINE_ENVIRONMENT, ...process.env });
  if (process.env.CATALOG_DIRECTORY) {
    // The functions run in another working directory.
    process.env.CATALOG_DIRECTORY = path.resolve(process.env.CATALOG_DIRECTORY);
  }
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => exitCommand(INTERRUPTED_EXIT_CODE));
  }
  process.on("uncaughtException", failCommand);
  main().then((exitCode = 0) => exitCommand(exitCode), failCommand);
}
