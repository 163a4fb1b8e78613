import { extendsEntitlement } from "@backrow/domain/entitlements";
import { AppError } from "@backrow/domain/errors";
import { readCachedValue, writeCachedValue } from "./cache";
import { callFunction } from "./callFunction";

const HAS_STARTED_PURCHASE_KEY = "hasStartedPurchase";

function redeemEntitlement(firebase, { receipt }) {
  return callFunction(firebase, "redeemReceipt", { receipt });
}

export async function purchasePro({ firebase, billing, database }, productId) {
  await writeCachedValue(database, HAS_STARTED_PURCHASE_KEY, true);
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
export async function syncEntitlement({ firebase, billing, database }, user) {
  // The store account belongs to the phone, so its entitlement can be another user's purchase.
  if (!user.isPro && !(await readCachedValue(database, HAS_STARTED_PURCHASE_KEY))) {
    return;
  }
  const entitlement = await billing.getEntitlement();
  if (entitlement && extendsEntitlement(user, entitlement.expiresAt)) {
    await redeemEntitlement(firebase, entitlement);
  }
}
