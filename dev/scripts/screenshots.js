import { mkdir } from "node:fs/promises";
import { startEmulators } from "../emulators/startEmulators.js";
import { createDevContext } from "../functions/createDevContext.js";
import { startScheduler } from "../functions/startScheduler.js";
import { findChromium, launchBrowser } from "../screenshots/browser.js";
import { loadScenes } from "../screenshots/loadScenes.js";
import { parseOptions } from "../screenshots/parseOptions.js";
import { startPreview } from "../screenshots/startPreview.js";
import { runScene } from "../screenshots/runScene.js";
import { runSeedSteps } from "../seed/runSeedSteps.js";
import { addExitHandler, runCommand } from "./runCommand.js";
import { startPosterServer } from "./staticServers.js";

async function startBackend({ hasPosters }) {
  if (hasPosters) {
    await startPosterServer();
  }
  await startEmulators({ isSerial: true });
  const context = createDevContext();
  await runSeedSteps(context);
  addExitHandler(startScheduler(context));
  return context;
}

runCommand(async () => {
  const options = parseOptions(process.argv.slice(2));
  const scenes = await loadScenes(options.names);
  const chromiumPath = findChromium();
  const [context, baseUrl] = await Promise.all([startBackend(options), startPreview()]);
  const browser = await launchBrowser(chromiumPath);
  await mkdir(options.outputDirectory, { recursive: true });

  let failureCount = 0;
  for (const scene of scenes) {
    const errors = await runScene(scene, { browser, baseUrl, context, options });
    console.log(`${errors.length === 0 ? "✓" : "✗"} ${scene.name}`);
    errors.forEach((message) => console.log(message.replace(/^/gm, "    ")));
    if (errors.length > 0) failureCount += 1;
  }
  console.log(`${scenes.length} scenes, ${failureCount} failed. See ${options.outputDirectory}`);
  return failureCount === 0 ? 0 : 1;
});
