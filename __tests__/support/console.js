import { format } from "node:util";

const IGNORED_PATTERNS = [
  // react-native-modal imports this deprecated module.
  /InteractionManager has been deprecated/,
  // streamRecovery.js handles this fault of the emulator.
  /Received message larger than max|Using maximum backoff delay/,
];

let allowedPatterns = [];
let unexpectedMessages = [];

/** Lets the current test log warnings or errors that match pattern. They are not printed. */
export function allowConsoleMessage(pattern) {
  allowedPatterns.push(pattern);
}

export function recordConsoleMessage(...args) {
  const message = format(...args);
  if (![...IGNORED_PATTERNS, ...allowedPatterns].some((pattern) => pattern.test(message))) {
    unexpectedMessages.push(message);
  }
}

/** Throws if a message was recorded since the previous call. */
export function assertConsoleIsClean() {
  const messages = [...new Set(unexpectedMessages)];
  allowedPatterns = [];
  unexpectedMessages = [];
  if (messages.length > 0) {
    throw new Error(`Unexpected console.warn or console.error:\n\n${messages.join("\n\n")}`);
  }
}
