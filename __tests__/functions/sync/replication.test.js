import { FieldValue } from "firebase-admin/firestore";
import { writeInBatches } from "../../../functions/common/documents";
import { readCachedValue } from "../../../services/cache";
import { readLists } from "../../../services/library/lists";
import { adminFirestore, createTestUser, waitUntil } from "../../support";
import { createTestDevice } from "../../support/createTestDevice";
import { ALIEN_ID, HEAT_ID, applyMutations, createCustomList } from "../../support/library";
import { readLocalTitleIds } from "../../support/sync";

async function createDeviceWithList() {
  const user = await createTestUser();
  const listId = await createCustomList(user, { titleIds: [ALIEN_ID, HEAT_ID] });
  const device = await createTestDevice({ user });
  await waitUntil(() => readCachedValue(device.services.database, "cursor:items"));
  return { user, listId, device };
}

test("an item removed while the app was closed leaves the cache", async () => {
  const { user, listId, device } = await createDeviceWithList();
  await device.stop();
  await applyMutations(user, [{ type: "removeListItem", listId, titleId: ALIEN_ID }]);

  await device.restart();
  await waitUntil(async () => (await readLocalTitleIds(device, listId)).length < 2);

  expect(await readLocalTitleIds(device, listId)).toEqual([HEAT_ID]);
});

test("a list deleted while the app was closed leaves the cache with its items", async () => {
  const { user, listId, device } = await createDeviceWithList();
  await device.stop();
  await applyMutations(user, [{ type: "deleteList", listId }]);

  await device.restart();
  await waitUntil(async () => (await readLists(device.services.database, user.uid)).length === 3);

  expect(await readLocalTitleIds(device, listId)).toEqual([]);
});

test("a library of more than one page is replicated whole", async () => {
  const user = await createTestUser();
  const titleIds = Array.from({ length: 1200 }, (_, index) => `tvm:${index}`);
  await writeInBatches(adminFirestore, titleIds, (batch, titleId) =>
    batch.set(adminFirestore.doc(`swipes/${user.uid}_${titleId}`), {
      userId: user.uid,
      titleId,
      action: "skip",
      at: 1,
      updatedAt: FieldValue.serverTimestamp(),
    }),
  );

  const { services } = await createTestDevice({ user });
  const readSwipes = () => services.database.readRows("SELECT title_id AS titleId FROM swipes");
  await waitUntil(async () => (await readSwipes()).length >= titleIds.length);

  expect((await readSwipes()).map((swipe) => swipe.titleId).sort()).toEqual(titleIds.sort());
});

test("a rename made during an outage arrives although another list was deleted", async () => {
  const user = await createTestUser();
  const renamedListId = await createCustomList(user);
  const deletedListId = await createCustomList(user);
  const device = await createTestDevice({ user });
  const readLocalLists = () => readLists(device.services.database, user.uid);
  await waitUntil(async () => (await readLocalLists()).length === 5);
  await device.setOnline(false);
  await applyMutations(user, [
    { type: "updateList", listId: renamedListId, name: "Space" },
    { type: "deleteList", listId: deletedListId },
  ]);

  await device.setOnline(true);
  const renamedList = await waitUntil(async () =>
    (await readLocalLists()).find(({ name }) => name === "Space"),
  );

  expect(renamedList.id).toBe(renamedListId);
});
