import { noop } from "es-toolkit";
import { scrollToText } from "../scrollToText.js";

const LOADING_PATHS = {
  feed: "/feed",
  thread: "/activity/unknown",
  inbox: "/inbox",
  "find-friends": "/friends",
  "friend-profile": "/users/demo-theo",
  list: "/lists/demo-theo_crime",
  polls: "/polls",
  poll: "/polls/demo-open-vote",
};

function failCallable(page, name) {
  return page.route(`**/api-${name}`, (route) =>
    route.fulfill({ status: 500, json: { error: { status: "INTERNAL" } } }),
  );
}

export const scenes = {
  "loading-states": {
    user: {},
    path: "/profile/diary",
    async run({ page, capture, waitForText }) {
      await waitForText("Your diary starts here");
      // Leaves each Firestore request unanswered.
      await page.route(/google\.firestore/, noop);
      for (const [name, path] of Object.entries(LOADING_PATHS)) {
        await page.goto(path);
        await page
          .getByRole("button", { name: /^(Back|Inbox)$/ })
          .last()
          .waitFor();
        await capture(`${name}-loading`, { isAnimated: true });
      }
    },
  },
  "server-errors": {
    path: "/polls",
    async run({ page, capture, press, waitForText }) {
      for (const name of ["getPollGroup", "getTasteMatch", "getSimilarTitles"]) {
        await failCallable(page, name);
      }
      await press("Same group again");
      await waitForText("Try again");
      await capture("poll-create-error");

      await page.goto("/users/demo-theo");
      await waitForText("Try again");
      await capture("taste-match-error");

      await page.goto("/title/omdb:tt2543164");
      await waitForText("Try again");
      await waitForText("Your viewings");
      await waitForText("Theo Marsh");
      await scrollToText(page, "More like this");
      await capture("title-section-error");
    },
  },
  "list-filter-error": {
    user: { isPro: true },
    path: "/lists/demo-theo_crime",
    async run({ page, capture, press, waitForText }) {
      await failCallable(page, "getStreamableTitleIds");
      await press("On my services", "checkbox");
      await waitForText("Try again");
      await capture("list-filter-error");
    },
  },
};
