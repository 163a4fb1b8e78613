/**
 * The receipt verifier of a deployment without a billing vendor.
 *
 * `verifyReceipt(receipt)` resolves to `{ purchaseId, productId, expiresAt }`, or to null when the
 * store does not confirm the receipt. purchaseId stays the same across renewals, and expiresAt is
 * null for a purchase that does not expire.
 */
export const refusingReceiptVerifier = {
  verifyReceipt: async () => null,
};
