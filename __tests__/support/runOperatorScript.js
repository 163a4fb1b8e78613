import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { PROJECT_ID } from "../../dev/emulators/project";

/** Runs `functions/scripts/NAME.js`. The inherited FIRESTORE_EMULATOR_HOST selects the emulator. */
export function runOperatorScript(name, args) {
  return promisify(execFile)(process.execPath, [`functions/scripts/${name}.js`, ...args], {
    env: { ...process.env, GOOGLE_CLOUD_PROJECT: PROJECT_ID },
  });
}
