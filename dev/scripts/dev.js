import { utimesSync, watch } from "node:fs";
import os from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import qrcode from "qrcode-terminal";
import { getPorts } from "../emulators/project.js";
import { startEmulators } from "../emulators/startEmulators.js";
import { createDevContext } from "../functions/createDevContext.js";
import { startScheduler } from "../functions/startScheduler.js";
import { DEMO_PASSWORD, DEMO_USERS } from "../seed/demoUsers.js";
import { seedOnce } from "../seed/seedOnce.js";
import { ROOT_DIRECTORY, STATE_DIRECTORY } from "./directories.js";
import { assertPortIsFree } from "./prerequisites.js";
import { startPackageScript } from "./processes.js";
import { addExitHandler, runCommand } from "./runCommand.js";
import { startPosterServer } from "./staticServers.js";

const ALL_INTERFACES = "0.0.0.0";
const METRO_READY_PATTERN = /Waiting on/;
// Offline, Expo prints this for every manifest, although the dev configuration names no asset.
const ROUTINE_WARNING_PATTERN = /Unable to resolve manifest assets/;

/** Returns the address at which a phone on the same network reaches this computer. */
function getPublicHost() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? "127.0.0.1";
}

/** Each catalog has its own data, because lists and polls refer to its titles. */
function getDataDirectory() {
  const catalogName = path.basename(process.env.CATALOG_DIRECTORY || "sample");
  return path.join(STATE_DIRECTORY, "data", catalogName);
}

/** The emulator watches only dev/functions, so a change under functions/ touches the entry point. */
function watchServerCode() {
  const entryPath = path.join(ROOT_DIRECTORY, "dev/functions/index.js");
  watch(path.join(ROOT_DIRECTORY, "functions"), { recursive: true }, () =>
    utimesSync(entryPath, new Date(), new Date()),
  );
}

function printInstructions(publicHost, port) {
  const phoneUrl = `exp://${publicHost}:${port}`;
  qrcode.generate(phoneUrl, { small: true });
  console.log(`Phone:    scan the code to open ${phoneUrl} in Expo Go`);
  console.log(`Browser:  http://localhost:${port}`);
  console.log(`\nDemo logins, all with the password ${DEMO_PASSWORD}:`);
  for (const { email, isPro } of Object.values(DEMO_USERS)) {
    console.log(`  ${email}${isPro ? " (Pro)" : ""}`);
  }
  console.log("\nCtrl-C stops everything and keeps the data. Delete .dev/data to start over.\n");
}

function runMetro(publicHost, port) {
  const args = ["start", "dev", "--port", String(port), ...process.argv.slice(2)];
  const { child, exitCodePromise } = startPackageScript("expo/bin/cli", args, {
    env: { ...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost },
    stdio: ["ignore", "pipe", "pipe"],
  });
  createInterface({ input: child.stdout }).on("line", (line) => {
    if (METRO_READY_PATTERN.test(line)) {
      printInstructions(publicHost, port);
    } else {
      console.log(line);
    }
  });
  createInterface({ input: child.stderr }).on("line", (line) => {
    if (!ROUTINE_WARNING_PATTERN.test(line)) console.error(line);
  });
  return exitCodePromise;
}

runCommand(async () => {
  const publicHost = getPublicHost();
  const port = getPorts().metro;
  await assertPortIsFree("metro", port);
  await startPosterServer({ host: ALL_INTERFACES, publicHost });
  await startEmulators({ host: ALL_INTERFACES, dataDirectory: getDataDirectory() });
  addExitHandler(() => console.log("\nSaving the data and stopping the emulators…"));

  const context = createDevContext();
  await seedOnce(context);
  addExitHandler(startScheduler(context));
  watchServerCode();
  return runMetro(publicHost, port);
});
