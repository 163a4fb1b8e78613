import { randomUUID } from "node:crypto";
import { millisecondsInHour } from "date-fns/constants";
import { range } from "es-toolkit";
import { setUsedCount } from "../../../dev/seed/setUsedCount";
import { updateTimeZone } from "../../../functions/accounts/timeZone";
import { createPoll } from "../../../functions/polls/createPoll";
import { adminFirestore, callHandler, createTestContext } from "../../support";
import { grantAiConsent, sendPrompt } from "../../support/ai";
import { ALIEN_ID, applyMutations, createServerUser } from "../../support/library";
import { createSocialFixtures } from "../../support/social";

// A Sunday, so that the day and the ISO week reset at the same midnight.
const NOW = Date.parse("2026-06-07T12:00:00Z");
const UTC_MIDNIGHT = Date.parse("2026-06-08T00:00:00Z");

const ENTITLEMENTS = {
  free: { isPro: false, proExpiresAt: null },
  pro: { isPro: true, proExpiresAt: NOW + 1 },
  lapsed: { isPro: true, proExpiresAt: NOW },
};

function createContextAt(now) {
  return createTestContext({ getNow: () => now });
}

function buildCreateList(user, suffix = randomUUID()) {
  return {
    type: "createList",
    listId: `${user.uid}_${suffix}`,
    name: "Heists",
    visibility: "private",
  };
}

async function applyMutation(user, mutation, context) {
  const [code] = await applyMutations(user, [mutation], context);
  if (code) {
    throw Object.assign(new Error(`${mutation.type} was refused`), { code });
  }
}

const ACTIONS = {
  aiRequests: (user, { getNow }) => sendPrompt(user, { getNow }),
  swipes: (user, context) =>
    applyMutation(
      user,
      { type: "swipe", titleId: ALIEN_ID, action: "skip", localDate: "2026-06-07" },
      context,
    ),
  customLists: (user, context) => applyMutation(user, buildCreateList(user), context),
  async polls(user, context) {
    const invitee = await createServerUser();
    await createSocialFixtures().addFollow(user, invitee);
    const input = {
      pollId: randomUUID(),
      mode: "game",
      question: "Tonight?",
      inviteeIds: [invitee.uid],
      candidateTitleIds: [],
      closesAt: context.getNow() + millisecondsInHour,
    };
    await callHandler(createPoll, { context, user, input });
  },
};

/** Performs the action that limitName meters, and returns "allowed" or "refused". */
async function attemptAction(user, limitName, now = NOW) {
  try {
    await ACTIONS[limitName](user, createContextAt(now));
    return "allowed";
  } catch (error) {
    if (error.code !== `${limitName}-limit`) throw error;
    return "refused";
  }
}

async function createUserWithUsage({ plan = "free", limitName, usedCount }) {
  const user = await grantAiConsent(await createServerUser({ isPro: true, timeZone: "UTC" }));
  if (limitName === "customLists") {
    await applyMutations(
      user,
      range(usedCount).map((index) => buildCreateList(user, index)),
    );
  } else {
    await setUsedCount(createContextAt(NOW), user, limitName, usedCount);
  }
  await adminFirestore.doc(`users/${user.uid}`).update(ENTITLEMENTS[plan]);
  return user;
}

function changeTimeZone(user, timeZone) {
  return callHandler(updateTimeZone, { user, input: { timeZone } });
}

const FREE_QUOTAS = [
  { limitName: "aiRequests", limit: 5, secondResetDate: "2026-06-09" },
  { limitName: "swipes", limit: 100, secondResetDate: "2026-06-09" },
  { limitName: "polls", limit: 2, secondResetDate: "2026-06-15" },
];

describe.each([...FREE_QUOTAS, { limitName: "customLists", limit: 3 }])(
  "the $limitName boundary",
  ({ limitName, limit }) => {
    test.each([
      { plan: "free", usedCount: limit - 1, expected: "allowed" },
      { plan: "free", usedCount: limit, expected: "refused" },
      { plan: "pro", usedCount: limit, expected: "allowed" },
      { plan: "lapsed", usedCount: limit - 1, expected: "allowed" },
      { plan: "lapsed", usedCount: limit, expected: "refused" },
    ])("a $plan user at $usedCount is $expected", async ({ plan, usedCount, expected }) => {
      const user = await createUserWithUsage({ plan, limitName, usedCount });

      expect(await attemptAction(user, limitName)).toBe(expected);
    });

    test("the last allowed action counts", async () => {
      const user = await createUserWithUsage({ limitName, usedCount: limit - 1 });
      await attemptAction(user, limitName);

      expect(await attemptAction(user, limitName)).toBe("refused");
    });

    test("a move east into the next day and week grants nothing", async () => {
      const user = await createUserWithUsage({ limitName, usedCount: limit });

      await changeTimeZone(user, "Pacific/Kiritimati");

      expect(await attemptAction(user, limitName)).toBe("refused");
    });
  },
);

describe.each(FREE_QUOTAS)("the $limitName reset", ({ limitName, limit, secondResetDate }) => {
  test.each([
    { moment: "1 ms before midnight", now: UTC_MIDNIGHT - 1, expected: "refused" },
    { moment: "at midnight", now: UTC_MIDNIGHT, expected: "allowed" },
  ])("an action $moment is $expected", async ({ now, expected }) => {
    const user = await createUserWithUsage({ limitName, usedCount: limit });

    expect(await attemptAction(user, limitName, now)).toBe(expected);
  });

  test.each([
    { timeZone: "Asia/Tokyo", offset: "+09:00" },
    { timeZone: "America/Los_Angeles", offset: "-07:00" },
  ])(
    "a move to $timeZone applies from the next reset and repeats no date",
    async ({ timeZone, offset }) => {
      const user = await createUserWithUsage({ limitName, usedCount: limit });
      await changeTimeZone(user, timeZone);

      await attemptAction(user, limitName, UTC_MIDNIGHT);

      const usage = await adminFirestore.doc(`usage/${user.uid}`).get();
      expect(usage.get(limitName).at(-1)).toMatchObject({
        count: 1,
        resetsAt: Date.parse(`${secondResetDate}T00:00:00${offset}`),
      });
    },
  );
});

test.each([
  { usedCount: 49, expected: "allowed" },
  { usedCount: 50, expected: "refused" },
])("a Pro user at $usedCount AI requests is $expected", async ({ usedCount, expected }) => {
  const user = await createUserWithUsage({ plan: "pro", limitName: "aiRequests", usedCount });

  expect(await attemptAction(user, "aiRequests")).toBe(expected);
});

test("a list beyond the free limit stays editable after Pro lapses", async () => {
  const user = await createUserWithUsage({
    plan: "lapsed",
    limitName: "customLists",
    usedCount: 5,
  });

  const refusalCodes = await applyMutations(user, [
    { type: "addListItem", listId: `${user.uid}_4`, titleId: ALIEN_ID },
  ]);

  expect(refusalCodes).toEqual([]);
});
