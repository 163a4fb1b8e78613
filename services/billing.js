import { AppError } from "@backrow/domain/errors";

async function rejectAsUnavailable() {
  throw new AppError("store-unavailable", "No billing vendor is configured");
}

/**
 * The BillingService of a build without a billing vendor. Every implementation provides:
 *
 * - `getProducts()`: `[{ id, period: "month" | "year", price, currency }]`.
 * - `purchasePro(productId)`: the new entitlement. Rejects with "purchase-cancelled" or
 *   "purchase-failed".
 * - `restore()`: the store account's active entitlement, or null. Can show the store's sign-in.
 * - `getEntitlement()`: the active entitlement known on this device, or null. Shows nothing.
 *
 * An entitlement is `{ productId, expiresAt, receipt }`. The first three methods reject with
 * "store-unavailable" when the store cannot be used.
 */
export const unavailableBillingService = {
  getProducts: rejectAsUnavailable,
  purchasePro: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => null,
};
