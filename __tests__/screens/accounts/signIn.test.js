import { randomUUID } from "node:crypto";
import { fireEvent } from "@testing-library/react-native";
import { createFakeSignInProviders } from "../../../dev/fakes/signInProviders";
import { createTestUser } from "../../support";
import { pressButton } from "../../support/pressButton";
import { renderApp } from "../../support/renderApp";

async function submitCredentials(app, { email, password }, buttonName = "Sign in") {
  await app.findByRole("button", { name: buttonName });
  fireEvent.changeText(app.getByLabelText("Email"), email);
  fireEvent.changeText(app.getByLabelText("Password"), password);
  await pressButton(app, buttonName);
}

async function signUp(app, credentials) {
  await pressButton(app, "Create an account");
  await submitCredentials(app, credentials, "Create account");
}

describe("sign-in", () => {
  test("opens Discover for an onboarded user", async () => {
    const user = await createTestUser();
    const app = await renderApp();

    await submitCredentials(app, user);

    expect(await app.findByRole("tab", { name: "Discover" })).toBeSelected();
  });

  test("opens the link that started the app", async () => {
    const user = await createTestUser();
    const app = await renderApp({ path: "lists" });

    await submitCredentials(app, user);

    expect(await app.findByRole("tab", { name: "Lists" })).toBeSelected();
  });

  test("survives an offline restart", async () => {
    const user = await createTestUser();
    const app = await renderApp();
    await submitCredentials(app, user);
    await app.findByRole("tab", { name: "Discover" });

    await app.setOnline(false);
    await app.restart();

    expect(await app.findByRole("tab", { name: "Discover" })).toBeSelected();
  });

  test("shows an inline error for a wrong password", async () => {
    const { email } = await createTestUser();
    const app = await renderApp();

    await submitCredentials(app, { email, password: "not the password" });

    expect(await app.findByRole("alert")).toHaveTextContent("That email and password don't match.");
  });

  test("shows an inline error for a malformed email", async () => {
    const app = await renderApp();

    await submitCredentials(app, { email: "ada", password: "long enough" });

    expect(await app.findByRole("alert")).toHaveTextContent("Enter a valid email address.");
  });

  test("shows Needs connection offline", async () => {
    const app = await renderApp();

    await app.setOnline(false);

    expect(await app.findByText("Needs connection")).toBeOnTheScreen();
  });
});

describe("sign-up", () => {
  test("leads to onboarding", async () => {
    const app = await renderApp();

    await signUp(app, { email: `${randomUUID()}@example.com`, password: "long enough" });

    expect(await app.findByLabelText("Username")).toBeOnTheScreen();
  });

  test("refuses a short password", async () => {
    const app = await renderApp();

    await signUp(app, { email: "ada@example.com", password: "1234567" });

    expect(await app.findByRole("alert")).toHaveTextContent("Use at least 8 characters.");
  });

  test("refuses an email that has an account", async () => {
    const { email } = await createTestUser();
    const app = await renderApp();

    await signUp(app, { email, password: "long enough" });

    expect(await app.findByRole("alert")).toHaveTextContent(/already has an account/);
  });
});

describe("providers", () => {
  test.each([
    ["Apple", "Alex Rivera"],
    ["Google", "Sam Okafor"],
  ])("%s leads to onboarding with the account's name", async (providerName, expectedName) => {
    const app = await renderApp({
      signInProviders: createFakeSignInProviders({ subject: randomUUID() }),
    });

    await pressButton(app, `Continue with ${providerName}`);

    expect(await app.findByDisplayValue(expectedName)).toBeOnTheScreen();
  });

  test("a refusal shows an inline error", async () => {
    const app = await renderApp({
      signInProviders: createFakeSignInProviders({ errorCode: "provider-refused" }),
    });

    await pressButton(app, "Continue with Google");

    expect(await app.findByRole("alert")).toHaveTextContent(/didn't go through/);
  });
});

describe("password reset", () => {
  async function requestReset(app, email) {
    await pressButton(app, "Forgot password?");
    await app.findByRole("header", { name: "Reset your password" });
    fireEvent.changeText(app.getByLabelText("Email"), email);
    await pressButton(app, "Send reset link");
  }

  test("confirms the request", async () => {
    const { email } = await createTestUser();
    const app = await renderApp();

    await requestReset(app, email);

    expect(await app.findByText("Check your inbox")).toBeOnTheScreen();
  });

  test("gives the same answer for an unknown email", async () => {
    const app = await renderApp();

    await requestReset(app, "unknown@example.com");

    expect(await app.findByText("Check your inbox")).toBeOnTheScreen();
  });
});
