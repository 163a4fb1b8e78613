import { getListId } from "@backrow/domain/paths";
import { range } from "es-toolkit";
import { createUniqueAccount } from "../../../dev/seed/createAccount";
import { getSimilarTitles } from "../../../functions/deck/getSimilarTitles";
import { readPublicLikes } from "../../../functions/deck/neighbors/publicLikes";
import { readNeighbors, writeNeighbors } from "../../../functions/deck/neighbors/store";
import { updateNeighbors } from "../../../functions/deck/neighbors/update";
import { writeInBatches } from "../../../functions/common/documents";
import { getNames } from "../../support/cards";
import { createCatalogContext } from "../../support/catalog";
import { applyMutations } from "../../support/library";
import { createMovie } from "../../support/titles";

const ALIEN = createMovie("Alien", 1979, { genres: ["Horror"] });
const CARRIE = createMovie("Carrie", 1976, { genres: ["Horror"] });
const HEAT = createMovie("Heat", 1995, { genres: ["Crime"] });

function createContext() {
  return createCatalogContext({ cachedTitles: [ALIEN, CARRIE, HEAT] });
}

const createListMutation = (kind) => (user) => ({
  type: "addListItem",
  listId: getListId(user.uid, kind),
});
const createReviewMutation = (stars) => () => ({
  type: "saveReview",
  stars,
  text: "",
  hasSpoiler: false,
});
const createEntryMutation = () => ({ type: "addWatchEntry", watchedAt: "2027-01-02" });

/** Creates three users who each apply `createMutation(user)` to Alien and to Heat. */
function createFans(context, createMutation, accountFields) {
  return Promise.all(
    range(3).map(async () => {
      const user = await createUniqueAccount(context, accountFields);
      const mutations = [ALIEN, HEAT].map(({ id }) => ({ ...createMutation(user), titleId: id }));
      expect(await applyMutations(user, mutations, context)).toEqual([]);
      return user;
    }),
  );
}

describe("updateNeighbors", () => {
  test.each([
    ["public favorites", createListMutation("favorites")],
    ["four-star ratings", createReviewMutation(4)],
  ])("links titles through %s", async (_, createMutation) => {
    const context = await createContext();
    await createFans(context, createMutation);

    await updateNeighbors(context);

    expect((await readNeighbors(context)).get(ALIEN.id)).toEqual([[HEAT.id, 1]]);
  });

  test.each([
    ["a private Want to Watch", createListMutation("want"), {}],
    ["private favorites", createListMutation("favorites"), { isLibraryPublic: false }],
    ["ratings below four stars", createReviewMutation(3.5), {}],
    ["watch entries", createEntryMutation, {}],
  ])("ignores %s", async (_, createMutation, accountFields) => {
    const context = await createContext();
    await createFans(context, createMutation, accountFields);

    await updateNeighbors(context);

    expect((await readNeighbors(context)).size).toBe(0);
  });

  test("removes a link after one of its three users makes the list private", async () => {
    const context = await createContext();
    const [user] = await createFans(context, createListMutation("favorites"));
    const listId = getListId(user.uid, "favorites");
    await updateNeighbors(context);
    await applyMutations(user, [{ type: "updateList", listId, visibility: "private" }], context);

    await updateNeighbors(context);

    expect((await readNeighbors(context)).size).toBe(0);
  });
});

test.each([
  [1000, 120],
  [150, 100],
])("with a limit of %d reads, reads %d of 120 public lists", async (maxListReadCount, expected) => {
  const { firestore } = await createContext();
  const listRefs = range(120).map((index) => firestore.doc(`lists/user${index}_favorites`));
  await writeInBatches(firestore, listRefs, (batch, listRef) =>
    batch.set(listRef, { ownerId: listRef.id, visibility: "public", updatedAt: 0 }),
  );
  await writeInBatches(firestore, listRefs, (batch, listRef) =>
    batch.set(listRef.collection("items").doc(ALIEN.id), { position: 0 }),
  );

  const likes = await readPublicLikes(firestore, {
    maxListReadCount,
    maxReviewReadCount: 0,
    maxLikesPerUser: 500,
  });

  expect(likes).toHaveLength(expected);
});

test("concurrent calls share one copy of the neighbors", async () => {
  const context = await createCatalogContext();

  const [first, second] = await Promise.all([readNeighbors(context), readNeighbors(context)]);

  expect(second).toBe(first);
});

test("stores the neighbors of more titles than one document holds", async () => {
  const context = await createContext();
  const titleIds = range(1200).map((index) => `omdb:tt${100_000_000_000 + index}`);
  const neighbors = titleIds.slice(0, 40).map((titleId) => [titleId, 0.123]);

  await writeNeighbors(context, new Map(titleIds.map((titleId) => [titleId, neighbors])));

  expect((await readNeighbors(context)).size).toBe(1200);
});

describe("getSimilarTitles", () => {
  test("orders by genre without neighbor data", async () => {
    const { titles } = await getSimilarTitles(await createContext(), {
      input: { titleId: ALIEN.id },
    });

    expect(getNames(titles)).toEqual(["Carrie", "Heat"]);
  });

  test("puts neighbors first", async () => {
    const context = await createContext();
    await writeNeighbors(context, new Map([[ALIEN.id, [[HEAT.id, 1]]]]));

    const { titles } = await getSimilarTitles(context, { input: { titleId: ALIEN.id } });

    expect(getNames(titles)).toEqual(["Heat", "Carrie"]);
  });

  test("refuses an unknown title", async () => {
    const request = getSimilarTitles(await createContext(), { input: { titleId: "tvm:1" } });

    await expect(request).rejects.toMatchObject({ code: "title-not-found" });
  });
});
