import { attempt } from "es-toolkit";
import { z } from "zod";

const purchaseSchema = z.object({
  purchaseId: z.string(),
  productId: z.string(),
  expiresAt: z.number().nullable(),
});

/** Accepts the receipts of the fake BillingService, which are the purchase as JSON. */
export function createFakeReceiptVerifier() {
  return {
    async verifyReceipt(receipt) {
      const [, purchase] = attempt(() => purchaseSchema.parse(JSON.parse(receipt)));
      return purchase;
    },
  };
}
