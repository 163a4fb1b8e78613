import { applyMutations } from "../../seed/applyMutations.js";
import { scrollToText } from "../scrollToText.js";

function createEmptyScene(name, path, expectedText) {
  return {
    user: {},
    path,
    async run({ capture, waitForText }) {
      await waitForText(expectedText);
      await capture(name);
    },
  };
}

export const scenes = {
  "profile-overview": {
    path: "/profile",
    async run({ page, capture, press, waitForText }) {
      await waitForText("All reviews");
      await waitForText("Full diary");
      await capture("profile");
      await scrollToText(page, "Favorites");
      await capture("profile-favorites");
      await scrollToText(page, "Your taste");
      await capture("profile-end");
      await press("All genres");
      await capture("taste");
      await press("Reset taste");
      await capture("taste-reset");
    },
  },
  "profile-edit": {
    path: "/profile/edit",
    async run({ page, capture, press, setOnline, waitForText }) {
      await waitForText("Display name");
      await capture("profile-edit");
      await setOnline(false);
      await page.getByRole("textbox").fill("");
      await press("Save");
      await capture("profile-edit-invalid-offline");
    },
  },
  diary: {
    path: "/profile/diary",
    async run({ page, capture, waitForText }) {
      await waitForText("Rewatch");
      await capture("diary");
      await page.getByRole("button", { name: "Edit viewing of Knives Out" }).first().click();
      await capture("diary-edit");
    },
  },
  "diary-undated": {
    user: {},
    setup: ({ context, user }) =>
      applyMutations(
        context,
        user.uid,
        ["omdb:tt0120737", "omdb:tt0113277", "tvm:169"].map((titleId, index) => ({
          type: "addWatchEntry",
          titleId,
          watchedAt: "2026-09-30",
          isDateExact: index === 0,
        })),
      ),
    path: "/profile/diary",
    async run({ capture, waitForText }) {
      await waitForText("No date");
      await capture("diary-undated");
    },
  },
  "own-reviews": {
    path: "/profile/reviews",
    async run({ capture, waitForText }) {
      await waitForText("Second time through");
      await capture("own-reviews");
    },
  },
  statistics: {
    path: "/profile/statistics",
    async run({ page, capture, waitForText }) {
      await waitForText("Top genres");
      await waitForText("average");
      await page
        .getByLabel(/\d{4}: [1-9]/)
        .first()
        .waitFor();
      await capture("statistics");
      await scrollToText(page, "Your ratings");
      await capture("statistics-ratings");
    },
  },
  "profile-empty": createEmptyScene("profile-empty", "/profile", "Import your history"),
  "diary-empty": createEmptyScene("diary-empty", "/profile/diary", "Your diary starts here"),
  "own-reviews-empty": createEmptyScene("own-reviews-empty", "/profile/reviews", "No reviews yet"),
  "statistics-empty": createEmptyScene(
    "statistics-empty",
    "/profile/statistics",
    "Nothing to count",
  ),
};
