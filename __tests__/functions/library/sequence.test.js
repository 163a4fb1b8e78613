import { syncMutations } from "../../../functions/library/syncMutations";
import { callHandler, readAdminDocument } from "../../support";
import {
  ALIEN_ID,
  HEAT_ID,
  createCustomList,
  createServerUser,
  readListTitleIds,
} from "../../support/library";

function buildSwipe(sequence, titleId) {
  return {
    sequence,
    createdAt: Date.now(),
    type: "swipe",
    titleId,
    action: "watchlist",
    localDate: "2027-01-08",
  };
}

function sendBatch(user, mutations) {
  return callHandler(syncMutations, {
    user,
    input: { clientId: "phone", mutations, hasMore: false },
  });
}

test("applies a replayed batch once", async () => {
  const user = await createServerUser();

  await sendBatch(user, [buildSwipe(1, ALIEN_ID)]);
  const replay = await sendBatch(user, [buildSwipe(1, ALIEN_ID)]);

  expect(replay.usage.swipes).toMatchObject([{ count: 1 }]);
  expect(replay.taste.genreWeights.Horror).toBe(1);
});

test("returns the batch's documents after a replay", async () => {
  const user = await createServerUser();

  const response = await sendBatch(user, [buildSwipe(1, ALIEN_ID)]);
  const replay = await sendBatch(user, [buildSwipe(1, ALIEN_ID)]);

  expect(replay.documents).toEqual(response.documents);
});

test("refuses a whole batch that has a gap in its sequence", async () => {
  const user = await createServerUser();

  const batch = sendBatch(user, [buildSwipe(1, ALIEN_ID), buildSwipe(3, HEAT_ID)]);

  await expect(batch).rejects.toMatchObject({ code: "sequence-mismatch" });
  expect(await readListTitleIds(`${user.uid}_want`)).toEqual([]);
});

test.each([
  ["invalid-input", { titleId: "../users" }],
  ["invalid-input", { type: "grantPro" }],
  ["title-not-found", { titleId: "omdb:tt999999999" }],
])("refuses one mutation with %s and applies the next: %j", async (code, fields) => {
  const user = await createServerUser();

  const { refusals } = await sendBatch(user, [
    { ...buildSwipe(1, ALIEN_ID), ...fields },
    buildSwipe(2, HEAT_ID),
  ]);

  expect(refusals).toMatchObject([{ sequence: 1, code }]);
  expect(await readListTitleIds(`${user.uid}_want`)).toEqual([HEAT_ID]);
});

test("repeats a refusal when its batch is replayed", async () => {
  const user = await createServerUser();

  await sendBatch(user, [buildSwipe(1, "omdb:tt999999999")]);
  const replay = await sendBatch(user, [buildSwipe(1, "omdb:tt999999999")]);

  expect(replay.refusals).toMatchObject([{ sequence: 1, code: "title-not-found" }]);
});

test("takes the title summary from the catalog, not from the request", async () => {
  const user = await createServerUser();

  await sendBatch(user, [{ ...buildSwipe(1, ALIEN_ID), title: { id: ALIEN_ID, name: "Forged" } }]);

  const item = await readAdminDocument(`lists/${user.uid}_want/items/${ALIEN_ID}`);
  expect(item.title.name).toBe("Alien");
});

test("returns nothing of a list to a user who is not a member", async () => {
  const [owner, stranger] = await Promise.all([createServerUser(), createServerUser()]);
  const listId = await createCustomList(owner, { titleIds: [ALIEN_ID] });

  const { documents } = await sendBatch(stranger, [
    { sequence: 1, createdAt: 0, type: "removeListItem", listId, titleId: ALIEN_ID },
  ]);

  expect(documents.map(({ data }) => data)).toEqual([null, null]);
});
