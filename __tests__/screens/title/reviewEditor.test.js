import { fireEvent } from "@testing-library/react-native";
import {
  buildReviewMutation,
  dragStars,
  readSyncedDocuments,
  renderWithHistory,
  tapStars,
} from "../../support/history";
import { HEAT_ID } from "../../support/library";
import { pressButton } from "../../support/pressButton";

async function openEditor(reviewMutation) {
  const session = await renderWithHistory(`title/${HEAT_ID}`, reviewMutation && [reviewMutation]);
  await pressButton(session.app, reviewMutation ? "Edit review" : "Write review");
  await session.app.findByRole("adjustable", { name: "Your rating" });
  return session;
}

function findRating(app, stars) {
  return app.findByRole("adjustable", { value: { text: `${stars} out of 5 stars` } });
}

function typeReview(app, text) {
  fireEvent.changeText(app.getByLabelText("Review (optional)"), text);
}

test("sets half stars by dragging", async () => {
  const { app } = await openEditor();

  await dragStars(1, 3.5);

  expect(await findRating(app, 3.5)).toBeOnTheScreen();
});

test("changes the rating by half a star without a gesture", async () => {
  const { app } = await openEditor(buildReviewMutation(HEAT_ID, 3));

  fireEvent(await findRating(app, 3), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });

  expect(await findRating(app, 2.5)).toBeOnTheScreen();
});

test("asks for a rating before saving", async () => {
  const { app } = await openEditor();

  await pressButton(app, "Save review");

  expect(await app.findByText("Choose a rating first.")).toBeOnTheScreen();
});

test("counts the characters against the limit", async () => {
  const { app } = await openEditor();

  typeReview(app, "Tense.");

  expect(await app.findByText("6/2000")).toBeOnTheScreen();
});

test("queues a review offline and sends it on reconnection", async () => {
  const { app, user } = await openEditor();
  await app.setOnline(false);

  await tapStars(5);
  typeReview(app, "He turns the car around.");
  fireEvent.press(await app.findByRole("switch", { name: "Contains spoilers" }));
  await pressButton(app, "Save review");
  await app.findByRole("header", { name: "Your review" });
  await app.setOnline(true);

  expect(await readSyncedDocuments(app, user, "reviews")).toMatchObject([
    { stars: 5, text: "He turns the car around.", hasSpoiler: true },
  ]);
});

test("logs no viewing when Mark as watched is off", async () => {
  const { app, user } = await openEditor();

  await tapStars(2);
  fireEvent.press(app.getByRole("switch", { name: "Mark as watched" }));
  await pressButton(app, "Save review");

  await app.findByText("Review saved");
  expect(await readSyncedDocuments(app, user, "watchEntries")).toEqual([]);
});

test("edits the text of a review and keeps its stars", async () => {
  const { app, user } = await openEditor(buildReviewMutation(HEAT_ID, 4, "Long."));

  typeReview(app, "Long, and worth it.");
  await pressButton(app, "Save review");

  await app.findByText("Review saved");
  expect(await readSyncedDocuments(app, user, "reviews")).toMatchObject([
    { stars: 4, text: "Long, and worth it." },
  ]);
});

test("deletes a review after a confirmation", async () => {
  const { app, user } = await openEditor(buildReviewMutation(HEAT_ID, 4));

  await pressButton(app, "Delete review");
  await pressButton(app, "Delete");

  await app.findByText("Review deleted");
  expect(await readSyncedDocuments(app, user, "reviews")).toEqual([]);
});

test("asks before leaving with unsaved text", async () => {
  const { app } = await openEditor();
  typeReview(app, "Half a thought");
  await app.findByText("14/2000");

  await pressButton(app, "Back");

  expect(await app.findByText("Discard your changes?")).toBeOnTheScreen();
});
