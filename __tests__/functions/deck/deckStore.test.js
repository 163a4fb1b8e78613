import { EMPTY_DECK_FILTER } from "@backrow/domain/deckFilter";
import { selectGenreWeights, selectQuota } from "../../../store/accountSelectors";
import { selectDeck } from "../../../store/deckSlice";
import {
  changeDeckFilter,
  dismissSwipeHint,
  refreshPool,
  swipeCard,
  undoLastSwipe,
} from "../../../store/deckThunks";
import { setSystemListItem } from "../../../store/libraryActions";
import { MAX_USED_CARD_COUNT, startDeck } from "../../../store/startDeck";
import { addCleanup, adminFirestore, waitUntil } from "../../support";
import { getIds } from "../../support/cards";
import { createTestDevice } from "../../support/createTestDevice";
import { applyMutations, createServerUser } from "../../support/library";

const getDeck = (device) => selectDeck(device.store.getState());
const getPoolRequests = (device) => device.calls.filter(({ name }) => name === "getDeckPool");

async function openDeck(device) {
  addCleanup(device.store.dispatch(startDeck()));
  await waitUntil(() => getDeck(device).queue.length > 0);
}

async function createDeckDevice(userFields) {
  const user = await createServerUser(userFields);
  const device = await createTestDevice({ user });
  await openDeck(device);
  return { user, device };
}

async function swipeCards(device, count, action = "skip") {
  const titleIds = [];
  while (titleIds.length < count) {
    const { id: titleId } = await waitUntil(() => getDeck(device).queue[0]);
    await device.store.dispatch(swipeCard({ titleId, action }));
    titleIds.push(titleId);
  }
  return titleIds;
}

describe("a restart", () => {
  test("opens the saved deck offline, without the swiped card", async () => {
    const { device } = await createDeckDevice();
    await swipeCards(device, 1);
    const expectedIds = getIds(getDeck(device).cards);
    device.setOnline(false);

    await device.restart();
    await openDeck(device);

    expect(getIds(getDeck(device).cards)).toEqual(expectedIds);
  });

  test("keeps the filter", async () => {
    const { device } = await createDeckDevice();
    await device.store.dispatch(changeDeckFilter({ ...EMPTY_DECK_FILTER, type: "show" }));

    await device.restart();
    await openDeck(device);

    expect(getDeck(device).filter.type).toBe("show");
  });

  test("keeps the hint dismissed", async () => {
    const { device } = await createDeckDevice();
    await device.store.dispatch(dismissSwipeHint());

    await device.restart();
    await openDeck(device);

    expect(getDeck(device).hasSeenHint).toBe(true);
  });

  test("requests no pool while the saved one is fresh", async () => {
    const { device } = await createDeckDevice();

    await device.restart();
    await openDeck(device);
    await waitUntil(() => !getDeck(device).isFetching);

    expect(getPoolRequests(device)).toHaveLength(1);
  });
});

describe("a title does not appear", () => {
  test("after a swipe, a restart and a filter change", async () => {
    const { device } = await createDeckDevice();
    const [titleId] = await swipeCards(device, 1);
    await device.restart();
    await openDeck(device);

    await device.store.dispatch(changeDeckFilter({ ...EMPTY_DECK_FILTER, minRating: 6 }));
    await waitUntil(() => getDeck(device).poolInfo.filter.minRating === 6);

    expect(getIds(getDeck(device).cards)).not.toContain(titleId);
  });

  test("after a swipe during a pool request", async () => {
    const { device } = await createDeckDevice();

    const request = device.store.dispatch(refreshPool());
    const [titleId] = await swipeCards(device, 1);
    await request;

    expect(getIds(getDeck(device).cards)).not.toContain(titleId);
  });

  test("after it is saved on another screen", async () => {
    const { device } = await createDeckDevice();
    const [title] = getDeck(device).queue;

    await device.store.dispatch(setSystemListItem({ kind: "want", title, isIncluded: true }));

    await waitUntil(() => !getIds(getDeck(device).queue).includes(title.id));
  });

  test("after it is logged on another device", async () => {
    const { user, device } = await createDeckDevice();
    const [{ id: titleId }] = getDeck(device).queue;

    await applyMutations(user, [{ type: "addWatchEntry", titleId, watchedAt: "2020-05-01" }]);

    await waitUntil(() => !getIds(getDeck(device).queue).includes(titleId));
  });
});

