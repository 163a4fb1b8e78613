import { getCalendarDate } from "@backrow/domain/watchEntries";
import { fireEvent } from "@testing-library/react-native";
import { format } from "date-fns/format";
import { subMonths } from "date-fns/subMonths";
import { adminAuth, adminFirestore, createTestUser, readAdminDocument } from "../../support";
import {
  buildEntryMutation,
  buildReviewMutation,
  readSyncedDocuments,
  renderWithHistory,
} from "../../support/history";
import { ALIEN_ID, HEAT_ID, createServerUser } from "../../support/library";
import { pressButton } from "../../support/pressButton";
import { pullToRefresh } from "../../support/pullToRefresh";
import { renderApp } from "../../support/renderApp";
import { createSocialFixtures } from "../../support/social";

test("offers the import to an account without history", async () => {
  const { app } = await renderWithHistory("profile");

  await pressButton(app, "Import your history");

  expect(await app.findByText("Letterboxd")).toBeOnTheScreen();
});

test("shows a viewing that was logged while the tab was covered", async () => {
  const { app } = await renderWithHistory("profile", [buildReviewMutation(HEAT_ID, 4)]);
  await pressButton(app, "Heat");
  await pressButton(app, "Mark watched");
  await app.findByText("First watch");

  await pressButton(app, "Back");

  expect(await app.findByRole("button", { name: "Statistics" })).toHaveAccessibilityValue({
    text: "1 Movie, 0 Shows, 2 Movie hours",
  });
});

test("saves a new name and avatar color", async () => {
  const { app, user } = await renderWithHistory("profile");
  await pressButton(app, "Edit profile");

  fireEvent.changeText(await app.findByLabelText("Display name"), " Ana Ruiz ");
  fireEvent.press(app.getByRole("radio", { name: "Teal" }));
  await pressButton(app, "Save");

  await app.findByRole("header", { name: "Ana Ruiz" });
  expect(await readAdminDocument(`profiles/${user.uid}`)).toMatchObject({
    displayName: "Ana Ruiz",
    avatarColor: "teal",
  });
});

test("uses the sign-in provider's photo as the avatar", async () => {
  const photoURL = "https://photos.example/ana.png";
  const user = await createTestUser();
  await adminAuth.updateUser(user.uid, { photoURL });
  const app = await renderApp({ user, path: "profile/edit" });

  fireEvent.press(await app.findByRole("switch", { name: "Use my account photo" }));
  await pressButton(app, "Save");

  await app.findByText("Profile updated");
  expect((await readAdminDocument(`profiles/${user.uid}`)).avatarUrl).toBe(photoURL);
});

test("keeps the typed name when saving fails offline", async () => {
  const { app } = await renderWithHistory("profile/edit");
  fireEvent.changeText(await app.findByLabelText("Display name"), "Ana Ruiz");
  await app.setOnline(false);

  await pressButton(app, "Save");

  await app.findByText("Needs connection");
  expect(app.getByLabelText("Display name")).toHaveDisplayValue("Ana Ruiz");
});

test("moves a diary entry to the month of its new date", async () => {
  const { app } = await renderWithHistory("profile/diary", [
    buildEntryMutation(HEAT_ID, "2020-05-01"),
  ]);
  await pressButton(app, "Edit viewing of Heat");
  await pressButton(app, "Watched on");

  fireEvent(app.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, new Date(2019, 11, 31));
  await pressButton(app, "Save date");

  expect(await app.findByRole("header", { name: "December 2019" })).toBeOnTheScreen();
  expect(app.queryByText("May 2020")).not.toBeOnTheScreen();
});

test("Undo restores a deleted diary entry", async () => {
  const { app, user } = await renderWithHistory("profile/diary", [
    buildEntryMutation(HEAT_ID, "2020-05-01"),
  ]);
  await pressButton(app, "Edit viewing of Heat");
  await pressButton(app, "Delete viewing");
  await app.findByText("Your diary starts here");

  await pressButton(app, "Undo");

  await app.findByText("May 2020");
  expect(await readSyncedDocuments(app, user, "watchEntries")).toMatchObject([
    { watchedAt: "2020-05-01" },
  ]);
});

test("charts the distribution of ratings", async () => {
  const { app } = await renderWithHistory("profile/statistics", [
    buildReviewMutation(HEAT_ID, 4.5),
    buildReviewMutation(ALIEN_ID, 4.5),
  ]);

  expect(await app.findByLabelText("4.5 out of 5 stars: 2 ratings")).toBeOnTheScreen();
});

test("pages the monthly chart back to an earlier viewing", async () => {
  const date = subMonths(Date.now(), 18);
  const { app } = await renderWithHistory("profile/statistics", [
    buildEntryMutation(HEAT_ID, getCalendarDate(date)),
  ]);

  await pressButton(app, "Earlier months");

  expect(await app.findByLabelText(`${format(date, "MMMM yyyy")}: 1 title`)).toBeOnTheScreen();
});

test("resets the genre weights to those of the favorite genres", async () => {
  const user = await createTestUser({ genres: ["Comedy"] });
  await adminFirestore.doc(`tasteProfiles/${user.uid}`).update({ genreWeights: { War: -1.5 } });
  const app = await renderApp({ user, path: "profile/taste" });
  await app.findByLabelText("War: −1.5");

  await pressButton(app, "Reset taste");
  await pressButton(app, "Reset");

  expect(await app.findByLabelText("Comedy: +3")).toBeOnTheScreen();
  expect(app.queryByLabelText("War: −1.5")).not.toBeOnTheScreen();
});

test("pulling to refresh counts a new follower", async () => {
  const { app, user } = await renderWithHistory("profile");
  await app.findByRole("button", { name: "0 followers" });
  await createSocialFixtures().addFollow(await createServerUser(), user);

  await pullToRefresh(app);

  expect(await app.findByRole("button", { name: "1 follower" })).toBeOnTheScreen();
});
