import { noop } from "es-toolkit";
import { applyMutations } from "../../seed/applyMutations.js";
import { scrollToText } from "../scrollToText.js";

const ARRIVAL_ID = "omdb:tt2543164";
const BREAKING_BAD_ID = "tvm:169";
const LONG_TITLE_ID = "omdb:tt999000001";

export const scenes = {
  "title-movie": {
    path: `/title/${ARRIVAL_ID}`,
    async run({ page, capture, press, waitForText }) {
      await waitForText("Your viewings");
      await waitForText("Theo Marsh");
      await capture("title-movie");
      await scrollToText(page, "Where to watch");
      await capture("title-availability");
      await scrollToText(page, "Your viewings");
      await capture("title-viewings");
      await press("Log a viewing");
      await capture("title-log-viewing");
    },
  },
  "title-show": {
    user: {},
    path: `/title/${BREAKING_BAD_ID}`,
    async run({ page, capture, press, waitForText }) {
      await waitForText("Plot");
      await capture("title-show");
      await scrollToText(page, "Cast");
      await capture("title-cast");
      await press("Mark watched");
      await waitForText("Logged for today");
      await capture("title-logged", { isAnimated: true });
    },
  },
  "title-long-text": {
    async setup({ context: { firestore } }) {
      const title = (await firestore.doc(`titles/${ARRIVAL_ID}`).get()).data();
      await firestore.doc(`titles/${LONG_TITLE_ID}`).set({
        ...title,
        id: LONG_TITLE_ID,
        name: "The Remarkably Long and Mostly True Account of the Lighthouse Keeper's Second Winter",
        genres: ["Documentary", "Adventure", "Biography", "History", "Mystery"],
        plot: `${title.plot} `.repeat(8),
        ageRating: "Not Rated",
        posterUrl: null,
      });
    },
    path: `/title/${LONG_TITLE_ID}`,
    async run({ page, capture, waitForText }) {
      await waitForText("Availability unknown");
      await capture("title-long-name");
      await scrollToText(page, "Plot");
      await capture("title-long-plot");
    },
  },
  "title-gone": {
    path: "/title/omdb:tt0",
    async run({ capture, waitForText }) {
      await waitForText("We can't find this title");
      await capture("title-gone");
    },
  },
  "title-unreachable": {
    user: {},
    path: "/profile/diary",
    async run({ page, capture, setOnline, waitForText }) {
      await waitForText("Your diary starts here");
      // Leaves each Firestore request unanswered.
      await page.route(/google\.firestore/, noop);
      await page.goto("/title/omdb:tt0");
      await page.getByRole("button", { name: "Back" }).waitFor();
      await capture("title-loading", { isAnimated: true });
      await setOnline(false);
      await waitForText("Needs connection");
      await capture("title-unreachable");
    },
  },
  "title-offline": {
    user: {},
    setup: ({ context, user }) =>
      applyMutations(context, user.uid, [
        { type: "addWatchEntry", titleId: ARRIVAL_ID, watchedAt: "2026-03-14", isDateExact: true },
      ]),
    path: "/profile/diary",
    async run({ capture, press, setOnline, waitForText }) {
      await waitForText("March 2026");
      await setOnline(false);
      await press("Arrival");
      await waitForText("The plot and cast load");
      await capture("title-offline");
    },
  },
  "review-new": {
    user: {},
    path: `/title/${ARRIVAL_ID}`,
    async run({ page, capture, press, waitForText }) {
      await press("Write review");
      await waitForText("Tap or drag to rate");
      await capture("review-new");
      await page.getByRole("slider").click({ position: { x: 180, y: 24 } });
      await page.getByRole("textbox").fill("Quiet, patient, and then it rearranges everything.");
      await waitForText("3.5 · Great");
      await capture("review-draft");
      await press("Back");
      await waitForText("Discard your changes?");
      await capture("review-discard");
    },
  },
  "review-edit": {
    path: `/title/${ARRIVAL_ID}`,
    async run({ capture, press, waitForText }) {
      await press("Edit review");
      await waitForText("Loved it");
      await capture("review-edit");
      await press("Delete review");
      await capture("review-delete");
    },
  },
};
