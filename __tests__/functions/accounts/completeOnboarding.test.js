import { randomUUID } from "node:crypto";
import { completeOnboarding } from "../../../functions/accounts/completeOnboarding";
import {
  adminAuth,
  adminFirestore,
  callHandler,
  createTestClient,
  createTestUser,
  createTestUsers,
  readAdminCollection,
  readAdminDocument,
} from "../../support";

function buildInput(overrides) {
  return {
    username: randomUUID().slice(0, 8),
    displayName: "Ada Lovelace",
    avatarColor: "teal",
    country: "GB",
    genres: ["Horror", "Comedy"],
    services: ["netflix"],
    isLibraryPublic: true,
    timeZone: "Europe/London",
    ...overrides,
  };
}

async function onboardNewUser(overrides) {
  const user = await createTestUser({ isOnboarded: false });
  await user.call("completeOnboarding", buildInput(overrides));
  return user;
}

test("stores the answers in the user document", async () => {
  const user = await onboardNewUser({ country: "GB", services: ["netflix"] });

  expect(await readAdminDocument(`users/${user.uid}`)).toMatchObject({
    country: "GB",
    services: ["netflix"],
  });
});

test("creates a free account even when the input sets isPro", async () => {
  const user = await onboardNewUser({ isPro: true });

  expect(await readAdminDocument(`users/${user.uid}`)).toMatchObject({ isPro: false });
});

test("starts each chosen genre at weight 3", async () => {
  const user = await onboardNewUser({ genres: ["Horror", "Comedy"] });

  const { genreWeights } = await readAdminDocument(`tasteProfiles/${user.uid}`);
  expect(genreWeights).toEqual({ Horror: 3, Comedy: 3 });
});

test.each([
  [true, { want: "private", watched: "public", favorites: "public" }],
  [false, { want: "private", watched: "private", favorites: "private" }],
])(
  "creates the system lists for isLibraryPublic %p",
  async (isLibraryPublic, expectedVisibilities) => {
    const user = await onboardNewUser({ isLibraryPublic });

    const lists = await readAdminCollection("lists", { ownerId: user.uid });
    expect(Object.fromEntries(lists.map(({ kind, visibility }) => [kind, visibility]))).toEqual(
      expectedVisibilities,
    );
  },
);

test("refuses a username that differs from a taken one only by case", async () => {
  const { username } = await createTestUser();

  await expect(onboardNewUser({ username: username.toUpperCase() })).rejects.toMatchObject({
    code: "username-taken",
  });
});

test("gives a username to one of two concurrent requests", async () => {
  const users = await createTestUsers(2, { isOnboarded: false });
  const input = buildInput();

  await Promise.allSettled(users.map((user) => callHandler(completeOnboarding, { user, input })));

  expect(await readAdminCollection("profiles", { username: input.username })).toHaveLength(1);
});

test("changes nothing on a repeated call", async () => {
  const user = await onboardNewUser({ displayName: "First" });

  await user.call("completeOnboarding", buildInput({ displayName: "Second" }));

  expect(await readAdminDocument(`profiles/${user.uid}`)).toMatchObject({ displayName: "First" });
});

test.each([
  ["username", "ab"],
  ["username", "a".repeat(21)],
  ["username", "ada/lovelace"],
  ["username", "__ada__"],
  ["displayName", " "],
  ["country", "gb"],
  ["genres", []],
  ["timeZone", "Mars/Olympus"],
])("refuses %s %p", async (field, value) => {
  await expect(onboardNewUser({ [field]: value })).rejects.toMatchObject({
    code: "invalid-input",
    details: { field },
  });
});

test("refuses a signed-out caller", async () => {
  const request = createTestClient().call("completeOnboarding", buildInput());

  await expect(request).rejects.toMatchObject({ code: "unauthenticated" });
});

test("refuses a deleted user whose ID token has not expired", async () => {
  const user = await createTestUser({ isOnboarded: false });
  await adminAuth.deleteUser(user.uid);

  const request = callHandler(completeOnboarding, { user, input: buildInput() });

  await expect(request).rejects.toMatchObject({ code: "unauthenticated" });
});

test("refuses a user whose deletion is unfinished", async () => {
  const user = await createTestUser();
  await adminFirestore.doc(`users/${user.uid}`).delete();

  const request = user.call("completeOnboarding", buildInput());

  await expect(request).rejects.toMatchObject({ code: "account-not-found" });
});

test("does not publish the sign-in provider's photo", async () => {
  const user = await createTestUser({ isOnboarded: false });
  await adminAuth.updateUser(user.uid, { photoURL: "https://photos.example/ada.png" });

  await user.call("completeOnboarding", buildInput());

  expect(await readAdminDocument(`profiles/${user.uid}`)).toMatchObject({ avatarUrl: null });
});
