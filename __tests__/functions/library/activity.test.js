import { readAdminCollection } from "../../support";
import {
  ALIEN_ID,
  applyMutations,
  createCustomList,
  createServerUser,
} from "../../support/library";

const REVIEW = {
  type: "saveReview",
  titleId: ALIEN_ID,
  stars: 4,
  text: "Tense",
  hasSpoiler: false,
};
const ENTRY = { type: "addWatchEntry", titleId: ALIEN_ID, watchedAt: "2026-05-01" };
const FAVORITE = { type: "swipe", titleId: ALIEN_ID, action: "favorite", localDate: "2026-05-01" };

function readEvents(user) {
  return readAdminCollection("activity", { actorId: user.uid });
}

test.each([
  ["reviewed", REVIEW],
  ["watched", ENTRY],
  ["favorited", FAVORITE],
])("writes a %s event", async (verb, mutation) => {
  const user = await createServerUser();

  await applyMutations(user, [mutation]);

  expect(await readEvents(user)).toMatchObject([
    { verb, titleId: ALIEN_ID, actor: { username: user.username } },
  ]);
});

test.each([
  ["public", ["saved"]],
  ["private", []],
  ["collaborative", []],
])("saving to a %s list writes the events %j", async (visibility, expectedVerbs) => {
  const user = await createServerUser();

  await createCustomList(user, { visibility, titleIds: [ALIEN_ID] });

  expect((await readEvents(user)).map((event) => event.verb)).toEqual(expectedVerbs);
});

test("private system lists write no event", async () => {
  const user = await createServerUser({ isLibraryPublic: false });

  await applyMutations(user, [ENTRY, FAVORITE]);

  expect(await readEvents(user)).toEqual([]);
});

test("making a list private removes its earlier events", async () => {
  const user = await createServerUser();
  await applyMutations(user, [ENTRY, FAVORITE]);

  await applyMutations(user, [
    { type: "updateList", listId: `${user.uid}_watched`, visibility: "private" },
  ]);

  expect(await readEvents(user)).toMatchObject([{ verb: "favorited" }]);
});

test.each([
  ["deleteReview", REVIEW],
  ["deleteWatchEntry", ENTRY],
  ["removeListItem", FAVORITE],
])("%s removes the event", async (type, mutation) => {
  const user = await createServerUser();
  await applyMutations(user, [mutation]);

  await applyMutations(user, [{ ...mutation, type, listId: `${user.uid}_favorites` }]);

  expect(await readEvents(user)).toEqual([]);
});

test("a review edit updates its event without moving it in the feed", async () => {
  const user = await createServerUser();
  await applyMutations(user, [REVIEW]);
  const [{ id, at }] = await readEvents(user);

  await applyMutations(user, [{ ...REVIEW, text: "Very tense" }]);

  expect(await readEvents(user)).toMatchObject([{ id, at, review: { text: "Very tense" } }]);
});

test("a date edit keeps the entry's event", async () => {
  const user = await createServerUser();
  await applyMutations(user, [ENTRY]);
  const events = await readEvents(user);

  await applyMutations(user, [{ ...ENTRY, type: "moveWatchEntry", newWatchedAt: "2026-04-30" }]);

  expect(await readEvents(user)).toEqual(events);
});

test("renaming a public list renames it in its events", async () => {
  const user = await createServerUser();
  const listId = await createCustomList(user, { visibility: "public", titleIds: [ALIEN_ID] });

  await applyMutations(user, [{ type: "updateList", listId, name: "Space" }]);

  expect(await readEvents(user)).toMatchObject([{ listName: "Space" }]);
});
