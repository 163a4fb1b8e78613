import { DEMO_USERS } from "./demoUsers.js";
import { seedCatalog } from "./steps/catalog.js";
import { seedLibrary } from "./steps/library.js";
import { seedNeighbors } from "./steps/neighbors.js";
import { seedPolls } from "./steps/polls.js";
import { seedSocial } from "./steps/social.js";
import { seedUsers } from "./steps/users.js";

const SEED_STEPS = [seedCatalog, seedUsers, seedLibrary, seedSocial, seedPolls, seedNeighbors];

export async function runSeedSteps(context) {
  for (const runStep of SEED_STEPS) {
    await runStep(context, { users: DEMO_USERS });
  }
}
