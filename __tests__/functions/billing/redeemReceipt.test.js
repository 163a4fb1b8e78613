import { millisecondsInDay } from "date-fns/constants";
import { createFakeEntitlement } from "../../../dev/fakes/billing";
import { redeemReceipt } from "../../../functions/billing/redeemReceipt";
import { refusingReceiptVerifier } from "../../../functions/billing/refusingReceiptVerifier";
import { callHandler, createTestContext, createTestUser, readAdminDocument } from "../../support";
import { createServerUser } from "../../support/library";

const TOMORROW = Date.now() + millisecondsInDay;
const NEXT_MONTH = Date.now() + 30 * millisecondsInDay;

function redeemEntitlement(user, { receipt }, overrides) {
  const context = createTestContext(overrides);
  return callHandler(redeemReceipt, { context, user, input: { receipt } });
}

function readUser({ uid }) {
  return readAdminDocument(`users/${uid}`);
}

test("a verified receipt grants Pro until the verifier's expiry", async () => {
  const user = await createTestUser();
  const { receipt } = createFakeEntitlement({ expiresAt: TOMORROW });

  await user.call("redeemReceipt", { receipt, expiresAt: NEXT_MONTH });

  expect(await readUser(user)).toMatchObject({ isPro: true, proExpiresAt: TOMORROW });
});

test.each([
  { code: "receipt-invalid", receipt: "not a receipt" },
  { code: "receipt-expired", receipt: createFakeEntitlement({ expiresAt: 1 }).receipt },
  { code: "invalid-input", receipt: "x".repeat(100_001) },
])("a receipt refused as $code grants nothing", async ({ code, receipt }) => {
  const user = await createTestUser();

  await expect(user.call("redeemReceipt", { receipt })).rejects.toMatchObject({ code });

  expect(await readUser(user)).toMatchObject({ isPro: false });
});

test("the production verifier refuses the fake store's receipt", async () => {
  const request = redeemEntitlement(await createServerUser(), createFakeEntitlement(), {
    receiptVerifier: refusingReceiptVerifier,
  });

  await expect(request).rejects.toMatchObject({ code: "receipt-invalid" });
});

test("one receipt serves one of two accounts that redeem it in parallel", async () => {
  const users = await Promise.all([createServerUser(), createServerUser()]);
  const entitlement = createFakeEntitlement();

  const results = await Promise.allSettled(
    users.map((user) => redeemEntitlement(user, entitlement)),
  );

  expect(results.map(({ reason }) => reason?.code ?? "ok").sort()).toEqual([
    "ok",
    "receipt-in-use",
  ]);
});

test.each([
  { change: "a renewal extends Pro", first: TOMORROW, second: NEXT_MONTH, expected: NEXT_MONTH },
  {
    change: "an older receipt does not shorten Pro",
    first: NEXT_MONTH,
    second: TOMORROW,
    expected: NEXT_MONTH,
  },
  {
    change: "a subscription does not end Pro without expiry",
    first: null,
    second: TOMORROW,
    expected: null,
  },
])("$change", async ({ first, second, expected }) => {
  const user = await createServerUser();
  const purchaseId = `store/${user.uid}`;
  await redeemEntitlement(user, createFakeEntitlement({ purchaseId, expiresAt: first }));

  await redeemEntitlement(user, createFakeEntitlement({ purchaseId, expiresAt: second }));

  expect(await readUser(user)).toMatchObject({ proExpiresAt: expected });
});
