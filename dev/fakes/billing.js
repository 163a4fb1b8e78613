import { AppError } from "@backrow/domain/errors";
import { nanoid } from "@reduxjs/toolkit";
import { addMonths } from "date-fns/addMonths";

const PRODUCTS = [
  { id: "pro-yearly", period: "year", price: 29.99, currency: "USD" },
  { id: "pro-monthly", period: "month", price: 3.99, currency: "USD" },
];

const MONTH_COUNTS = { "pro-yearly": 12, "pro-monthly": 1 };

/** Returns an entitlement whose receipt the fake verifier accepts. */
export function createFakeEntitlement({
  productId = "pro-monthly",
  purchaseId = nanoid(),
  expiresAt = addMonths(Date.now(), MONTH_COUNTS[productId]).getTime(),
} = {}) {
  return { productId, expiresAt, receipt: JSON.stringify({ purchaseId, productId, expiresAt }) };
}

/**
 * Returns a BillingService whose purchases end as `outcomes` lists ("success", "cancelled" or
 * "failed") and succeed after that. restorableEntitlement is a purchase made on another device.
 */
export function createFakeBillingService({ outcomes = [], restorableEntitlement = null } = {}) {
  const remainingOutcomes = [...outcomes];
  let entitlement = null;

  return {
    getProducts: async () => PRODUCTS,

    async purchasePro(productId) {
      const outcome = remainingOutcomes.shift() ?? "success";
      if (outcome !== "success") {
        throw new AppError(`purchase-${outcome}`, `The outcome for ${productId} is "${outcome}"`);
      }
      entitlement = createFakeEntitlement({ productId });
      return entitlement;
    },

    async restore() {
      entitlement ??= restorableEntitlement;
      return entitlement;
    },

    getEntitlement: async () => entitlement,
  };
}
