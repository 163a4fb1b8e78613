import { fireEvent } from "@testing-library/react-native";
import { createTestUser, readAdminCollection, readAdminDocument } from "../../support";
import { grantAiConsent, readAiRequestCount } from "../../support/ai";
import { findDetailButtons, submitPrompt } from "../../support/aiScreens";
import { renderApp } from "../../support/renderApp";

test("acceptance 4: a mood returns 1 to 3 catalog titles with reasons and spends one request", async () => {
  const user = await createTestUser();
  const app = await renderApp({ user, path: "ask" });
  await app.findByText("5 of 5 left today");

  await submitPrompt(app, "cozy rainy Sunday");
  fireEvent.press(await app.findByRole("button", { name: "Agree and ask" }));

  expect([1, 2, 3]).toContain((await findDetailButtons(app)).length);
  const [{ picks }] = await readAdminCollection("aiRequests", { userId: user.uid });
  for (const { title, reason } of picks) {
    const { name } = await readAdminDocument(`titles/${title.id}`);
    expect(app.getByRole("header", { name })).toBeOnTheScreen();
    expect(app.getAllByText(reason)).not.toHaveLength(0);
  }
  expect(await app.findByText("4 of 5 left today")).toBeOnTheScreen();
});

test("acceptance 5: offline, asking shows Needs connection and leaves the quota unchanged", async () => {
  const user = await grantAiConsent(await createTestUser());
  const app = await renderApp({ user, path: "ask" });
  await app.findByText("5 of 5 left today");
  await app.setOnline(false);

  await submitPrompt(app, "cozy rainy Sunday");

  expect(await app.findByText("Needs connection")).toBeOnTheScreen();
  expect(app.getByText("5 of 5 left today")).toBeOnTheScreen();
  expect(await readAiRequestCount(user)).toBe(0);
});
