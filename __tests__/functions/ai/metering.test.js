import { millisecondsInHour } from "date-fns/constants";
import { range } from "es-toolkit";
import { setUsedCount } from "../../../dev/seed/setUsedCount";
import { MAX_UNCHARGED_ATTEMPT_COUNT } from "../../../functions/ai/metering";
import { adminFirestore, createTestContext, readAdminCollection } from "../../support";
import {
  createCandidate,
  createStubLanguageModel,
  grantAiConsent,
  readAiRequestCount,
  sendPrompt,
} from "../../support/ai";
import { createServerUser } from "../../support/library";

let user;

beforeEach(async () => {
  user = await grantAiConsent(await createServerUser());
});

/** Returns "ok" or the error code. */
function getOutcome(request) {
  return request.then(
    () => "ok",
    (error) => error.code,
  );
}

async function sendUnmatchedPrompts(count) {
  for (let index = 0; index < count; index += 1) {
    await getOutcome(sendPrompt(user, { languageModel: createStubLanguageModel([]) }));
  }
}

test("charges a successful request once", async () => {
  await sendPrompt(user);

  expect(await readAiRequestCount(user)).toBe(1);
});

test("answers a repeated requestId without calling the model", async () => {
  const firstResponse = await sendPrompt(user, { requestId: "first" });
  const languageModel = createStubLanguageModel([]);

  expect(await sendPrompt(user, { requestId: "first", languageModel })).toEqual(firstResponse);
});

test("charges parallel copies of a request once", async () => {
  await Promise.all(range(3).map(() => sendPrompt(user, { requestId: "first" })));

  expect(await readAiRequestCount(user)).toBe(1);
});

test("admits one of five parallel requests when one remains", async () => {
  await setUsedCount(createTestContext(), user, "aiRequests", 4);

  const outcomes = await Promise.all(range(5).map(() => getOutcome(sendPrompt(user))));

  expect(outcomes.sort()).toEqual([...Array(4).fill("aiRequests-limit"), "ok"]);
});

test("does not call the model at the limit", async () => {
  await setUsedCount(createTestContext(), user, "aiRequests", 5);
  const languageModel = createStubLanguageModel();

  await getOutcome(sendPrompt(user, { languageModel }));

  expect(languageModel.recommendTitles).not.toHaveBeenCalled();
});

test("parallel requests cannot exceed the bound on uncharged calls", async () => {
  await sendUnmatchedPrompts(MAX_UNCHARGED_ATTEMPT_COUNT - 1);
  const languageModel = createStubLanguageModel([]);

  await Promise.all(range(5).map(() => getOutcome(sendPrompt(user, { languageModel }))));

  expect(languageModel.recommendTitles).toHaveBeenCalledTimes(1);
});

test.each([
  { elapsedMs: 0, expected: "aiAttempts-limit" },
  { elapsedMs: millisecondsInHour, expected: "ok" },
])(
  "$elapsedMs ms after the last allowed uncharged call, the outcome is $expected",
  async ({ elapsedMs, expected }) => {
    await sendUnmatchedPrompts(MAX_UNCHARGED_ATTEMPT_COUNT);

    const request = sendPrompt(user, { getNow: () => Date.now() + elapsedMs });

    expect(await getOutcome(request)).toBe(expected);
  },
);

test("a charged request does not count as an uncharged call", async () => {
  await sendUnmatchedPrompts(MAX_UNCHARGED_ATTEMPT_COUNT - 1);
  await sendPrompt(user);

  expect(await getOutcome(sendPrompt(user))).toBe("ok");
});

test("stores nothing when the account is deleted while the model answers", async () => {
  async function recommendTitles() {
    await adminFirestore.doc(`users/${user.uid}`).delete();
    return [createCandidate("Alien", 1979)];
  }

  await getOutcome(sendPrompt(user, { languageModel: { recommendTitles } }));

  expect(await readAdminCollection("aiRequests", { userId: user.uid })).toEqual([]);
});
