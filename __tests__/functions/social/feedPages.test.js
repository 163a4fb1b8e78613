import { range } from "es-toolkit";
import { createFeedQuery } from "../../../services/feed.js";
import { PAGE_SIZE, subscribeToPages } from "../../../services/pages.js";
import { addCleanup, createTestUser, waitUntil } from "../../support";
import { createSocialFixtures } from "../../support/social.js";

const { deleteDocument, writeDocument } = createSocialFixtures();

const EVENT_COUNT = 2.5 * PAGE_SIZE;
const INSTANTS = range(EVENT_COUNT, 0, -1);

let user, pager, feed;

function getCopyPath(at) {
  return `users/${user.uid}/feed/event-${at}`;
}

/** Waits for the feed to have rowCount rows, and returns their instants. */
async function waitForRows(rowCount) {
  await waitUntil(() => feed?.rows.length === rowCount);
  return feed.rows.map((row) => row.at);
}

beforeEach(async () => {
  user = await createTestUser();
  await Promise.all(INSTANTS.map((at) => writeDocument(getCopyPath(at), { at })));
  feed = null;
  pager = subscribeToPages(createFeedQuery(user, user.uid), (data) => (feed = data), console.error);
  addCleanup(pager.stop);
  await waitForRows(PAGE_SIZE);
  pager.loadMore();
  await waitForRows(2 * PAGE_SIZE);
});

test("reports that no rows remain after the last page", async () => {
  pager.loadMore();

  await waitForRows(EVENT_COUNT);
  expect(feed.hasMore).toBe(false);
});

test("loads one page when asked twice at once", async () => {
  pager.loadMore();
  pager.loadMore();

  expect(await waitForRows(EVENT_COUNT)).toEqual(INSTANTS);
});

test.each([
  ["a new event", 100],
  ["a backfilled event", 40.5],
])("leaves no gap or repeat after %s", async (_, at) => {
  await writeDocument(getCopyPath(at), { at });
  await waitForRows(2 * PAGE_SIZE + 1);

  pager.loadMore();

  expect(await waitForRows(EVENT_COUNT + 1)).toEqual([...INSTANTS, at].sort((a, b) => b - a));
});

test("removes a deleted event that ended a page", async () => {
  const deletedInstant = INSTANTS[PAGE_SIZE - 1];

  await deleteDocument(getCopyPath(deletedInstant));

  expect(await waitForRows(2 * PAGE_SIZE - 1)).not.toContain(deletedInstant);
});
