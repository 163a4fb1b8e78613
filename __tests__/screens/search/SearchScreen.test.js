import { getListId } from "@backrow/domain/paths";
import { fireEvent, waitFor } from "@testing-library/react-native";
import { readSavedSuggestions } from "../../../services/library/titleSearch";
import { createTestUser, waitUntil } from "../../support";
import { ALIEN_ID, applyMutations } from "../../support/library";
import { renderApp } from "../../support/renderApp";

/** Opens Search for a user whose Want to Watch holds Alien. */
async function openSearch() {
  const user = await createTestUser();
  const listId = getListId(user.uid, "want");
  await applyMutations(user, [{ type: "addListItem", listId, titleId: ALIEN_ID, position: 0 }]);
  const app = await renderApp({ user, path: "search" });
  await app.findByRole("header", { name: "Popular movies" });
  await waitUntil(
    async () => (await readSavedSuggestions(app.services.database, user.uid)).length > 0,
  );
  return app;
}

function typeQuery(app, query) {
  fireEvent.changeText(app.getByRole("searchbox", { name: "Search movies and shows" }), query);
}

function getProviderQueries(app) {
  return app.calls.filter(({ input }) => input?.includeProviders).map(({ input }) => input.query);
}

test("suggests the user's saved titles before typing", async () => {
  const app = await openSearch();

  await app.restart({ path: "search" });

  expect(await app.findByRole("button", { name: "Alien" })).toBeOnTheScreen();
});

test("finds a title from a misspelled name", async () => {
  const app = await openSearch();

  typeQuery(app, "spirted away");

  expect(await app.findByRole("button", { name: "Spirited Away" })).toBeOnTheScreen();
});

test("marks a result that the user has saved", async () => {
  const app = await openSearch();

  typeQuery(app, "alien");

  expect(await app.findByText("Saved")).toBeOnTheScreen();
});

test("narrows the results to shows", async () => {
  const app = await openSearch();
  typeQuery(app, "fargo");

  fireEvent.press(await app.findByRole("radio", { name: "Shows" }));

  await waitFor(() => expect(app.getByRole("button", { name: "Fargo" })).toHaveTextContent(/Show/));
});

test("asks the providers before it reports no matches", async () => {
  const app = await openSearch();

  typeQuery(app, "qqqzzz");

  await app.findByRole("header", { name: "No matches" });
  expect(getProviderQueries(app)).toEqual(["qqqzzz"]);
});

test("asks the providers on request when the catalog has a match", async () => {
  const app = await openSearch();
  typeQuery(app, "jaws");

  fireEvent.press(await app.findByRole("button", { name: "Not here? Search further" }));

  await app.findByText("That's everything we could find.");
  expect(getProviderQueries(app)).toEqual(["jaws"]);
});

test("does not report no matches when the provider search fails", async () => {
  const app = await openSearch();
  app.setFaults("searchTitles", ["none", "serverError"]);

  typeQuery(app, "qqqzzz");

  expect(await app.findByRole("header", { name: "Nothing found yet" })).toBeOnTheScreen();
});

test("recovers from a failed search on retry", async () => {
  const app = await openSearch();
  app.setFaults("searchTitles", ["serverError"]);
  typeQuery(app, "jaws");

  fireEvent.press(await app.findByRole("button", { name: "Try again" }));

  expect(await app.findByRole("button", { name: "Jaws" })).toBeOnTheScreen();
});

test("searches only the user's library when offline", async () => {
  const app = await openSearch();
  await app.setOnline(false);

  typeQuery(app, "ALIE");

  await app.findByText("Saved");
  expect(app.getAllByRole("button", { name: /^Alien/ })).toHaveLength(1);
});
