import { createHash } from "node:crypto";
import { AppError } from "@backrow/domain/errors";
import { extendsEntitlement } from "@backrow/domain/entitlements";
import { assertAccountExists } from "../common/callable.js";
import { getDocument } from "../common/documents.js";

/** A store's purchase id can contain characters that a document id cannot. */
function getPurchasePath(purchaseId) {
  return `purchases/${createHash("sha256").update(purchaseId).digest("hex")}`;
}

/** Verifies input.receipt, binds its purchase to the caller and extends the caller's entitlement. */
export async function redeemReceipt({ firestore, receiptVerifier, getNow }, { userId, input }) {
  const verifiedPurchase = await receiptVerifier.verifyReceipt(input.receipt);
  if (!verifiedPurchase) {
    throw new AppError("receipt-invalid", "The verifier refused the receipt");
  }
  const { purchaseId, productId, expiresAt } = verifiedPurchase;
  if (expiresAt !== null && expiresAt <= getNow()) {
    throw new AppError("receipt-expired", `The receipt's expiresAt, ${expiresAt}, has passed`);
  }

  const userRef = firestore.doc(`users/${userId}`);
  const purchaseRef = firestore.doc(getPurchasePath(purchaseId));
  await firestore.runTransaction(async (transaction) => {
    const [user, purchase] = (await transaction.getAll(userRef, purchaseRef)).map(getDocument);
    assertAccountExists(user, userId);
    if (purchase && purchase.userId !== userId) {
      throw new AppError("receipt-in-use", `${purchaseRef.path} belongs to another user`);
    }
    transaction.set(purchaseRef, { userId, productId, expiresAt, verifiedAt: getNow() });
    if (extendsEntitlement(user, expiresAt)) {
      transaction.update(userRef, { isPro: true, proExpiresAt: expiresAt });
    }
  });
}
