import { scrollToText } from "../scrollToText.js";

export const scenes = {
  settings: {
    path: "/settings",
    async run({ page, capture, press, waitForText }) {
      await waitForText("Only you");
      await capture("settings");
      await press("Country");
      await capture("settings-country");
      await press("Close");
      await press("Streaming services");
      await capture("settings-services");
      await press("Close");
      await press("Favorite genres");
      await capture("settings-genres");
      await press("Close");
      await scrollToText(page, "Show on my profile");
      await capture("settings-visibility");
      await scrollToText(page, "Allow Ask AI");
      await capture("settings-privacy");
      await scrollToText(page, "Delete account");
      await capture("settings-account");
      await press("Watched", "switch");
      await capture("settings-make-private");
    },
  },
  "sign-out-unsynced": {
    user: { isPro: true },
    path: "/settings",
    async run({ capture, press, waitForText, setOnline }) {
      await waitForText("Only you");
      await setOnline(false);
      await waitForText("Some settings need a connection");
      await capture("settings-offline");
      await press("Want to Watch", "switch");
      await press("Sign out");
      await waitForText("Sign out anyway");
      await capture("settings-sign-out");
    },
  },
  "delete-account": {
    user: { isPro: true },
    path: "/settings/delete-account",
    async run({ page, capture, press, waitForText, context, user }) {
      const passwordField = page.getByLabel("Confirm with your password");
      await waitForText("Delete my account");
      await capture("deletion");
      await passwordField.fill("not-the-password");
      await press("Delete my account");
      await waitForText("That password isn't right.");
      await capture("deletion-wrong-password");

      const pendingRoutes = [];
      await page.route("**/api-deleteAccountData", async (route) => {
        pendingRoutes.push(route);
        await context.firestore.doc(`users/${user.uid}`).delete();
      });
      await passwordField.fill(user.password);
      await press("Delete my account");
      await waitForText("Deleting your account");
      await capture("deletion-running", { isAnimated: true });
      await pendingRoutes[0].abort();
      await waitForText("Finish deleting");
      await capture("deletion-unfinished");
    },
  },
};
