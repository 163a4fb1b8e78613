import { selectGenreWeights, selectQuota } from "../../../store/accountSelectors";
import { selectSessionStatus, selectUsage } from "../../../store/accountSlice";
import { addListItem, swipeTitle, undoSwipe } from "../../../store/libraryActions";
import {
  selectIsSyncStalled,
  selectPendingMutations,
  selectRefusals,
} from "../../../store/outboxSlice";
import { signOutUser } from "../../../store/session";
import {
  createTestUser,
  createTestUsers,
  readAdminCollection,
  readAdminDocument,
  waitUntil,
} from "../../support";
import { createTestDevice } from "../../support/createTestDevice";
import {
  ALIEN_ID,
  HEAT_ID,
  applyMutations,
  createCustomList,
  readListTitleIds,
  setSwipeCount,
} from "../../support/library";
import { readLocalTitleIds, readTitle, waitForEmptyOutbox } from "../../support/sync";

let alien;
let heat;

beforeAll(async () => {
  [alien, heat] = await Promise.all([ALIEN_ID, HEAT_ID].map(readTitle));
});

/** Resolves after the device's first call, so that a fault set later hits a batch of mutations. */
async function createSyncedDevice(user) {
  const device = await createTestDevice({ user });
  await waitUntil(async () => (await readAdminCollection(`users/${user.uid}/clients`)).length > 0);
  return device;
}

test("a queued swipe shows in its list after an offline restart", async () => {
  const user = await createTestUser();
  const device = await createSyncedDevice(user);
  await device.setOnline(false);
  await device.store.dispatch(swipeTitle({ title: alien, action: "watchlist" }));

  await device.restart();

  expect(selectSessionStatus(device.store.getState())).toBe("ready");
  expect(await readLocalTitleIds(device, `${user.uid}_want`)).toEqual([ALIEN_ID]);
});

test("a queued swipe survives a restart and applies once when its response is lost", async () => {
  const user = await createTestUser();
  const device = await createSyncedDevice(user);
  device.setFaults("syncMutations", ["dropResponse", "dropResponse"]);
  await device.store.dispatch(swipeTitle({ title: alien, action: "watchlist" }));
  await waitUntil(() => readAdminDocument(`swipes/${user.uid}_${ALIEN_ID}`));

  await device.restart();
  await waitForEmptyOutbox(device);

  expect((await readAdminDocument(`usage/${user.uid}`)).swipes).toMatchObject([{ count: 1 }]);
  expect((await readAdminDocument(`tasteProfiles/${user.uid}`)).genreWeights.Horror).toBe(1);
});

test("a swipe counts once while its snapshot is ahead of its response", async () => {
  const device = await createSyncedDevice(await createTestUser());
  device.setFaults("syncMutations", Array(10).fill("dropResponse"));

  await device.store.dispatch(swipeTitle({ title: alien, action: "watchlist" }));
  await waitUntil(() => selectUsage(device.store.getState()).swipes.length > 0);

  const state = device.store.getState();
  expect(selectPendingMutations(state)).toHaveLength(1);
  expect(selectQuota(state, "swipes").usedCount).toBe(1);
  expect(selectGenreWeights(state).Horror).toBe(1);
});

test("undo restores the weights and the quota", async () => {
  const { store } = await createSyncedDevice(await createTestUser({ genres: ["Horror"] }));
  const mutationId = await store.dispatch(swipeTitle({ title: alien, action: "favorite" }));

  await store.dispatch(undoSwipe(mutationId));

  expect(selectGenreWeights(store.getState())).toEqual({ Horror: 3 });
  expect(selectQuota(store.getState(), "swipes").usedCount).toBe(0);
});

test("an undone swipe is never sent, and the edit behind it is", async () => {
  const user = await createTestUser();
  const device = await createSyncedDevice(user);
  const listId = `${user.uid}_want`;
  const mutationId = await device.store.dispatch(swipeTitle({ title: alien, action: "watchlist" }));
  await device.store.dispatch(addListItem({ listId, title: heat }));

  await device.store.dispatch(undoSwipe(mutationId));
  await waitForEmptyOutbox(device);

  expect(await readListTitleIds(listId)).toEqual([HEAT_ID]);
});

test("a swipe that the server refuses is rolled back with its reason", async () => {
  const user = await createTestUser();
  const device = await createSyncedDevice(user);
  await setSwipeCount(user, 100);

  await device.store.dispatch(swipeTitle({ title: alien, action: "watchlist" }));
  await waitForEmptyOutbox(device);

  expect(await readLocalTitleIds(device, `${user.uid}_want`)).toEqual([]);
  expect(selectRefusals(device.store.getState())).toMatchObject([{ code: "swipes-limit" }]);
});

test("an offline edit by a removed member rolls back, and the edit behind it syncs", async () => {
  const [owner, member] = await createTestUsers(2);
  const listId = await createCustomList(owner, { members: [member] });
  const device = await createSyncedDevice(member);
  await device.setOnline(false);
  await device.store.dispatch(addListItem({ listId, title: alien }));
  await device.store.dispatch(addListItem({ listId: `${member.uid}_want`, title: heat }));
  await applyMutations(owner, [{ type: "removeListMember", listId, memberId: member.uid }]);

  await device.setOnline(true);
  await waitForEmptyOutbox(device);

  expect(selectRefusals(device.store.getState())).toMatchObject([{ code: "not-list-member" }]);
  expect(await readLocalTitleIds(device, listId)).toEqual([]);
  expect(await readListTitleIds(`${member.uid}_want`)).toEqual([HEAT_ID]);
});

test("repeated server errors mark the sync as stalled and keep the edit", async () => {
  const user = await createTestUser();
  const device = await createSyncedDevice(user);
  device.setFaults("syncMutations", Array(10).fill("serverError"));

  await device.store.dispatch(addListItem({ listId: `${user.uid}_want`, title: heat }));
  await waitUntil(() => selectIsSyncStalled(device.store.getState()));

  expect(await readLocalTitleIds(device, `${user.uid}_want`)).toEqual([HEAT_ID]);
});

test("signing out deletes the user's local data", async () => {
  const device = await createSyncedDevice(await createTestUser());
  await device.store.dispatch(swipeTitle({ title: alien, action: "watchlist" }));

  await device.store.dispatch(signOutUser());

  const rows = await device.services.database.readRows(
    "SELECT path FROM documents UNION SELECT id FROM outbox UNION SELECT key FROM cache",
  );
  expect(rows).toEqual([]);
});
