import { existsSync } from "node:fs";
import { upperFirst } from "es-toolkit";
import { DEMO_USERS } from "./demoUsers.js";

const STEP_NAMES = ["catalog", "users", "library", "social", "polls", "neighbors"];

/** Runs `seed<Name>(context, { users })` of each steps/<name>.js, in order. */
export async function runSeedSteps(context, stepNames = STEP_NAMES) {
  for (const stepName of stepNames) {
    const stepUrl = new URL(`steps/${stepName}.js`, import.meta.url);
    if (existsSync(stepUrl)) {
      const step = await import(stepUrl);
      await step[`seed${upperFirst(stepName)}`](context, { users: DEMO_USERS });
    }
  }
}
