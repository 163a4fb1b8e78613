import { json } from "node:stream/consumers";
import { intersection } from "es-toolkit";
import { startEmulators } from "../emulators/startEmulators.js";
import { startPackageScript } from "./processes.js";
import { CommandError, runCommand } from "./runCommand.js";

const JEST = "jest/bin/jest";
/** Every helper that reaches an emulator imports this module. */
const EMULATOR_CLIENT_PATH = "dev/emulators/project.js";

async function listTestFiles(args) {
  const { child } = startPackageScript(JEST, ["--listTests", "--json", ...args], {
    stdio: ["ignore", "pipe", "ignore"],
  });
  return json(child.stdout).catch(() => {
    throw new CommandError(
      `Jest could not list tests. Run: npx jest --listTests ${args.join(" ")}`,
    );
  });
}

async function checkNeedsEmulators(jestArgs) {
  const [selectedFiles, emulatorFiles] = await Promise.all([
    listTestFiles(jestArgs),
    listTestFiles(["--findRelatedTests", EMULATOR_CLIENT_PATH]),
  ]);
  return intersection(selectedFiles, emulatorFiles).length > 0;
}

runCommand(async () => {
  // Tests assert on the sample catalog and the stand-ins, whatever the shell has configured.
  for (const name of ["CATALOG_DIRECTORY", "OMDB_API_KEY", "LLM_BASE_URL"]) {
    delete process.env[name];
  }
  const jestArgs = process.argv.slice(2);
  if (await checkNeedsEmulators(jestArgs)) {
    await startEmulators({ isSerial: true });
    // Imported late: a run without emulators does not pay for loading the server code.
    const { createDevContext } = await import("../functions/createDevContext.js");
    const { seedCatalog } = await import("../seed/steps/catalog.js");
    await seedCatalog(createDevContext());
  }
  return startPackageScript(JEST, jestArgs).exitCodePromise;
});
