import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from "firebase/firestore";
import { assertFails, assertSucceeds, createTestClient, createTestUser } from "../../support";
import { ALIEN_ID, applyMutations } from "../../support/library";

const clients = {};

beforeAll(async () => {
  clients.publicUser = await createTestUser();
  clients.privateUser = await createTestUser({ isLibraryPublic: false });
  clients.stranger = await createTestUser();
  clients.signedOut = createTestClient();
  const mutations = [
    { type: "swipe", titleId: ALIEN_ID, action: "watched", localDate: "2026-05-01" },
    { type: "saveReview", titleId: ALIEN_ID, stars: 4, text: "", hasSpoiler: false },
  ];
  await applyMutations(clients.publicUser, mutations);
  await applyMutations(clients.privateUser, mutations);
});

function getReference(reader, collectionId, owner) {
  const suffix = collectionId === "watchEntries" ? "_2026-05-01" : "";
  return doc(clients[reader].firestore, collectionId, `${clients[owner].uid}_${ALIEN_ID}${suffix}`);
}

function buildQuery(reader, collectionId, owner) {
  return query(
    collection(clients[reader].firestore, collectionId),
    where("userId", "==", clients[owner].uid),
  );
}

describe.each([
  ["privateUser", "watchEntries", "privateUser"],
  ["stranger", "watchEntries", "publicUser"],
  ["stranger", "reviews", "publicUser"],
  ["publicUser", "swipes", "publicUser"],
])("allows %s the %s of %s", (...target) => {
  test("as a document", async () => {
    await assertSucceeds(getDoc(getReference(...target)));
  });

  test("as a query", async () => {
    await assertSucceeds(getDocs(buildQuery(...target)));
  });
});

describe.each([
  ["stranger", "watchEntries", "privateUser"],
  ["signedOut", "watchEntries", "publicUser"],
  ["signedOut", "reviews", "publicUser"],
  ["stranger", "swipes", "publicUser"],
  ["signedOut", "swipes", "publicUser"],
])("denies %s the %s of %s", (...target) => {
  test("as a document", async () => {
    await assertFails(getDoc(getReference(...target)));
  });

  test("as a query", async () => {
    await assertFails(getDocs(buildQuery(...target)));
  });
});

describe.each(["watchEntries", "reviews", "swipes"])("%s", (collectionId) => {
  test.each(["publicUser", "stranger"])("denies a direct update by %s", async (writer) => {
    await assertFails(
      updateDoc(getReference(writer, collectionId, "publicUser"), { titleId: "tvm:1" }),
    );
  });

  test("denies a deletion by a stranger", async () => {
    await assertFails(deleteDoc(getReference("stranger", collectionId, "publicUser")));
  });
});

describe("sync bookkeeping", () => {
  const readCollection = (reader, collectionId) =>
    getDocs(collection(clients[reader].firestore, "users", clients.publicUser.uid, collectionId));

  test("allows the owner their tombstones", async () => {
    await assertSucceeds(readCollection("publicUser", "tombstones"));
  });

  test("denies a stranger the tombstones", async () => {
    await assertFails(readCollection("stranger", "tombstones"));
  });

  test("denies even the owner the client sequences", async () => {
    await assertFails(readCollection("publicUser", "clients"));
  });
});
