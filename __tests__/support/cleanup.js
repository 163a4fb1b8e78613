const cleanups = [];

/** Registers a function that releases a resource when the current test, or else the file, ends. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export function getCleanupCount() {
  return cleanups.length;
}

/** Runs the registered functions in reverse order, leaving the first retainedCount. */
export async function runCleanups(retainedCount = 0) {
  while (cleanups.length > retainedCount) {
    await cleanups.pop()();
  }
}
