import { createFakeBillingService, createFakeEntitlement } from "../../../dev/fakes/billing";
import { syncEntitlement } from "../../../services/purchases";
import { adminFirestore, createTestUser, readAdminDocument } from "../../support";
import { createTestDevice } from "../../support/createTestDevice";

/** Syncs on a phone whose store account holds entitlement, and returns the user document. */
async function syncOnDevice(user, entitlement) {
  const billing = { ...createFakeBillingService(), getEntitlement: async () => entitlement };
  const { services } = await createTestDevice({ user, billing });
  await syncEntitlement(services, await readAdminDocument(`users/${user.uid}`));
  return readAdminDocument(`users/${user.uid}`);
}

test("redeems the renewal of a lapsed subscription", async () => {
  const user = await createTestUser();
  await adminFirestore.doc(`users/${user.uid}`).update({ isPro: true, proExpiresAt: Date.now() });
  const renewal = createFakeEntitlement();

  expect(await syncOnDevice(user, renewal)).toMatchObject({ proExpiresAt: renewal.expiresAt });
});

test("does not claim a purchase that another account made on the phone", async () => {
  const user = await createTestUser();

  expect(await syncOnDevice(user, createFakeEntitlement())).toMatchObject({ isPro: false });
});
