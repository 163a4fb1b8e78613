import { extendsEntitlement } from "@backrow/domain/entitlements";
import { AppError } from "@backrow/domain/errors";
import { callFunction } from "./callFunction";

function redeemEntitlement(firebase, { receipt }) {
  return callFunction(firebase, "redeemReceipt", { receipt });
}

export async function purchasePro({ firebase, billing }, productId) {
  const entitlement = await billing.purchasePro(productId);
  try {
    await redeemEntitlement(firebase, entitlement);
  } catch (error) {
    // The store has charged the user, so a transient failure must not read as a failed purchase.
    const isRefusal = error.code.startsWith("receipt-");
    throw isRefusal ? error : new AppError("purchase-unconfirmed", error.message);
  }
}

export async function restorePro({ firebase, billing }) {
  const entitlement = await billing.restore();
  if (!entitlement) {
    throw new AppError("purchase-not-found", "billing.restore() returned no entitlement");
  }
  await redeemEntitlement(firebase, entitlement);
}

/** Redeems a renewal, or a purchase whose receipt never reached the server. */
export async function syncEntitlement({ firebase, billing }, user) {
  const entitlement = await billing.getEntitlement();
  if (entitlement && extendsEntitlement(user, entitlement.expiresAt)) {
    await redeemEntitlement(firebase, entitlement);
  }
}
