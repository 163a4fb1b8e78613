import { playHaptic } from "../services/haptics";
import { usePurchaseProMutation, useRestoreProMutation } from "../store/billingApi";

function playResultHaptic({ error }) {
  if (error?.code !== "purchase-cancelled") {
    playHaptic(error ? "error" : "success");
  }
}

/** Returns the purchase and restore actions, and the error of whichever ran last. */
export function useProPurchase() {
  const [startPurchase, purchase] = usePurchaseProMutation();
  const [startRestore, restore] = useRestoreProMutation();

  async function purchaseProduct(productId) {
    restore.reset();
    playResultHaptic(await startPurchase(productId));
  }

  async function restorePurchase() {
    playResultHaptic(await startRestore());
  }

  return {
    purchaseProduct,
    restorePurchase,
    // After success the offer stays until the user document arrives.
    isPurchasing: purchase.isLoading || purchase.isSuccess,
    isRestoring: restore.isLoading || restore.isSuccess,
    isUnconfirmed: purchase.error?.code === "purchase-unconfirmed",
    error: restore.error ?? purchase.error,
  };
}
