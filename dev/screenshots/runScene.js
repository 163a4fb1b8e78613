import path from "node:path";
import { stripVTControlCharacters } from "node:util";
import { createUniqueAccount } from "../seed/createAccount.js";
import { DEMO_USERS } from "../seed/demoUsers.js";
import { createLocalStorage } from "./createLocalStorage.js";
import { emulateFontScale } from "./emulateFontScale.js";
import { createCapture } from "./variants.js";

const STEP_TIMEOUT_MS = 20_000;
const MAX_ERROR_LINE_COUNT = 8;
// Remote images never load, and offline scenes fail requests on purpose.
const NETWORK_ERROR_PATTERN = /Failed to load resource|Could not reach Cloud Firestore/;

function getSceneUser(context, user = "maya") {
  if (user === null) return null;
  return typeof user === "string" ? DEMO_USERS[user] : createUniqueAccount(context, user);
}

async function openPage(user, { browser, baseUrl, options }) {
  const localStorage = await createLocalStorage(user);
  return browser.newPage({
    baseURL: baseUrl,
    locale: "en-US",
    deviceScaleFactor: options.scale,
    storageState: { cookies: [], origins: [{ origin: baseUrl, localStorage }] },
  });
}

async function runSteps(scene, { page, user, context, options }) {
  const server = { context, user, users: DEMO_USERS };
  const data = await scene.setup?.(server);
  const capture = await createCapture(page, options);
  await emulateFontScale(page, options.fontScale);
  await page.goto((typeof scene.path === "function" ? scene.path(data) : scene.path) ?? "/");
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await scene.run({
    ...server,
    data,
    page,
    capture,
    // The last match is the topmost: sheets and pushed screens follow what they cover.
    press: (name, role = "button") => page.getByRole(role, { name, exact: true }).last().click(),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    setOnline: (isOnline) => page.context().setOffline(!isOnline),
  });
}

/** Runs scene on a new browser profile. Returns the messages of page errors and of a failed step. */
export async function runScene(scene, environment) {
  const { context, options } = environment;
  const user = await getSceneUser(context, scene.user);
  const page = await openPage(user, environment);

  const errors = new Set();
  function addError(text) {
    errors.add(stripVTControlCharacters(text).split("\n", MAX_ERROR_LINE_COUNT).join("\n"));
  }
  page.on("pageerror", (error) => addError(error.stack || error.message));
  page.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_ERROR_PATTERN.test(message.text())) {
      addError(message.text());
    }
  });

  try {
    await runSteps(scene, { page, user, context, options });
  } catch (error) {
    addError(error.stack);
    await page.screenshot({ path: path.join(options.outputDirectory, `${scene.name}.failed.png`) });
  }
  await page.close();
  return [...errors];
}
