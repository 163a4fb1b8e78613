import { noop } from "es-toolkit";

function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}

export const scenes = {
  "sign-in": {
    user: null,
    async run({ page, users, capture, press, waitForText, setOnline }) {
      await waitForText("Welcome back");
      await capture("sign-in");
      await fillField(page, "Email", users.maya.email);
      await fillField(page, "Password", "not the password");
      await press("Sign in");
      await waitForText("don't match");
      await capture("sign-in-refused");
      await setOnline(false);
      await waitForText("Needs connection");
      await capture("sign-in-offline");
    },
  },
  "account-loading": {
    user: null,
    async run({ page, users, capture, press, waitForText, setOnline }) {
      // Leaves each Firestore request unanswered.
      await page.route(/google\.firestore/, noop);
      await fillField(page, "Email", users.maya.email);
      await fillField(page, "Password", users.maya.password);
      await press("Sign in");
      await waitForText("Sign out");
      await capture("account-loading", { isAnimated: true });
      await setOnline(false);
      await waitForText("Try again");
      await capture("account-offline");
    },
  },
  "sign-up": {
    user: null,
    async run({ capture, press, waitForText }) {
      await press("Create an account");
      await press("Create account");
      await waitForText("Enter a valid email");
      await capture("sign-up-invalid");
    },
  },
  "password-reset": {
    user: null,
    async run({ page, users, capture, press, waitForText }) {
      await press("Forgot password?");
      await fillField(page, "Email", users.maya.email);
      await press("Send reset link");
      await waitForText("Check your inbox");
      await capture("password-reset");
    },
  },
  onboarding: {
    user: { isOnboarded: false },
    async run({ page, capture, press, waitForText }) {
      await fillField(page, "Display name", "Noor Haddad");
      await fillField(page, "Username", "maya");
      await waitForText("That username is taken");
      await capture("onboarding-username-taken");
      await fillField(page, "Username", "noor");
      await press("Pink", "radio");
      await waitForText("That username is available");
      await capture("onboarding-identity");
      await press("Delete this account");
      await capture("onboarding-deletion");
      await press("Keep setting up");
      await press("Continue");
      await capture("onboarding-country");
      await press("Continue");
      for (const genre of ["Adventure", "Animation", "Crime"]) {
        await press(genre, "checkbox");
      }
      await capture("onboarding-genres");
      await press("Continue");
      for (const service of ["Netflix", "HBO Max", "Hulu"]) {
        await press(service, "checkbox");
      }
      await capture("onboarding-services");
      await press("Continue");
      await capture("onboarding-finish");
    },
  },
};
