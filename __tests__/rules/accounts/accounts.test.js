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
import {
  assertFails,
  assertSucceeds,
  createTestClient,
  createTestUser,
  createTestUsers,
} from "../../support";

let owner;
let otherUser;

beforeAll(async () => {
  [owner, otherUser] = await createTestUsers(2);
});

/** Returns the owner's document in collectionId, as client addresses it. */
function getOwnerDocument(client, collectionId) {
  return doc(client.firestore, collectionId, owner.uid);
}

describe.each(["users", "usage", "tasteProfiles"])("private collection %s", (collectionId) => {
  test("allows the owner's read", async () => {
    await assertSucceeds(getDoc(getOwnerDocument(owner, collectionId)));
  });

  test("denies another user's read", async () => {
    await assertFails(getDoc(getOwnerDocument(otherUser, collectionId)));
  });

  test("denies a query", async () => {
    await assertFails(getDocs(collection(owner.firestore, collectionId)));
  });
});

describe.each(["users", "profiles", "usage", "tasteProfiles"])("lifetime of %s", (collectionId) => {
  test("denies creation by a user who has not onboarded", async () => {
    const user = await createTestUser({ isOnboarded: false });

    await assertFails(setDoc(doc(user.firestore, collectionId, user.uid), { country: "US" }));
  });

  test("denies deletion by the owner", async () => {
    await assertFails(deleteDoc(getOwnerDocument(owner, collectionId)));
  });
});

describe("updates", () => {
  test.each([
    ["users", { country: "GB" }],
    ["users", { genres: ["Horror"] }],
    ["users", { services: [] }],
    ["users", { "notifications.invites": false }],
    ["users", { hasAiConsent: true }],
    ["profiles", { displayName: "Ada" }],
    ["profiles", { avatarColor: "teal" }],
  ])("allows the owner's update of %s with %j", async (collectionId, fields) => {
    await assertSucceeds(updateDoc(getOwnerDocument(owner, collectionId), fields));
  });

  test.each([
    ["users", { isPro: true }],
    ["users", { proExpiresAt: 4102444800000 }],
    ["users", { timeZone: "Pacific/Kiritimati" }],
    ["users", { role: "admin" }],
    ["users", { country: "England" }],
    ["users", { genres: [] }],
    ["users", { "notifications.invites": "yes" }],
    ["profiles", { username: "renamed" }],
    ["profiles", { displayName: " " }],
    ["profiles", { displayName: "a".repeat(41) }],
    ["profiles", { avatarColor: "gold" }],
    ["profiles", { avatarUrl: "https://example.com/photo.png" }],
    ["usage", { swipes: [] }],
    ["tasteProfiles", { "genreWeights.Horror": 20 }],
  ])("denies the owner's update of %s with %j", async (collectionId, fields) => {
    await assertFails(updateDoc(getOwnerDocument(owner, collectionId), fields));
  });

  test.each([
    ["users", { country: "FR" }],
    ["profiles", { displayName: "Eve" }],
  ])("denies another user's update of %s", async (collectionId, fields) => {
    await assertFails(updateDoc(getOwnerDocument(otherUser, collectionId), fields));
  });
});

describe("profiles", () => {
  test("allows another user's read", async () => {
    await assertSucceeds(getDoc(getOwnerDocument(otherUser, "profiles")));
  });

  test("allows a query by username", async () => {
    const profiles = collection(otherUser.firestore, "profiles");

    await assertSucceeds(getDocs(query(profiles, where("username", "==", owner.username))));
  });

  test("denies a signed-out read", async () => {
    await assertFails(getDoc(getOwnerDocument(createTestClient(), "profiles")));
  });
});

describe("usernames", () => {
  test("allows a lookup during onboarding", async () => {
    const user = await createTestUser({ isOnboarded: false });

    await assertSucceeds(getDoc(doc(user.firestore, "usernames", owner.username)));
  });

  test("denies a signed-out lookup", async () => {
    await assertFails(getDoc(doc(createTestClient().firestore, "usernames", owner.username)));
  });

  test("denies a query", async () => {
    await assertFails(getDocs(collection(owner.firestore, "usernames")));
  });

  test("denies a client's reservation", async () => {
    await assertFails(setDoc(doc(owner.firestore, "usernames", "spare"), { userId: owner.uid }));
  });

  test("denies deletion by the owner", async () => {
    await assertFails(deleteDoc(doc(owner.firestore, "usernames", owner.username)));
  });
});
