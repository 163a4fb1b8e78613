import {
  collection,
  collectionGroup,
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
  adminFirestore,
  assertFails,
  assertSucceeds,
  createTestClient,
  createTestUsers,
} from "../../support";
import { ALIEN_ID, applyMutations, createCustomList } from "../../support/library";

const clients = {};
const listIds = {};

beforeAll(async () => {
  const [owner, member, formerMember, follower, stranger] = await createTestUsers(5);
  Object.assign(clients, {
    owner,
    member,
    formerMember,
    follower,
    stranger,
    signedOut: createTestClient(),
  });
  const titleIds = [ALIEN_ID];
  listIds.private = await createCustomList(owner, { visibility: "private", titleIds });
  listIds.public = await createCustomList(owner, { visibility: "public", titleIds });
  listIds.collaborative = await createCustomList(owner, {
    members: [member, formerMember],
    titleIds,
  });
  await applyMutations(formerMember, [{ type: "leaveList", listId: listIds.collaborative }]);
  await adminFirestore
    .doc(`follows/${follower.uid}_${owner.uid}`)
    .set({ followerId: follower.uid, followeeId: owner.uid, createdAt: new Date() });
});

const ROLES = ["owner", "member", "formerMember", "follower", "stranger", "signedOut"];
const READERS_BY_VISIBILITY = {
  private: ["owner"],
  collaborative: ["owner", "member"],
  public: ["owner", "member", "formerMember", "follower", "stranger"],
};

const READS = {
  list: (firestore, listId) => getDoc(doc(firestore, "lists", listId)),
  item: (firestore, listId) => getDoc(doc(firestore, "lists", listId, "items", ALIEN_ID)),
  "item query": (firestore, listId) => getDocs(collection(firestore, "lists", listId, "items")),
};

describe.each(Object.entries(READERS_BY_VISIBILITY))("a %s list", (visibility, readers) => {
  describe.each(Object.entries(READS))("%s", (_, readTarget) => {
    test.each(readers)("allows %s", async (role) => {
      await assertSucceeds(readTarget(clients[role].firestore, listIds[visibility]));
    });

    test.each(ROLES.filter((role) => !readers.includes(role)))("denies %s", async (role) => {
      await assertFails(readTarget(clients[role].firestore, listIds[visibility]));
    });
  });
});

describe("queries", () => {
  const queryLists = (role, ...filters) =>
    getDocs(query(collection(clients[role].firestore, "lists"), ...filters));
  const queryOwnerItems = (role) =>
    getDocs(
      query(
        collectionGroup(clients[role].firestore, "items"),
        where("ownerId", "==", clients.owner.uid),
      ),
    );

  test("allows a user's own memberships", async () => {
    await assertSucceeds(
      queryLists("member", where("memberIds", "array-contains", clients.member.uid)),
    );
  });

  test("denies another user's memberships", async () => {
    await assertFails(
      queryLists("member", where("memberIds", "array-contains", clients.owner.uid)),
    );
  });

  test("allows another user's public lists", async () => {
    await assertSucceeds(
      queryLists(
        "stranger",
        where("ownerId", "==", clients.owner.uid),
        where("visibility", "==", "public"),
      ),
    );
  });

  test("denies all of another user's lists", async () => {
    await assertFails(queryLists("follower", where("ownerId", "==", clients.owner.uid)));
  });

  test("allows the owner the items of all their lists", async () => {
    await assertSucceeds(queryOwnerItems("owner"));
  });

  test.each(ROLES.slice(1))("denies %s the items of all the owner's lists", async (role) => {
    await assertFails(queryOwnerItems(role));
  });
});

describe.each(["owner", "member", "stranger"])("writes by %s", (role) => {
  const getReference = (...path) =>
    doc(clients[role].firestore, "lists", listIds.collaborative, ...path);

  test("denies a change to memberIds", async () => {
    await assertFails(updateDoc(getReference(), { memberIds: [clients[role].uid] }));
  });

  test("denies a direct item write", async () => {
    await assertFails(
      setDoc(getReference("items", "tvm:1"), { titleId: "tvm:1", ownerId: clients[role].uid }),
    );
  });

  test("denies a direct deletion", async () => {
    await assertFails(deleteDoc(getReference()));
  });
});
