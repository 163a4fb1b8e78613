import { readFile, readdir } from "node:fs/promises";
import path from "node:path";
import { ROOT_DIRECTORY, STATE_DIRECTORY } from "./directories.js";
import { startPackageScript } from "./processes.js";
import { CommandError, runCommand } from "./runCommand.js";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(STATE_DIRECTORY, "bundles");
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev\/|__tests__\/|benchmarks\/|functions\/(?!domain\/))/;

async function exportBundles() {
  const args = ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  args.push(...PLATFORMS.flatMap((platform) => ["--platform", platform]));
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === "linux" && process.arch === "arm64") {
    args.push("--no-bytecode");
  }
  const exitCode = await startPackageScript("expo/bin/cli", args).exitCodePromise;
  if (exitCode !== 0) {
    throw new CommandError(`expo export exited with code ${exitCode}.`);
  }
}

async function readBundleSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith(".map"));
  const sourceMaps = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(directory, fileName), "utf8")),
  );
  return sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

async function assertOnlyProductionSources(platform) {
  const sources = await readBundleSources(platform);
  // Guards against a change in the path format, which would let every source pass.
  if (!sources.includes("/App.js")) {
    throw new CommandError(`The ${platform} source map does not list /App.js.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new CommandError(`The ${platform} bundle contains ${forbiddenSources.join(", ")}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, the tests or the server.`);
}

runCommand(async () => {
  // The bundles never run, so the example values satisfy app.config.js.
  process.loadEnvFile(path.join(ROOT_DIRECTORY, ".env.example"));
  await exportBundles();
  await Promise.all(PLATFORMS.map(assertOnlyProductionSources));
});
