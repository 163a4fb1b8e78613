import { randomUUID } from "node:crypto";
import { fireEvent } from "@testing-library/react-native";
import { readCachedValue } from "../../../services/cache";
import { createTestUser, readAdminDocument, waitUntil } from "../../support";
import { pressButton } from "../../support/pressButton";
import { renderApp } from "../../support/renderApp";

async function renderOnboarding() {
  const user = await createTestUser({ isOnboarded: false });
  return { user, app: await renderApp({ user }) };
}

async function toggleControl(app, role, name, isExpectedChecked = true) {
  fireEvent.press(await app.findByRole(role, { name }));
  await app.findByRole(role, { name, checked: isExpectedChecked });
}

async function continueToStep(app, stepNumber) {
  await pressButton(app, "Continue");
  await app.findByRole("progressbar", { name: `Step ${stepNumber} of 5` });
}

async function enterIdentity(app, username = randomUUID().slice(0, 8)) {
  fireEvent.changeText(await app.findByLabelText("Display name"), "Ada Lovelace");
  fireEvent.changeText(app.getByLabelText("Username"), username);
  await app.findByDisplayValue(username);
}

async function advanceToGenres(app, username) {
  await enterIdentity(app, username);
  // The emulator hides new documents from a client whose read coincides with their creation.
  await app.findByText("That username is available.");
  await continueToStep(app, 2);
  fireEvent.changeText(app.getByLabelText("Search countries"), "kingdom");
  await toggleControl(app, "radio", "United Kingdom");
  await continueToStep(app, 3);
}

async function advanceToLastStep(app, username) {
  await advanceToGenres(app, username);
  await toggleControl(app, "checkbox", "Horror");
  await continueToStep(app, 4);
  await toggleControl(app, "checkbox", "Netflix");
  await continueToStep(app, 5);
}

async function finishOnboarding(app) {
  await pressButton(app, "Start swiping");
  await app.findByRole("tab", { name: "Discover" });
}

test("stores the answers in the account", async () => {
  const { app, user } = await renderOnboarding();
  await advanceToLastStep(app);

  await finishOnboarding(app);

  expect(await readAdminDocument(`users/${user.uid}`)).toMatchObject({
    country: "GB",
    genres: ["Horror"],
    services: ["netflix"],
  });
});

test("makes Favorites private when the visibility switch is off", async () => {
  const { app, user } = await renderOnboarding();
  await advanceToLastStep(app);

  await toggleControl(app, "switch", "Show Favorites and Watched", false);
  await finishOnboarding(app);

  expect(await readAdminDocument(`lists/${user.uid}_favorites`)).toMatchObject({
    visibility: "private",
  });
});

test("opens Import when its switch is on", async () => {
  const { app } = await renderOnboarding();
  await advanceToLastStep(app);

  await toggleControl(app, "switch", "Import my history first");
  await pressButton(app, "Continue to import");

  expect(await app.findByRole("header", { name: /^Import/ })).toBeOnTheScreen();
});

test("reports a taken username as it is typed", async () => {
  const { username } = await createTestUser();
  const { app } = await renderOnboarding();

  await enterIdentity(app, username.toUpperCase());

  expect(await app.findByRole("alert")).toHaveTextContent(/That username is taken/);
});

test("returns to the first step when the username was taken in the meantime", async () => {
  const username = randomUUID().slice(0, 8);
  const { app } = await renderOnboarding();
  await advanceToLastStep(app, username);
  await createTestUser({ username });

  await pressButton(app, "Start swiping");

  expect(await app.findByRole("progressbar", { name: "Step 1 of 5" })).toBeOnTheScreen();
});

test("refuses a username with a space", async () => {
  const { app } = await renderOnboarding();
  await enterIdentity(app, "ada l");

  await pressButton(app, "Continue");

  expect(await app.findByRole("alert")).toHaveTextContent(/Use 3 to 20 letters/);
});

test("requires at least one genre", async () => {
  const { app } = await renderOnboarding();
  await advanceToGenres(app);

  await pressButton(app, "Continue");

  expect(await app.findByRole("alert")).toHaveTextContent("Pick at least one genre.");
});

test("resumes at the same step after a restart", async () => {
  const { app } = await renderOnboarding();
  await advanceToGenres(app);
  await toggleControl(app, "checkbox", "Horror");

  await app.restart();

  expect(await app.findByRole("checkbox", { name: "Horror" })).toBeChecked();
});

test("keeps an answer when going back", async () => {
  const { app } = await renderOnboarding();
  await advanceToGenres(app);

  await pressButton(app, "Back");

  expect(await app.findByRole("radio", { name: "United Kingdom" })).toBeChecked();
});

test("offers a retry when the draft cannot be read", async () => {
  const { app } = await renderOnboarding();
  const writeDraftText = (text) =>
    app.services.database.write((connection) =>
      connection.runAsync("REPLACE INTO cache (key, value) VALUES ('onboardingDraft', ?)", [text]),
    );
  await app.findByLabelText("Display name");
  await waitUntil(() => readCachedValue(app.services.database, "onboardingDraft"));
  await writeDraftText("not JSON");
  await app.restart();
  await app.findByRole("button", { name: "Try again" });
  await writeDraftText(JSON.stringify({ stepIndex: 1, answers: {} }));

  await pressButton(app, "Try again");

  expect(await app.findByRole("progressbar", { name: "Step 2 of 5" })).toBeOnTheScreen();
});

test("shows no draft to the next account on the phone", async () => {
  const nextUser = await createTestUser({ isOnboarded: false });
  const { app } = await renderOnboarding();
  await enterIdentity(app);

  await pressButton(app, "Sign out");
  fireEvent.changeText(await app.findByLabelText("Email"), nextUser.email);
  fireEvent.changeText(app.getByLabelText("Password"), nextUser.password);
  await pressButton(app, "Sign in");

  expect(await app.findByLabelText("Username")).toHaveDisplayValue("");
});
