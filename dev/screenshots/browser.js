import { chromium } from "playwright-core";
import { findExecutable } from "../scripts/prerequisites.js";
import { CommandError, addExitHandler } from "../scripts/runCommand.js";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new CommandError("chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  }
  return executablePath;
}

/** Launches a browser that can reach only the loopback address. */
export async function launchBrowser(executablePath) {
  const browser = await chromium.launch({
    executablePath,
    handleSIGINT: false,
    args: [
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      "--no-proxy-server",
      "--disable-quic",
      "--disable-gpu",
      "--disable-lcd-text",
      "--font-render-hinting=none",
    ],
  });
  addExitHandler(() => browser.close());
  return browser;
}
