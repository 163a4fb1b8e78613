import { range } from "es-toolkit";
import { doc, serverTimestamp, setDoc } from "firebase/firestore";
import { createFakeEntitlement } from "../../../dev/fakes/billing";
import { writeInBatches } from "../../../functions/common/documents";
import {
  MAX_SIGN_IN_AGE_SECONDS,
  deleteAccountData,
} from "../../../functions/deletion/deleteAccountData";
import {
  adminFirestore,
  assertFails,
  callHandler,
  createTestUser,
  createTestUsers,
  readAdminCollection,
  readAdminDocument,
} from "../../support";
import { ALIEN_ID, applyMutations, createCustomList } from "../../support/library";

const REVIEW = { type: "saveReview", titleId: ALIEN_ID, stars: 4, text: "", hasSpoiler: false };

test("refuses a sign-in older than five minutes and keeps the account", async () => {
  const user = await createTestUser();
  const token = { auth_time: Math.floor(Date.now() / 1000) - MAX_SIGN_IN_AGE_SECONDS - 1 };

  const request = callHandler(deleteAccountData, { user, token });

  await expect(request).rejects.toMatchObject({ code: "recent-sign-in-required" });
  expect(await readAdminDocument(`users/${user.uid}`)).not.toBeNull();
});

test("finishes a deletion that was interrupted after its first step", async () => {
  const user = await createTestUser();
  await applyMutations(user, [REVIEW]);
  await adminFirestore.doc(`users/${user.uid}`).delete();

  await user.call("deleteAccountData");

  expect(await readAdminCollection("reviews", { userId: user.uid })).toEqual([]);
});

test("a repeated deletion leaves the username with its new owner", async () => {
  const user = await createTestUser();
  await user.call("deleteAccountData");
  const newOwner = await createTestUser({ username: user.username });

  await user.call("deleteAccountData");

  expect(await readAdminDocument(`usernames/${user.username}`)).toMatchObject({
    userId: newOwner.uid,
  });
});

test("a deleted account's purchase can be restored on a new account", async () => {
  const [user, newUser] = await createTestUsers(2);
  const { receipt } = createFakeEntitlement();
  await user.call("redeemReceipt", { receipt });
  await user.call("deleteAccountData");

  await newUser.call("redeemReceipt", { receipt });

  expect(await readAdminDocument(`users/${newUser.uid}`)).toMatchObject({ isPro: true });
});

test("removes the author from more than one page of items", async () => {
  const [user, owner] = await createTestUsers(2);
  const itemsPath = `lists/${await createCustomList(owner, { members: [user] })}/items`;
  await writeInBatches(adminFirestore, range(101), (batch, index) =>
    batch.set(adminFirestore.doc(`${itemsPath}/tvm:${index}`), { addedBy: user.uid }),
  );

  await user.call("deleteAccountData");

  expect(await readAdminCollection(itemsPath, { addedBy: null })).toHaveLength(101);
});

test("deletes an item whose list is already gone", async () => {
  const user = await createTestUser();
  const itemPath = `lists/${user.uid}_deleted/items/${ALIEN_ID}`;
  await adminFirestore.doc(itemPath).set({ ownerId: user.uid });

  await user.call("deleteAccountData");

  expect(await readAdminDocument(itemPath)).toBeNull();
});

describe("a phone that is still signed in", () => {
  test("cannot sync its outbox", async () => {
    const user = await createTestUser();
    await user.call("deleteAccountData");

    const request = user.call("syncMutations", {
      clientId: "second-phone",
      mutations: [{ sequence: 1, createdAt: Date.now(), ...REVIEW }],
    });

    await expect(request).rejects.toMatchObject({ code: "account-not-found" });
  });

  test("cannot write a follow", async () => {
    const [user, followee] = await createTestUsers(2);
    await user.call("deleteAccountData");

    const write = setDoc(doc(user.firestore, `follows/${user.uid}_${followee.uid}`), {
      followerId: user.uid,
      followeeId: followee.uid,
      createdAt: serverTimestamp(),
    });

    await assertFails(write);
  });
});