test("shows 300 distinct cards in 300 swipes", async () => {
  const { device } = await createDeckDevice({ isPro: true });

  expect(new Set(await swipeCards(device, 300)).size).toBe(300);
});

test("seeds the next pool with the saves that can no longer be undone", async () => {
  const { device } = await createDeckDevice();

  const titleIds = await swipeCards(device, MAX_USED_CARD_COUNT, "watchlist");
  const { input } = await waitUntil(() => getPoolRequests(device)[1]);

  expect(new Set(input.seeds.map(({ titleId }) => titleId))).toEqual(
    new Set(titleIds.slice(0, -1)),
  );
});

test("applies a filter to the saved pool offline", async () => {
  const { device } = await createDeckDevice();
  device.setOnline(false);

  await device.store.dispatch(changeDeckFilter({ ...EMPTY_DECK_FILTER, type: "show" }));

  expect(getDeck(device).queue.map(({ type }) => type)).toEqual(Array(10).fill("show"));
});

test("retries a failed pool request at the next swipe", async () => {
  const { device } = await createDeckDevice();
  device.setFaults("getDeckPool", ["serverError"]);
  await device.store.dispatch(changeDeckFilter({ ...EMPTY_DECK_FILTER, type: "show" }));
  await waitUntil(() => getDeck(device).error);

  await swipeCards(device, 1);

  await waitUntil(() => getDeck(device).poolInfo.filter.type === "show");
});

test("requests a new pool when the country changes", async () => {
  const { user, device } = await createDeckDevice({ country: "US" });

  await adminFirestore.doc(`users/${user.uid}`).update({ country: "GB" });

  await waitUntil(() => getDeck(device).poolInfo.country === "GB");
});

test("clears the platform filter when Pro lapses", async () => {
  const { user, device } = await createDeckDevice({ isPro: true });
  await device.store.dispatch(changeDeckFilter({ ...EMPTY_DECK_FILTER, serviceIds: ["hulu"] }));
  await waitUntil(() => getDeck(device).poolInfo.filter.serviceIds.length === 1);

  await adminFirestore.doc(`users/${user.uid}`).update({ proExpiresAt: Date.now() - 1 });

  await waitUntil(() => getDeck(device).filter.serviceIds.length === 0);
});

test("ignores a second swipe on the same card", async () => {
  const { device } = await createDeckDevice();
  const [titleId] = await swipeCards(device, 1);

  expect(await device.store.dispatch(swipeCard({ titleId, action: "favorite" }))).toBe(false);
});

test("returns the card when the swipe cannot be stored", async () => {
  const { device } = await createDeckDevice();
  const [card] = getDeck(device).queue;
  jest.spyOn(device.services.database, "write").mockRejectedValueOnce(new Error("disk is full"));

  await expect(swipeCards(device, 1)).rejects.toThrow("disk is full");

  expect(getDeck(device).queue[0]).toEqual(card);
});

test.each([
  ["the top card", (state) => selectDeck(state).queue[0]],
  ["the genre weights", selectGenreWeights],
  ["the quota", (state) => selectQuota(state, "swipes")],
])("undo restores %s", async (_, selectValue) => {
  const { device } = await createDeckDevice();
  const expected = selectValue(device.store.getState());
  await swipeCards(device, 1, "favorite");

  await device.store.dispatch(undoLastSwipe());

  expect(selectValue(device.store.getState())).toEqual(expected);
});
