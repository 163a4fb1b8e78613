import { getListId } from "@backrow/domain/paths";
import { createTestUsers } from "../../support";
import { ALIEN_ID, applyMutations, createCustomList } from "../../support/library";

let host, friend;

beforeEach(async () => {
  [host, friend] = await createTestUsers(2, { genres: ["Drama"], isLibraryPublic: true });
});

async function getSuggestions(overrides) {
  const input = { inviteeIds: [friend.uid], excludedTitleIds: [], count: 4, ...overrides };
  return (await host.call("suggestPollTitles", input)).suggestions;
}

async function getSuggestedIds(overrides) {
  return (await getSuggestions(overrides)).map(({ title }) => title.id);
}

function setVisibility(user, kind, visibility) {
  return applyMutations(user, [
    { type: "updateList", listId: getListId(user.uid, kind), visibility },
  ]);
}

function addItem(user, kind, titleId) {
  return applyMutations(user, [
    { type: "addListItem", listId: getListId(user.uid, kind), titleId },
  ]);
}

function addWatchEntry(user, titleId) {
  return applyMutations(user, [{ type: "addWatchEntry", titleId, watchedAt: "2020-01-01" }]);
}

test("fills the shortlist for a group with empty libraries", async () => {
  expect(await getSuggestions()).toHaveLength(4);
});

test("omits excluded titles", async () => {
  const [titleId] = await getSuggestedIds();

  expect(await getSuggestedIds({ excludedTitleIds: [titleId] })).not.toContain(titleId);
});

test("omits a title in a friend's public Watched list", async () => {
  const [titleId] = await getSuggestedIds();

  await addWatchEntry(friend, titleId);

  expect(await getSuggestedIds()).not.toContain(titleId);
});

test("omits a title in the host's own private Watched list", async () => {
  const [titleId] = await getSuggestedIds();
  await setVisibility(host, "watched", "private");

  await addWatchEntry(host, titleId);

  expect(await getSuggestedIds()).not.toContain(titleId);
});

test("reveals nothing of a friend's private Watched list", async () => {
  const expectedSuggestions = await getSuggestions();
  await setVisibility(friend, "watched", "private");

  await addWatchEntry(friend, expectedSuggestions[0].title.id);

  expect(await getSuggestions()).toEqual(expectedSuggestions);
});

test.each(["want", "favorites"])("reveals nothing of a friend's private %s list", async (kind) => {
  const expectedSuggestions = await getSuggestions();
  await setVisibility(friend, kind, "private");

  await addItem(friend, kind, ALIEN_ID);

  expect(await getSuggestions()).toEqual(expectedSuggestions);
});

test.each(["private", "collaborative"])(
  "reveals nothing of a friend's %s custom list",
  async (visibility) => {
    const expectedSuggestions = await getSuggestions();

    await createCustomList(friend, { visibility, titleIds: [ALIEN_ID] });

    expect(await getSuggestions()).toEqual(expectedSuggestions);
  },
);

test("counts the visible lists that hold a title", async () => {
  const [titleId] = await getSuggestedIds();
  await addItem(host, "want", titleId);
  await addItem(friend, "want", titleId);
  await createCustomList(friend, { visibility: "public", titleIds: [titleId] });
  await createCustomList(friend, { members: [host], titleIds: [titleId] });

  const [suggestion] = await getSuggestions();

  expect(suggestion).toMatchObject({ title: { id: titleId }, reason: { listCount: 3 } });
});
