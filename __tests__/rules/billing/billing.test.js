import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { adminFirestore, assertFails, assertSucceeds, createTestUser } from "../../support";

function getUserReference({ firestore, uid }) {
  return doc(firestore, "users", uid);
}

test("allows the owner to read their entitlement", async () => {
  await assertSucceeds(getDoc(getUserReference(await createTestUser({ isPro: true }))));
});

test.each([{ isPro: true }, { isPro: true, country: "GB" }])(
  "denies the client update %j",
  async (fields) => {
    await assertFails(updateDoc(getUserReference(await createTestUser()), fields));
  },
);

test("denies a Pro user's removal of proExpiresAt", async () => {
  const user = await createTestUser({ isPro: true });

  await assertFails(updateDoc(getUserReference(user), { proExpiresAt: null }));
});

test("denies the creation of a user document before onboarding", async () => {
  const user = await createTestUser({ isOnboarded: false });

  await assertFails(setDoc(getUserReference(user), { isPro: true, proExpiresAt: null }));
});

test("denies a query for the user's own purchases", async () => {
  const { firestore, uid } = await createTestUser();

  await assertFails(getDocs(query(collection(firestore, "purchases"), where("userId", "==", uid))));
});

test("denies the deletion of a purchase, which would free its receipt", async () => {
  const { firestore, uid } = await createTestUser();
  const purchase = await adminFirestore.collection("purchases").add({ userId: uid });

  await assertFails(deleteDoc(doc(firestore, purchase.path)));
});
