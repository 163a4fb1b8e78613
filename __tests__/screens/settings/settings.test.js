import { fireEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createTestUser, readAdminDocument } from "../../support";
import { renderApp } from "../../support/renderApp";

let user;
let app;

beforeEach(async () => {
  user = await createTestUser({ genres: ["Drama"], services: ["netflix"] });
  app = await renderApp({ user, path: "settings" });
  await app.findByRole("switch", { name: "Watched" });
});

async function pressControl(role, name) {
  fireEvent.press(await app.findByRole(role, { name }));
}

function expectDocument(path, fields) {
  return waitFor(async () => expect(await readAdminDocument(path)).toMatchObject(fields));
}

test("saves the country", async () => {
  await pressControl("button", "Country");
  fireEvent.changeText(await app.findByLabelText("Search countries"), "United Kingdom");
  await pressControl("radio", "United Kingdom");

  await expectDocument(`users/${user.uid}`, { country: "GB" });
});

test("saves the services", async () => {
  await pressControl("button", "Streaming services");
  await pressControl("checkbox", "Hulu");
  await pressControl("button", "Save");

  await expectDocument(`users/${user.uid}`, { services: ["netflix", "hulu"] });
});

test("restarts the taste from the saved genres on request", async () => {
  await pressControl("button", "Favorite genres");
  await pressControl("checkbox", "Horror");
  await pressControl("switch", "Restart my taste from these");
  await pressControl("button", "Save");

  await expectDocument(`tasteProfiles/${user.uid}`, { genreWeights: { Drama: 3, Horror: 3 } });
});

test("cannot save without a genre", async () => {
  await pressControl("button", "Favorite genres");
  await pressControl("checkbox", "Drama");

  expect(app.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("turns off one kind of notification and keeps the others", async () => {
  await pressControl("switch", "Comments");

  await expectDocument(`users/${user.uid}`, { notifications: { comments: false, invites: true } });
});

test("makes a system list private after a confirmation", async () => {
  await pressControl("switch", "Watched");
  await pressControl("button", "Make private");

  await expectDocument(`lists/${user.uid}_watched`, { visibility: "private" });
});

test("keeps the theme across a restart", async () => {
  await pressControl("radio", "Light");

  await app.restart({ path: "settings" });

  expect(await app.findByRole("radio", { name: "Light" })).toBeChecked();
});

test("opens the privacy policy", async () => {
  await pressControl("link", "Privacy Policy");

  expect(Linking.openURL).toHaveBeenCalledWith(app.services.legalUrls.privacy);
});

test("names the signed-in email address", () => {
  expect(app.getByText(user.email)).toBeOnTheScreen();
});

test("signs out after a confirmation", async () => {
  await pressControl("button", "Sign out");
  await pressControl("button", "Yes, sign out");

  expect(await app.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("warns before signing out with an unsynced change", async () => {
  await app.setOnline(false);
  await pressControl("switch", "Want to Watch");

  await pressControl("button", "Sign out");

  expect(await app.findByText(/^1 change on this phone hasn't been saved/)).toBeOnTheScreen();
});
