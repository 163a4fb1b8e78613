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
import { assertFails, assertSucceeds, createTestUsers } from "../../support";
import { grantAiConsent, sendPrompt } from "../../support/ai";

let owner;
let otherUser;

beforeAll(async () => {
  [owner, otherUser] = await createTestUsers(2);
  await sendPrompt(await grantAiConsent(owner), { requestId: "first" });
});

function getOwnerRequests({ firestore }) {
  return getDocs(query(collection(firestore, "aiRequests"), where("userId", "==", owner.uid)));
}

test("allows the owner to read a request", async () => {
  await assertSucceeds(getDoc(doc(owner.firestore, `aiRequests/${owner.uid}_first`)));
});

test("allows the owner to query their requests", async () => {
  await assertSucceeds(getOwnerRequests(owner));
});

test("denies another user's read of a request", async () => {
  await assertFails(getDoc(doc(otherUser.firestore, `aiRequests/${owner.uid}_first`)));
});

test("denies a query for another user's requests", async () => {
  await assertFails(getOwnerRequests(otherUser));
});

test("denies a client write of a request", async () => {
  await assertFails(
    setDoc(doc(owner.firestore, `aiRequests/${owner.uid}_second`), { userId: owner.uid }),
  );
});

test("denies a client reset of the request count", async () => {
  await assertFails(updateDoc(doc(owner.firestore, `usage/${owner.uid}`), { aiRequests: [] }));
});

test("denies a client deletion of the uncharged attempts", async () => {
  await assertFails(deleteDoc(doc(owner.firestore, `aiAttempts/${owner.uid}`)));
});

test("allows a user to give consent", async () => {
  await assertSucceeds(
    updateDoc(doc(otherUser.firestore, `users/${otherUser.uid}`), { hasAiConsent: true }),
  );
});

test("denies giving consent for another user", async () => {
  await assertFails(
    updateDoc(doc(owner.firestore, `users/${otherUser.uid}`), { hasAiConsent: true }),
  );
});
