import { readCachedValue, writeCachedValue } from "../../../services/cache";
import { insertMutation } from "../../../services/library/outbox";
import { saveReview } from "../../../store/libraryActions";
import { selectRefusals } from "../../../store/outboxSlice";
import { adminFirestore, createTestUser, readAdminCollection } from "../../support";
import { createTestDevice } from "../../support/createTestDevice";
import { ALIEN_ID, HEAT_ID, JAWS_ID } from "../../support/library";
import { readTitle, waitForEmptyOutbox } from "../../support/sync";

async function syncReview(device, titleId) {
  const title = await readTitle(titleId);
  await device.store.dispatch(saveReview({ title, stars: 4, text: "", hasSpoiler: false }));
  await waitForEmptyOutbox(device);
}

async function readReviewedTitleIds(user) {
  const reviews = await readAdminCollection("reviews", { userId: user.uid });
  return reviews.map((review) => review.titleId);
}

/** Returns a second device with the clientId of sourceDevice, as a restored Android backup has. */
async function createRestoredDevice(user, sourceDevice) {
  const device = await createTestDevice({ user });
  const owner = await readCachedValue(sourceDevice.services.database, "owner");
  await writeCachedValue(device.services.database, "owner", owner);
  await device.services.preferences.setItem("clientId", owner.clientId);
  await device.restart();
  return device;
}

test("an edit syncs after a device restored from a backup has used its sequence", async () => {
  const user = await createTestUser();
  const device = await createTestDevice({ user });
  await syncReview(device, JAWS_ID);
  await syncReview(await createRestoredDevice(user, device), ALIEN_ID);

  await syncReview(device, HEAT_ID);

  expect(await readReviewedTitleIds(user)).toEqual([JAWS_ID, ALIEN_ID, HEAT_ID]);
});

test("an edit syncs after the server's client document is deleted", async () => {
  const user = await createTestUser();
  const device = await createTestDevice({ user });
  await syncReview(device, ALIEN_ID);
  await adminFirestore.recursiveDelete(adminFirestore.collection(`users/${user.uid}/clients`));

  await syncReview(device, HEAT_ID);

  expect(await readReviewedTitleIds(user)).toEqual([ALIEN_ID, HEAT_ID]);
});

test("a queued mutation that the current schema rejects is refused, not retried", async () => {
  const user = await createTestUser();
  const device = await createTestDevice({ user });
  await device.setOnline(false);
  await insertMutation(device.services.database, user.uid, {
    id: "from-an-older-version",
    type: "deleteReview",
    titleId: "retired:1",
    createdAt: Date.now(),
  });
  await device.restart();

  await device.setOnline(true);
  await waitForEmptyOutbox(device);

  expect(selectRefusals(device.store.getState())).toMatchObject([{ code: "invalid-input" }]);
});
