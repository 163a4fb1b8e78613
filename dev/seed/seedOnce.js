import { PROJECT_ID } from "../emulators/project.js";
import { runSeedSteps } from "./runSeedSteps.js";

const MARKER_PATH = "dev/seed";

async function clearEmulators() {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  const urls = [
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
  ];
  await Promise.all(urls.map((url) => fetch(url, { method: "DELETE" })));
}

/** Seeds the emulators unless an earlier run finished doing so. An interrupted seed starts over. */
export async function seedOnce(context) {
  const marker = context.firestore.doc(MARKER_PATH);
  if ((await marker.get()).exists) return;

  console.log("Seeding the catalog and the demo users…");
  await clearEmulators();
  await runSeedSteps(context);
  await marker.set({ seededAt: context.getNow() });
}
