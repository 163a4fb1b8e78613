import { getListId } from "@backrow/domain/paths";
import { createTestUsers } from "../../support";
import { applyMutations } from "../../support/library";
import { FIVE_TITLE_IDS, addFavorites } from "../../support/polls";

let viewer, friend;

beforeEach(async () => {
  [viewer, friend] = await createTestUsers(2, { isLibraryPublic: true });
  await addFavorites(viewer, FIVE_TITLE_IDS);
});

async function getMatch() {
  return (await viewer.call("getTasteMatch", { userId: friend.uid })).match;
}

test("compares public favorites", async () => {
  await addFavorites(friend, FIVE_TITLE_IDS);

  expect(await getMatch()).toMatchObject({ percent: 100 });
});

test("compares reviews", async () => {
  const review = { type: "saveReview", stars: 1, text: "", hasSpoiler: false };
  await applyMutations(
    friend,
    FIVE_TITLE_IDS.map((titleId) => ({ ...review, titleId })),
  );

  expect(await getMatch()).toMatchObject({ percent: 0 });
});

test("ignores the friend's private favorites", async () => {
  const listId = getListId(friend.uid, "favorites");
  await applyMutations(friend, [{ type: "updateList", listId, visibility: "private" }]);
  await addFavorites(friend, FIVE_TITLE_IDS);

  expect(await getMatch()).toBeNull();
});
