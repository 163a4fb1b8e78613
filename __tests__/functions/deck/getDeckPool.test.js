import { EMPTY_DECK_FILTER } from "@backrow/domain/deckFilter";
import { getListId } from "@backrow/domain/paths";
import { addYears } from "date-fns/addYears";
import { range } from "es-toolkit";
import { getDeckPool } from "../../../functions/deck/getDeckPool";
import {
  callHandler,
  createTestContext,
  createTestUser,
  readAdminDocument,
  waitUntil,
} from "../../support";
import { ALIEN_ID, applyMutations, createServerUser } from "../../support/library";
import { createSocialFixtures } from "../../support/social";

function createRequest(criteria, overrides) {
  return {
    filter: { ...EMPTY_DECK_FILTER, ...criteria },
    genreWeights: { Horror: 3 },
    seeds: [],
    excludedTitleIds: [],
    ...overrides,
  };
}

function createTitleIds(count) {
  return range(count).map((index) => `omdb:tt${90_000_000 + index}`);
}

async function getAlienCard(user) {
  const { cards } = await callHandler(getDeckPool, { user, input: createRequest() });
  return cards.find(({ id }) => id === ALIEN_ID);
}

test("returns only titles that match the filter", async () => {
  const user = await createTestUser();

  const { cards } = await user.call("getDeckPool", createRequest({ type: "show" }));

  expect(new Set(cards.map(({ type }) => type))).toEqual(new Set(["show"]));
});

test("gives a card the subscription services of the user's country", async () => {
  const user = await createServerUser({ country: "GB" });
  const { services } = await readAdminDocument(`availability/${ALIEN_ID}_GB`);
  const subscription = services.find(({ kind }) => kind === "subscription");

  expect((await getAlienCard(user)).serviceIds).toEqual([subscription.serviceId]);
});

test("counts the followees who favorited a title publicly", async () => {
  const { addFollow, readFeed } = createSocialFixtures();
  const user = await createServerUser();
  for (const isLibraryPublic of [false, true, true]) {
    const followee = await createServerUser({ isLibraryPublic });
    const listId = getListId(followee.uid, "favorites");
    await addFollow(user, followee);
    await applyMutations(followee, [{ type: "addListItem", listId, titleId: ALIEN_ID }]);
  }
  await waitUntil(async () => (await readFeed(user)).length === 2);

  expect((await getAlienCard(user)).reason).toMatchObject({ type: "friends", count: 2 });
});

describe("the platform filter", () => {
  const input = createRequest({ serviceIds: ["hulu"] });

  test("returns only titles on the service to a Pro user", async () => {
    const user = await createServerUser({ isPro: true });

    const { cards } = await callHandler(getDeckPool, { user, input });

    expect(cards).not.toHaveLength(0);
    expect(cards.filter(({ serviceIds }) => !serviceIds.includes("hulu"))).toEqual([]);
  });

  test("is refused to a free user", async () => {
    const request = callHandler(getDeckPool, { user: await createServerUser(), input });

    await expect(request).rejects.toMatchObject({ code: "platformFilter-limit" });
  });

  test("is refused after Pro expires", async () => {
    const user = await createServerUser({ isPro: true });
    const context = createTestContext({ getNow: () => addYears(Date.now(), 2).getTime() });

    const request = callHandler(getDeckPool, { context, user, input });

    await expect(request).rejects.toMatchObject({ code: "platformFilter-limit" });
  });
});

test("accepts 50,000 excluded titles", async () => {
  const user = await createTestUser();
  const request = createRequest({}, { excludedTitleIds: createTitleIds(50_000) });

  expect((await user.call("getDeckPool", request)).cards).not.toHaveLength(0);
});

test.each([
  ["50,001 excluded titles", { excludedTitleIds: createTitleIds(50_001) }],
  ["601 seeds", { seeds: createTitleIds(601).map((titleId) => ({ titleId, kind: "saved" })) }],
  ["a weight for an unknown genre", { genreWeights: { Opera: 1 } }],
])("refuses %s", async (_, overrides) => {
  const user = await createTestUser();

  const request = user.call("getDeckPool", createRequest({}, overrides));

  await expect(request).rejects.toMatchObject({ code: "invalid-input" });
});
