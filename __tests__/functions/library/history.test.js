import { readAdminCollection } from "../../support";
import { ALIEN_ID, applyMutations, createServerUser } from "../../support/library";

const REVIEW = { type: "saveReview", titleId: ALIEN_ID, stars: 4, text: "", hasSpoiler: false };

function buildEntry(watchedAt) {
  return { type: "addWatchEntry", titleId: ALIEN_ID, watchedAt };
}

async function readWatchDates(user) {
  const entries = await readAdminCollection("watchEntries", { userId: user.uid });
  return entries.map((entry) => entry.watchedAt);
}

test("a rewatch on another day adds an entry", async () => {
  const user = await createServerUser();

  await applyMutations(user, [buildEntry("2026-05-01"), buildEntry("2026-06-01")]);

  expect(await readWatchDates(user)).toEqual(["2026-05-01", "2026-06-01"]);
});

test("a second entry on the same day adds nothing", async () => {
  const user = await createServerUser();

  await applyMutations(user, [buildEntry("2026-05-01"), buildEntry("2026-05-01")]);

  expect(await readWatchDates(user)).toEqual(["2026-05-01"]);
});

test("a date edit moves the entry", async () => {
  const user = await createServerUser();
  await applyMutations(user, [buildEntry("2026-05-01")]);

  await applyMutations(user, [
    { ...buildEntry("2026-05-01"), type: "moveWatchEntry", newWatchedAt: "2026-04-30" },
  ]);

  expect(await readWatchDates(user)).toEqual(["2026-04-30"]);
});

test("a date edit cannot overwrite another viewing", async () => {
  const user = await createServerUser();
  await applyMutations(user, [buildEntry("2026-05-01"), buildEntry("2026-06-01")]);

  const refusalCodes = await applyMutations(user, [
    { ...buildEntry("2026-05-01"), type: "moveWatchEntry", newWatchedAt: "2026-06-01" },
  ]);

  expect(refusalCodes).toEqual(["entry-exists"]);
});

test("a second review of a title replaces the first", async () => {
  const user = await createServerUser();

  await applyMutations(user, [REVIEW, { ...REVIEW, stars: 2.5 }]);

  expect(await readAdminCollection("reviews", { userId: user.uid })).toMatchObject([
    { stars: 2.5 },
  ]);
});

test.each([
  ["0 stars", { ...REVIEW, stars: 0 }],
  ["5.5 stars", { ...REVIEW, stars: 5.5 }],
  ["3.3 stars", { ...REVIEW, stars: 3.3 }],
  ["2,001 characters", { ...REVIEW, text: "x".repeat(2001) }],
  ["30 February", buildEntry("2026-02-30")],
])("refuses %s", async (_, mutation) => {
  const user = await createServerUser();

  expect(await applyMutations(user, [mutation])).toEqual(["invalid-input"]);
});
