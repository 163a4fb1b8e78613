import { GrpcStatus } from "firebase-admin/firestore";
import { adminFirestore } from "../../support";

test("a transaction that the emulator closed runs again", async () => {
  const error = new Error("3 INVALID_ARGUMENT: Transaction is invalid or closed.");
  error.code = GrpcStatus.INVALID_ARGUMENT;
  const update = jest.fn().mockRejectedValueOnce(error).mockResolvedValue("committed");

  await expect(adminFirestore.runTransaction(update)).resolves.toBe("committed");
});
