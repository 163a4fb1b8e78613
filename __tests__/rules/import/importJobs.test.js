import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { assertFails, assertSucceeds, createTestClient, createTestUsers } from "../../support";
import { uploadFile } from "../../support/imports";

let owner;
let otherUser;
let jobPath;

beforeAll(async () => {
  [owner, otherUser] = await createTestUsers(2);
  jobPath = `importJobs/${await uploadFile(owner, ["Title,Date", "Heat,2024-01-31"])}`;
});

function listOwnerJobs({ firestore }) {
  const jobs = collection(firestore, "importJobs");
  return getDocs(query(jobs, where("userId", "==", owner.uid), orderBy("createdAt", "desc")));
}

describe.each([
  ["a job", ""],
  ["a job's chunk", "/chunks/1_matched_0"],
])("%s", (_, pathSuffix) => {
  const getReference = ({ firestore }) => doc(firestore, jobPath + pathSuffix);

  test("allows the owner to read", async () => {
    await assertSucceeds(getDoc(getReference(owner)));
  });

  test("denies a read by another user", async () => {
    await assertFails(getDoc(getReference(otherUser)));
  });

  test("denies a read when signed out", async () => {
    await assertFails(getDoc(getReference(createTestClient())));
  });

  test("denies an update by the owner", async () => {
    await assertFails(updateDoc(getReference(owner), { revision: 2 }));
  });

  test("denies a delete by the owner", async () => {
    await assertFails(deleteDoc(getReference(owner)));
  });
});

test("allows a user to list their own jobs", async () => {
  await assertSucceeds(listOwnerJobs(owner));
});

test("denies listing another user's jobs", async () => {
  await assertFails(listOwnerJobs(otherUser));
});

test("denies listing the chunks of another user's job", async () => {
  await assertFails(getDocs(collection(otherUser.firestore, `${jobPath}/chunks`)));
});

test("denies creating a job", async () => {
  await assertFails(setDoc(doc(owner.firestore, "importJobs", owner.uid), { userId: owner.uid }));
});
