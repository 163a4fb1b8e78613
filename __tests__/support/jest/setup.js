import { getCleanupCount, runCleanups } from "../cleanup.js";
import { assertConsoleIsClean, recordConsoleMessage } from "../console.js";

// Assigned before any test module loads, because the functions logger keeps these references.
console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

// What a beforeAll hook creates lives until the file ends.
let sharedCleanupCount = 0;

beforeEach(() => {
  sharedCleanupCount = getCleanupCount();
});

afterEach(async () => {
  await runCleanups(sharedCleanupCount);
  assertConsoleIsClean();
});

afterAll(() => runCleanups());
