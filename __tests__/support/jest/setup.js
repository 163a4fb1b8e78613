import { getCleanupCount, runCleanups } from "../cleanup.js";
import { assertConsoleIsClean, recordConsoleMessage } from "../console.js";

// Assigned before any test module loads, because the functions logger keeps these references.
console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

// nativeEnvironment.js sets nodeGlobals. The Node projects have the real ones already.
Object.assign(globalThis, globalThis.nodeGlobals);

// A busy worker can miss that an emulator closed an idle socket, so none is reused.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (input, options) => {
  const headers = new Headers(options?.headers ?? input.headers);
  headers.set("connection", "close");
  return nodeFetch(input, { ...options, headers });
};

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
