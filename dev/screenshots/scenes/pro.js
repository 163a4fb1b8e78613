import { applyMutations } from "../../seed/applyMutations.js";

/** Makes the next call of a BillingService method in the page reject with code. */
function failNextBillingCall(page, methodName, code) {
  return page.evaluate(
    (failure) => {
      const { billing } = globalThis.devServices;
      const originalMethod = billing[failure.methodName];
      billing[failure.methodName] = async () => {
        billing[failure.methodName] = originalMethod;
        throw Object.assign(new Error(failure.code), failure);
      };
    },
    { methodName, code },
  );
}

export const scenes = {
  paywall: {
    user: {},
    path: "/pro",
    async run({ page, capture, press, waitForText }) {
      await waitForText("Restore purchase");
      await capture("paywall");
      await failNextBillingCall(page, "purchasePro", "purchase-cancelled");
      await press(/^Get Pro/);
      await waitForText("Purchase cancelled");
      await capture("paywall-cancelled");
      await failNextBillingCall(page, "purchasePro", "purchase-failed");
      await press(/^Get Pro/);
      await waitForText("didn't go through");
      await capture("paywall-failed");
      await press(/^Get Pro/);
      await waitForText("You're on Pro");
      await capture("paywall-active");
    },
  },
  "pro-lapsed": {
    user: {},
    path: "/lists",
    async setup({ context, user }) {
      const mutations = ["Heists", "Westerns", "Musicals"].map((name) => ({
        type: "createList",
        listId: `${user.uid}_${name}`,
        name,
        visibility: "private",
      }));
      await applyMutations(context, user.uid, mutations);
      await context.firestore
        .doc(`users/${user.uid}`)
        .update({ isPro: true, proExpiresAt: context.getNow() });
    },
    async run({ page, capture, press, waitForText }) {
      await waitForText("Heists");
      await press("New list");
      await waitForText("3 of 3 used");
      await capture("upgrade-sheet");
      await failNextBillingCall(page, "getProducts", "store-unavailable");
      await press("Upgrade to Pro");
      await waitForText("The store isn't available");
      await capture("paywall-unavailable");
    },
  },
};
