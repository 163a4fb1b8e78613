import { format } from "node:util";

// react-native-modal imports this deprecated module.
const IGNORED_PATTERN = /InteractionManager has been deprecated/;

let allowedPatterns = [];
let unexpectedMessages = [];

/** Lets the current test log warnings or errors that match pattern. They are not printed. */
export function allowConsoleMessage(pattern) {
  allowedPatterns.push(pattern);
}

export function recordConsoleMessage(...args) {
  const message = format(...args);
  if (![IGNORED_PATTERN, ...allowedPatterns].some((pattern) => pattern.test(message))) {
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
