export { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
export {
  adminAuth,
  adminFirestore,
  callHandler,
  createTestContext,
  readAdminCollection,
  readAdminDocument,
} from "./admin.js";
export { addCleanup } from "./cleanup.js";
export { createTestClient } from "./clients.js";
export { allowConsoleMessage } from "./console.js";
export { createTestUser, createTestUsers } from "./users.js";
export { waitUntil } from "./waitUntil.js";
