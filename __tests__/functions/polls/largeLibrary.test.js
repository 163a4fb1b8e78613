import { getReviewPath, getWatchEntryPath } from "@backrow/domain/paths";
import { buildReview } from "@backrow/domain/reviews";
import { buildWatchEntry } from "@backrow/domain/watchEntries";
import { range, sumBy } from "es-toolkit";
import { Query, getFirestore } from "firebase-admin/firestore";
import { createUniqueAccount } from "../../../dev/seed/createAccount.js";
import { writeInBatches } from "../../../functions/common/documents.js";
import { writeNeighbors } from "../../../functions/deck/neighbors/store.js";
import { getTasteMatch } from "../../../functions/polls/getTasteMatch.js";
import { suggestTitles } from "../../../functions/polls/suggestTitles.js";
import { createTestContext } from "../../support";

const LIBRARY_SIZE = 1000;
const TITLES = range(2.5 * LIBRARY_SIZE).map((index) => ({
  id: `tvm:${index}`,
  genres: ["Drama"],
  rating: 7,
  popularity: 100_000 - index,
}));
const WATCHED_TITLES = TITLES.slice(0, LIBRARY_SIZE);

// The emulator scans a whole collection per query, so a separate database keeps other tests fast.
const firestore = getFirestore("large-library");
const context = createTestContext({
  firestore,
  catalog: { getIndex: () => ({ titles: TITLES }), getTitleIdsOnServices: () => new Set() },
});

let host, friend;

/** Each title is watched and reviewed after the one before it. */
async function writeLibrary({ uid: userId }, titles) {
  const entry = {
    userId,
    watchedAt: "2020-01-01",
    isDateExact: true,
    source: "import",
    createdAt: 0,
  };
  const review = { userId, stars: 5, text: "", hasSpoiler: false };
  await writeInBatches(firestore, titles, (batch, title) => {
    const path = getWatchEntryPath(userId, title.id, entry.watchedAt);
    batch.set(firestore.doc(path), buildWatchEntry({ ...entry, title }));
  });
  await writeInBatches(firestore, [...titles.entries()], (batch, [createdAt, title]) => {
    const path = getReviewPath(userId, title.id);
    batch.set(firestore.doc(path), buildReview({ ...review, title, createdAt }));
  });
}

async function countQueriedDocuments(action) {
  const getSpy = jest.spyOn(Query.prototype, "get");
  await action();
  const snapshots = await Promise.all(getSpy.mock.results.map((result) => result.value));
  getSpy.mockRestore();
  return sumBy(snapshots, (snapshot) => snapshot.size);
}

async function getSuggestedIds() {
  const input = { inviteeIds: [friend.uid], excludedTitleIds: [], count: 4 };
  const { suggestions } = await suggestTitles(context, { userId: host.uid, user: host, input });
  return suggestions.map(({ title }) => title.id);
}

async function getMatch() {
  return (await getTasteMatch(context, { userId: host.uid, input: { userId: friend.uid } })).match;
}

beforeAll(async () => {
  [host, friend] = await Promise.all(range(2).map(() => createUniqueAccount(context)));
  await writeLibrary(host, WATCHED_TITLES.slice(0, 5));
  await writeLibrary(friend, WATCHED_TITLES);
});

afterEach(() => writeNeighbors(context, new Map()));

test("suggests unwatched titles to a friend who has seen the most popular ones", async () => {
  const watchedIds = WATCHED_TITLES.map((title) => title.id);

  const titleIds = await getSuggestedIds();

  expect(titleIds.filter((titleId) => !watchedIds.includes(titleId))).toHaveLength(4);
});

test("suggests a neighbor of titles that the host liked", async () => {
  const neighborId = TITLES.at(-1).id;
  await writeNeighbors(context, new Map([[WATCHED_TITLES[0].id, [[neighborId, 1]]]]));

  expect(await getSuggestedIds()).toContain(neighborId);
});

test("suggests from at most 335 queried documents", async () => {
  expect(await countQueriedDocuments(getSuggestedIds)).toBeLessThanOrEqual(335);
});

test("matches taste on titles that the friend reviewed long ago", async () => {
  expect((await getMatch()).sharedTitles).toHaveLength(4);
});

test("matches taste from at most 40 queried documents", async () => {
  expect(await countQueriedDocuments(getMatch)).toBeLessThanOrEqual(40);
});
