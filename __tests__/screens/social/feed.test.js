import { getListId, getListItemPath } from "@backrow/domain/paths";
import { getTitleSummary } from "@backrow/domain/titles";
import { fireEvent } from "@testing-library/react-native";
import { createTestUser, waitUntil } from "../../support";
import { JAWS_ID, createServerUser } from "../../support/library";
import { renderApp } from "../../support/renderApp";
import { ALIEN, createSocialFixtures } from "../../support/social";
import { readTitle } from "../../support/sync";

const { addEvent, addFollow, readDocument, updateDocument } = createSocialFixtures();

const SPOILER_EVENT = {
  verb: "reviewed",
  review: { stars: 5, text: "Ash is an android", hasSpoiler: true },
};

let user, friend;

beforeEach(async () => {
  user = await createTestUser();
  friend = await createServerUser({ displayName: "Ada" });
  await addFollow(user, friend);
});

async function openFeed(eventFields) {
  await addEvent(friend, eventFields);
  const app = await renderApp({ user, path: "feed" });
  await app.findByRole("button", { name: /^Ada \w+ Alien$/ });
  return app;
}

test("the empty feed links to Find Friends", async () => {
  const app = await renderApp({ user, path: "feed" });

  fireEvent.press(await app.findByRole("button", { name: "Find friends" }));

  expect(await app.findByLabelText("Search by username")).toBeOnTheScreen();
});

test("groups a run of events", async () => {
  const app = await openFeed({ verb: "favorited" });

  await addEvent(friend, { verb: "favorited" });

  expect(await app.findByText("Favorited 2 titles")).toBeOnTheScreen();
});

test("covers a spoiler", async () => {
  const app = await openFeed(SPOILER_EVENT);

  expect(app.queryByText("Ash is an android")).toBeNull();
});

test("reveals a spoiler on a tap", async () => {
  const app = await openFeed(SPOILER_EVENT);

  fireEvent.press(app.getByRole("button", { name: "Show review with spoilers" }));

  expect(app.getByText("Ash is an android")).toBeOnTheScreen();
});

test("saves an event's title with one tap", async () => {
  const app = await openFeed();

  fireEvent.press(app.getByRole("button", { name: "Save Alien to Want to Watch" }));

  await waitUntil(() => readDocument(getListItemPath(getListId(user.uid, "want"), ALIEN.id)));
});

test("saves a title of a grouped run with one tap", async () => {
  const title = await readTitle(JAWS_ID);
  await addEvent(friend, { title: getTitleSummary(title) });
  const app = await openFeed();
  await app.findByText("Watched 2 titles");

  fireEvent.press(app.getByRole("button", { name: "Save Jaws to Want to Watch" }));

  await waitUntil(() => readDocument(getListItemPath(getListId(user.uid, "want"), JAWS_ID)));
});

test.each([
  [1, false],
  [0, true],
])("shows %i ads when isPro is %s", async (expectedCount, isPro) => {
  await updateDocument(`users/${user.uid}`, { isPro });

  const app = await openFeed();

  expect(app.queryAllByRole("button", { name: "Ad: Backrow Pro" })).toHaveLength(expectedCount);
});

test("shows the cached feed under an Offline bar after a restart", async () => {
  const app = await openFeed();
  await app.setOnline(false);

  await app.restart({ path: "feed" });

  expect(await app.findByRole("button", { name: "Ada watched Alien" })).toBeOnTheScreen();
  expect(app.getByText("Offline")).toBeOnTheScreen();
});
