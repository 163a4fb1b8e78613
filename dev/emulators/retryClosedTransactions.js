// When a query loses a lock, the emulator closes its transaction with an INVALID_ARGUMENT that the
// Admin SDK does not retry. Importing this module reports it as contention, as Firestore does.
import { Firestore, GrpcStatus } from "firebase-admin/firestore";

const { runTransaction } = Firestore.prototype;

Firestore.prototype.runTransaction = function runEmulatorTransaction(update, options) {
  async function runUpdate(transaction) {
    try {
      return await update(transaction);
    } catch (error) {
      if (error.message.includes("Transaction is invalid or closed")) {
        error.code = GrpcStatus.ABORTED;
      }
      throw error;
    }
  }
  return runTransaction.call(this, runUpdate, options);
};
