import { createDatabase } from "../../../services/database/createDatabase";
import { createTestUser } from "../../support";
import { renderApp } from "../../support/renderApp";

test("leaves the splash screen when the stored session cannot load", async () => {
  const database = createDatabase(() => Promise.reject(new Error("database or disk is full")));

  const app = await renderApp({ user: await createTestUser(), database });

  expect(await app.findByRole("button", { name: /sign out/i })).toBeOnTheScreen();
});
