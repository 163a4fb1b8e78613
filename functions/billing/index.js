import { z } from "zod";
import { defineCallable } from "../common/callable.js";
import { redeemReceipt } from "./redeemReceipt.js";

const MAX_RECEIPT_LENGTH = 100_000;

export function createBillingFunctions(context) {
  return {
    redeemReceipt: defineCallable(context, {
      schema: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
      handler: redeemReceipt,
    }),
  };
}
