import { createDatabase } from "../../../services/database/createDatabase";
import { createTestUser } from "../../support";
import { pressButton } from "../../support/pressButton";
import { renderApp } from "../../support/renderApp";
import { openSqlConnection } from "../../support/sqlConnection";

test("leaves the splash screen when the stored session cannot load", async () => {
  const database = createDatabase(() => Promise.reject(new Error("database or disk is full")));

  const app = await renderApp({ user: await createTestUser(), database });

  expect(await app.findByRole("button", { name: /sign out/i })).toBeOnTheScreen();
});

test("loads the session on a retry after the database failed to open", async () => {
  const openConnection = jest.fn().mockRejectedValue(new Error("database or disk is full"));
  const database = createDatabase(openConnection);
  const app = await renderApp({ user: await createTestUser(), database });
  await app.findByRole("button", { name: "Try again" });
  openConnection.mockImplementation(openSqlConnection);

  await pressButton(app, "Try again");

  expect(await app.findByRole("tab", { name: "Discover" })).toBeOnTheScreen();
});
