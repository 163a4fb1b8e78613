import { getListId } from "@backrow/domain/paths";
import { getCalendarDate } from "@backrow/domain/watchEntries";
import { fireEvent } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { Share } from "react-native";
import { createTestUser, readAdminDocument, waitUntil } from "../../support";
import { findCardElement, getTopCard, renderDiscover } from "../../support/discover";
import {
  buildEntryMutation,
  buildReviewMutation,
  readSyncedDocuments,
  renderWithHistory,
} from "../../support/history";
import { HEAT_ID, applyMutations, createServerUser, readListTitleIds } from "../../support/library";
import { pressButton } from "../../support/pressButton";
import { pullToRefresh } from "../../support/pullToRefresh";
import { createSocialFixtures } from "../../support/social";
import { waitForEmptyOutbox } from "../../support/sync";

const HEAT_PATH = `title/${HEAT_ID}`;

test("shows a movie's credits", async () => {
  const { app } = await renderWithHistory(HEAT_PATH);

  expect(await app.findByText("Michael Mann")).toBeOnTheScreen();
  expect(app.getByText("Al Pacino")).toBeOnTheScreen();
});

test.each([
  ["Save", "want"],
  ["Favorite", "favorites"],
])("%s adds the title to the %s list", async (buttonName, kind) => {
  const { app, user } = await renderWithHistory(HEAT_PATH);

  await pressButton(app, buttonName);

  await waitForEmptyOutbox(app);
  expect(await readListTitleIds(getListId(user.uid, kind))).toEqual([HEAT_ID]);
});

test("logs a rewatch beside the first viewing", async () => {
  const { app, user } = await renderWithHistory(HEAT_PATH, [
    buildEntryMutation(HEAT_ID, "2020-05-01"),
  ]);

  await pressButton(app, "Watched");
  await pressButton(app, "Add to diary");

  await app.findByText("Rewatch");
  expect(await readSyncedDocuments(app, user, "watchEntries")).toHaveLength(2);
});

test("changes the date of a viewing from the confirmation of logging it", async () => {
  const yesterday = getCalendarDate(subDays(Date.now(), 1));
  const { app, user } = await renderWithHistory(HEAT_PATH);
  await pressButton(app, "Mark watched");

  await pressButton(app, "Change date");
  await pressButton(app, "Yesterday");
  await pressButton(app, "Save date");

  expect(await readSyncedDocuments(app, user, "watchEntries")).toMatchObject([
    { watchedAt: yesterday },
  ]);
});

test("refuses a second viewing on the same date", async () => {
  const { app } = await renderWithHistory(HEAT_PATH, [
    buildEntryMutation(HEAT_ID, getCalendarDate(Date.now())),
  ]);

  await pressButton(app, "Watched");
  await pressButton(app, "Add to diary");

  expect(await app.findByText("You already logged this title on that day.")).toBeOnTheScreen();
});

test("starts a poll with the title as a candidate", async () => {
  const { app } = await renderWithHistory(HEAT_PATH);

  await pressButton(app, "Start poll with this");

  expect(await app.findByRole("button", { name: "Remove Heat" })).toBeOnTheScreen();
});

test("shares a link to the title", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { app } = await renderWithHistory(HEAT_PATH);

  await pressButton(app, "Share");

  expect(share).toHaveBeenCalledWith({ message: `Heat on Backrow\nbackrow://${HEAT_PATH}` });
});

test.each(["omdb:tt0", "a%2Fb"])("explains a link to the unknown title %s", async (titleId) => {
  const { app } = await renderWithHistory(`title/${titleId}`);

  expect(await app.findByText("We can't find this title")).toBeOnTheScreen();
});

test("offline, opens a title of the library and queues its actions", async () => {
  const { app, user } = await renderWithHistory("profile/diary", [
    buildEntryMutation(HEAT_ID, "2020-05-01"),
  ]);
  await app.findByText("May 2020");
  await app.setOnline(false);

  await pressButton(app, "Heat");
  await pressButton(app, "Favorite");
  await app.findByRole("button", { name: "Favorite", selected: true });
  await app.setOnline(true);

  await waitForEmptyOutbox(app);
  expect(await readListTitleIds(getListId(user.uid, "favorites"))).toEqual([HEAT_ID]);
});

test("offline, keeps a card's title open after saving removes it from the deck", async () => {
  const app = await renderDiscover(await createTestUser());
  const card = getTopCard(app);
  await app.setOnline(false);
  fireEvent.press(await findCardElement(app, card));
  await app.findByText("The plot and cast load when you're back online.");

  await pressButton(app, "Save");

  await app.findByRole("button", { name: "Saved" });
  expect(app.getByRole("header", { name: card.name })).toBeOnTheScreen();
});

test("offline, needs a connection for a title that the device does not hold", async () => {
  const { app } = await renderWithHistory("profile/diary");
  await app.findByText("Your diary starts here");
  await app.setOnline(false);

  await app.restart({ path: "title/omdb:tt0" });

  expect(await app.findByRole("header", { name: "Needs connection" })).toBeOnTheScreen();
});

test("pulling to refresh shows a friend's new review", async () => {
  const { app, user } = await renderWithHistory(HEAT_PATH);
  await app.findByText("No one you follow has reviewed this yet.");
  const friend = await createServerUser();
  await createSocialFixtures().addFollow(user, friend);
  await applyMutations(friend, [buildReviewMutation(HEAT_ID, 5, "That diner scene")]);
  await waitUntil(() => readAdminDocument(`recentFollowees/${user.uid}`));

  await pullToRefresh(app);

  expect(await app.findByText("That diner scene")).toBeOnTheScreen();
});
