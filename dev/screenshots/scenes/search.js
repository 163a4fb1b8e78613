import { getListId } from "@backrow/domain/paths";

const SEARCH_URL_PATTERN = "**/api-searchTitles";

function typeQuery(page, query) {
  return page.getByRole("searchbox").last().fill(query);
}

export const scenes = {
  "search-results": {
    path: "/search",
    async run({ page, capture, waitForText, setOnline }) {
      await waitForText("Popular movies");
      await capture("search-start");

      await typeQuery(page, "the");
      await page.getByRole("radio", { name: "Shows" }).waitFor();
      await capture("search-results");

      await typeQuery(page, "lord of the rings");
      await waitForText("The Lord of the Rings: The Two Towers");
      await waitForText("Not here? Search further");
      await capture("search-long-names");

      await typeQuery(page, "qqqzzz");
      await waitForText("No matches");
      await capture("search-empty");

      await setOnline(false);
      await waitForText("Not in your library");
      await capture("search-offline-empty");

      await typeQuery(page, "in");
      await page.getByText("Not in your library").waitFor({ state: "hidden" });
      await capture("search-offline");
    },
  },
  "search-failure": {
    path: "/search",
    async run({ page, capture, waitForText }) {
      await waitForText("Popular movies");
      const heldRoute = new Promise((resolve) => page.route(SEARCH_URL_PATTERN, resolve));
      await typeQuery(page, "qqqzzz");
      const route = await heldRoute;
      await capture("search-loading", { isAnimated: true });

      await route.fulfill({ status: 500, json: { error: { status: "INTERNAL" } } });
      await waitForText("Try again");
      await capture("search-error");
    },
  },
  "search-picker": {
    user: {},
    setup: ({ user }) => ({ listId: getListId(user.uid, "want") }),
    path: ({ listId }) => `/lists/${listId}`,
    async run({ page, capture, press, waitForText }) {
      await press("Add titles");
      await press("Inception");
      await capture("search-picker");

      await typeQuery(page, "alien");
      await press("Aliens");
      await waitForText("Saved");
      await capture("search-picker-results");

      await press("Clear search");
      await waitForText("Recent");
      await capture("search-recent");
    },
  },
};
