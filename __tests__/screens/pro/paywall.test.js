import { fireEvent } from "@testing-library/react-native";
import { createFakeBillingService, createFakeEntitlement } from "../../../dev/fakes/billing";
import { setUsedCount } from "../../../dev/seed/setUsedCount";
import { unavailableBillingService } from "../../../services/billing";
import {
  adminFirestore,
  createTestContext,
  createTestUser,
  readAdminDocument,
  waitUntil,
} from "../../support";
import { pressButton } from "../../support/pressButton";
import { renderApp } from "../../support/renderApp";
import { createSocialFixtures } from "../../support/social";

const AD = { name: "Ad: Backrow Pro" };

async function renderPaywall(billing = createFakeBillingService()) {
  return renderApp({ user: await createTestUser(), path: "pro", billing });
}

async function completePurchase(app) {
  await pressButton(app, /^Get Pro/);
  await pressButton(app, "Done");
}

test("the benefits come from the limits table", async () => {
  const app = await renderPaywall();

  expect(await app.findByLabelText("AI requests a day. Free: 5. Pro: 50.")).toBeOnTheScreen();
});

test("the selected plan is the one purchased", async () => {
  const billing = createFakeBillingService();
  const app = await renderPaywall(billing);
  fireEvent.press(await app.findByRole("radio", { name: "Monthly, $3.99 a month" }));

  await pressButton(app, "Get Pro for $3.99 a month");

  await app.findByText("You're on Pro");
  expect(await billing.getEntitlement()).toMatchObject({ productId: "pro-monthly" });
});

test.each([
  { outcome: "cancelled", message: /You haven't been charged/ },
  { outcome: "failed", message: /didn't go through/ },
])("a $outcome purchase says so", async ({ outcome, message }) => {
  const app = await renderPaywall(createFakeBillingService({ outcomes: [outcome] }));

  await pressButton(app, /^Get Pro/);

  expect(await app.findByText(message)).toBeOnTheScreen();
});

test("a build without a billing vendor says that the store is unavailable", async () => {
  const app = await renderPaywall(unavailableBillingService);

  expect(await app.findByText("The store isn't available")).toBeOnTheScreen();
});

test("restore activates a purchase from another device", async () => {
  const app = await renderPaywall(
    createFakeBillingService({ restorableEntitlement: createFakeEntitlement() }),
  );

  await pressButton(app, "Restore purchase");

  expect(await app.findByText("You're on Pro")).toBeOnTheScreen();
});

test("restore without a purchase says so", async () => {
  const app = await renderPaywall();

  await pressButton(app, "Restore purchase");

  expect(await app.findByText(/no Pro purchase to restore/)).toBeOnTheScreen();
});

test("restore of another account's purchase says so", async () => {
  const restorableEntitlement = createFakeEntitlement();
  await (await createTestUser()).call("redeemReceipt", restorableEntitlement);
  const app = await renderPaywall(createFakeBillingService({ restorableEntitlement }));

  await pressButton(app, "Restore purchase");

  expect(await app.findByText(/belongs to another Backrow account/)).toBeOnTheScreen();
});

describe("a receipt that never reached the server", () => {
  let user;
  let app;

  beforeEach(async () => {
    user = await createTestUser();
    app = await renderApp({ user, path: "pro" });
    app.setFaults("redeemReceipt", ["dropRequest"]);
    await pressButton(app, /^Get Pro/);
    await app.findByText(/Your purchase went through/);
  });

  test("is redeemed at the next start", async () => {
    await app.restart();

    await waitUntil(async () => (await readAdminDocument(`users/${user.uid}`)).isPro);
  });

  test("cannot be paid for again after a failed restore", async () => {
    app.setFaults("redeemReceipt", ["dropRequest"]);

    await pressButton(app, "Restore purchase");

    await app.findByText("Needs connection");
    expect(app.getByRole("button", { name: /^Get Pro/ })).toBeDisabled();
  });
});

test("upgrading lifts a reached limit at once", async () => {
  const user = await createTestUser();
  await setUsedCount(createTestContext(), user, "aiRequests", 5);
  const app = await renderApp({ user, path: "ask" });
  await pressButton(app, "Upgrade to Pro");

  await completePurchase(app);

  expect(await app.findByText("45 of 50 left today")).toBeOnTheScreen();
});

describe("the ad in the feed", () => {
  async function renderFeed(user) {
    const { addEvent, addFollow } = createSocialFixtures();
    const friend = await createTestUser();
    await addEvent(friend);
    await addFollow(user, friend);
    return renderApp({ user, path: "feed" });
  }

  test("disappears on upgrading", async () => {
    const app = await renderFeed(await createTestUser());
    await pressButton(app, AD.name);

    await completePurchase(app);

    await app.findByRole("header", { name: "Feed" });
    expect(app.queryByRole("button", AD)).not.toBeOnTheScreen();
  });

  test("returns when Pro expires", async () => {
    const user = await createTestUser({ isPro: true });
    const app = await renderFeed(user);
    await app.findByRole("header", { name: "Feed" });

    await adminFirestore.doc(`users/${user.uid}`).update({ proExpiresAt: Date.now() });

    expect(await app.findByRole("button", AD)).toBeOnTheScreen();
  });
});
