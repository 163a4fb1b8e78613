import { syncMutations } from "../../../functions/library/syncMutations";
import {
  callHandler,
  createTestContext,
  readAdminCollection,
  readAdminDocument,
} from "../../support";
import {
  ALIEN_ID,
  HEAT_ID,
  applyMutations,
  createServerUser,
  readListTitleIds,
  setSwipeCount,
} from "../../support/library";

function buildSwipe(action, titleId = ALIEN_ID) {
  return { type: "swipe", titleId, action, localDate: "2027-01-08" };
}

describe("effects", () => {
  test.each([
    ["watchlist", "want"],
    ["favorite", "favorites"],
  ])("a %s swipe adds the title to the %s list", async (action, kind) => {
    const user = await createServerUser();

    await applyMutations(user, [buildSwipe(action)]);

    expect(await readListTitleIds(`${user.uid}_${kind}`)).toEqual([ALIEN_ID]);
  });

  test("a watched swipe creates an entry without an exact date", async () => {
    const user = await createServerUser();

    await applyMutations(user, [buildSwipe("watched")]);

    expect(await readAdminCollection("watchEntries", { userId: user.uid })).toMatchObject([
      { titleId: ALIEN_ID, watchedAt: "2027-01-08", isDateExact: false, source: "swipe" },
    ]);
  });

  test("a watched swipe removes the title from Want to Watch", async () => {
    const user = await createServerUser();
    await applyMutations(user, [buildSwipe("watchlist")]);

    await applyMutations(user, [buildSwipe("watched")]);

    expect(await readListTitleIds(`${user.uid}_want`)).toEqual([]);
  });

  test("a skip is recorded", async () => {
    const user = await createServerUser();

    await applyMutations(user, [buildSwipe("skip")]);

    expect(await readAdminDocument(`swipes/${user.uid}_${ALIEN_ID}`)).toMatchObject({
      action: "skip",
    });
  });

  test("resetting taste restores the onboarding weights", async () => {
    const user = await createServerUser({ genres: ["Comedy"] });
    await applyMutations(user, [buildSwipe("skip")]);

    await applyMutations(user, [{ type: "resetTaste" }]);

    expect((await readAdminDocument(`tasteProfiles/${user.uid}`)).genreWeights).toEqual({
      Comedy: 3,
    });
  });
});

describe("daily limit", () => {
  test("records the 100th swipe and nothing of the 101st", async () => {
    const user = await createServerUser();
    await setSwipeCount(user, 99);

    const refusalCodes = await applyMutations(user, [
      buildSwipe("watchlist"),
      buildSwipe("watchlist", HEAT_ID),
    ]);

    expect(refusalCodes).toEqual(["swipes-limit"]);
    expect(await readListTitleIds(`${user.uid}_want`)).toEqual([ALIEN_ID]);
  });

  test("admits one of five concurrent swipes at 99", async () => {
    const user = await createServerUser();
    await setSwipeCount(user, 99);

    const refusalCodes = await Promise.all(
      Array.from({ length: 5 }, () => applyMutations(user, [buildSwipe("skip")])),
    );

    expect(refusalCodes.flat()).toEqual(Array(4).fill("swipes-limit"));
    expect((await readAdminDocument(`usage/${user.uid}`)).swipes).toMatchObject([{ count: 100 }]);
  });
});

describe("offline swipes", () => {
  function sendSwipes(user, { sentAt, madeAt, sequence = 1, hasMore = false }) {
    const mutations = madeAt
      ? [{ ...buildSwipe("skip"), sequence, createdAt: Date.parse(madeAt) }]
      : [];
    const context = createTestContext({ getNow: () => Date.parse(sentAt) });
    return callHandler(syncMutations, {
      context,
      user,
      input: { clientId: "phone", mutations, hasMore },
    });
  }

  test.each([
    ["the day on which it was made", "2027-03-02T20:00Z", "2027-03-02"],
    ["no day before the previous sync", "2027-02-20T20:00Z", "2027-03-01"],
    ["no day after the server's clock", "2027-03-09T20:00Z", "2027-03-03"],
  ])("a swipe counts against %s", async (_, madeAt, expectedDay) => {
    const user = await createServerUser();
    await sendSwipes(user, { sentAt: "2027-03-01T12:00Z" });

    const { usage } = await sendSwipes(user, { sentAt: "2027-03-03T12:00Z", madeAt });

    expect(usage.swipes).toMatchObject([{ key: expectedDay, count: 1 }]);
  });

  test("swipes keep their day when the outbox takes several batches", async () => {
    const user = await createServerUser();
    const sentAt = "2027-03-03T12:00Z";
    await sendSwipes(user, { sentAt: "2027-03-01T12:00Z" });
    await sendSwipes(user, { sentAt, madeAt: "2027-03-02T20:00Z", hasMore: true });

    const { usage } = await sendSwipes(user, { sentAt, madeAt: "2027-03-02T20:01Z", sequence: 2 });

    expect(usage.swipes).toMatchObject([{ key: "2027-03-02", count: 2 }]);
  });
});
