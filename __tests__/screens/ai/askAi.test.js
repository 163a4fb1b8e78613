import { GENRES } from "@backrow/domain/genres";
import { fireEvent, waitFor } from "@testing-library/react-native";
import { setUsedCount } from "../../../dev/seed/setUsedCount";
import { createTestContext, createTestUser, readAdminDocument, waitUntil } from "../../support";
import { grantAiConsent, readAiRequestCount, sendPrompt } from "../../support/ai";
import { findDetailButtons, submitPrompt } from "../../support/aiScreens";
import { ALIEN_ID } from "../../support/library";
import { renderApp } from "../../support/renderApp";

async function createConsentingUser(overrides) {
  return grantAiConsent(await createTestUser(overrides));
}

function getAiCalls(app) {
  return app.calls.filter(({ name }) => name === "askAi");
}

async function openPastRequest(user) {
  await sendPrompt(user, { prompt: "terror in space" });
  const app = await renderApp({ user, path: "ask" });
  fireEvent.press(await app.findByRole("button", { name: "terror in space" }));
  return app;
}

test("a mood chip fills the prompt", async () => {
  const app = await renderApp({ user: await createTestUser(), path: "ask" });

  fireEvent.press(await app.findByRole("button", { name: "Scary" }));

  expect(await app.findByDisplayValue(/creepy/)).toBeOnTheScreen();
});

test("a prompt of two characters shows an error beside the field", async () => {
  const app = await renderApp({ user: await createConsentingUser(), path: "ask" });

  await submitPrompt(app, " ok ");

  expect(await app.findByText(/at least 3 characters/)).toBeOnTheScreen();
});

test("declining consent sends nothing", async () => {
  const app = await renderApp({ user: await createTestUser(), path: "ask" });
  await submitPrompt(app, "a heist");

  fireEvent.press(await app.findByRole("button", { name: "Not now" }));

  await waitFor(() => expect(app.queryByText("Before you ask")).not.toBeOnTheScreen());
  expect(getAiCalls(app)).toEqual([]);
});

test("a double tap sends one request", async () => {
  const app = await renderApp({ user: await createConsentingUser(), path: "ask" });
  fireEvent.changeText(await app.findByLabelText("Describe your mood"), "a heist");
  const submitButton = app.getByRole("button", { name: "Find my picks" });

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);

  await findDetailButtons(app);
  expect(getAiCalls(app)).toHaveLength(1);
});

test("a retry after a lost response is charged once", async () => {
  const user = await createConsentingUser();
  const app = await renderApp({ user, path: "ask" });
  app.setFaults("askAi", ["dropResponse"]);
  await submitPrompt(app, "a heist");

  fireEvent.press(await app.findByRole("button", { name: "Try again" }));

  await findDetailButtons(app);
  expect(await readAiRequestCount(user)).toBe(1);
});

test("after no match, rewording returns to the prompt as typed", async () => {
  const prompt = GENRES.map((genre) => `no ${genre}`).join(" ");
  const app = await renderApp({ user: await createConsentingUser(), path: "ask" });
  await submitPrompt(app, prompt);
  await app.findByText("No match, try rewording");

  fireEvent.press(app.getByRole("button", { name: "Reword it" }));

  expect(await app.findByDisplayValue(prompt)).toBeOnTheScreen();
});

test("a recent request opens without a new request", async () => {
  const app = await openPastRequest(await createConsentingUser());

  await app.findByText("Alien fits the mood.");

  expect(getAiCalls(app)).toEqual([]);
});

test("a pick can be added to a list", async () => {
  const user = await createConsentingUser();
  const app = await openPastRequest(user);

  fireEvent.press(await app.findByRole("button", { name: "Add to list: Alien" }));
  fireEvent.press(await app.findByRole("checkbox", { name: "Want to Watch" }));

  await waitUntil(() => readAdminDocument(`lists/${user.uid}_want/items/${ALIEN_ID}`));
});

test("at the free limit, the upgrade prompt leads to the paywall", async () => {
  const user = await createConsentingUser();
  await setUsedCount(createTestContext(), user, "aiRequests", 5);
  const app = await renderApp({ user, path: "ask" });
  await app.findByRole("header", { name: "You've used today's 5 AI requests" });

  fireEvent.press(app.getByRole("button", { name: "Upgrade to Pro" }));

  expect(await app.findByRole("header", { name: "Backrow Pro" })).toBeOnTheScreen();
});

test("at the Pro limit, no upgrade is offered", async () => {
  const user = await createConsentingUser({ isPro: true });
  await setUsedCount(createTestContext(), user, "aiRequests", 50);
  const app = await renderApp({ user, path: "ask" });

  await app.findByRole("header", { name: "You've used today's 50 AI requests" });

  expect(app.queryByRole("button", { name: "Upgrade to Pro" })).not.toBeOnTheScreen();
});
