import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from "firebase/firestore";
import { assertFails, createTestUser } from "../../support";
import { ALIEN_ID } from "../../support/library";

test.each([
  ["reading a neighbor shard", (firestore) => getDoc(doc(firestore, "neighborShards/0"))],
  ["listing the neighbor shards", (firestore) => getDocs(collection(firestore, "neighborShards"))],
  [
    "writing a neighbor shard",
    (firestore) => setDoc(doc(firestore, "neighborShards/0"), { payload: "[]" }),
  ],
  ["deleting a neighbor shard", (firestore) => deleteDoc(doc(firestore, "neighborShards/0"))],
])("denies %s", async (_, sendRequest) => {
  const user = await createTestUser();

  await assertFails(sendRequest(user.firestore));
});

test("allows reading similar titles through the callable", async () => {
  const user = await createTestUser();

  const { titles } = await user.call("getSimilarTitles", { titleId: ALIEN_ID });

  expect(titles).toHaveLength(12);
});
