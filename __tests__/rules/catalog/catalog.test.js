import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
} from "firebase/firestore";
import { assertFails, assertSucceeds, createTestClient, createTestUser } from "../../support";

let user;

beforeAll(async () => {
  user = await createTestUser();
});

describe.each([
  ["titles", "tvm:169"],
  ["availability", "tvm:169_US"],
])("%s", (collectionId, id) => {
  test("allows a signed-in user to read a document", async () => {
    await assertSucceeds(getDoc(doc(user.firestore, collectionId, id)));
  });

  test("allows a signed-in user to query", async () => {
    await assertSucceeds(getDocs(query(collection(user.firestore, collectionId), limit(1))));
  });

  test("denies a signed-out read", async () => {
    await assertFails(getDoc(doc(createTestClient().firestore, collectionId, id)));
  });

  test("denies a client create", async () => {
    await assertFails(setDoc(doc(user.firestore, collectionId, "new"), { name: "New" }));
  });

  test("denies a client update", async () => {
    await assertFails(setDoc(doc(user.firestore, collectionId, id), { name: "Changed" }));
  });

  test("denies a client delete", async () => {
    await assertFails(deleteDoc(doc(user.firestore, collectionId, id)));
  });
});

describe.each(["catalogState", "catalogShards", "catalogLookups", "users/{uid}/budgets"])(
  "%s",
  (pathTemplate) => {
    function getCollection() {
      return collection(user.firestore, pathTemplate.replace("{uid}", user.uid));
    }

    test("denies a client read", async () => {
      await assertFails(getDoc(doc(getCollection(), "omdb")));
    });

    test("denies a client query", async () => {
      await assertFails(getDocs(getCollection()));
    });

    test("denies a client write", async () => {
      await assertFails(setDoc(doc(getCollection(), "omdb"), { usedCount: 0 }));
    });
  },
);
