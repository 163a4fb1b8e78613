import { EMPTY_DECK_FILTER } from "@backrow/domain/deckFilter";
import { range } from "es-toolkit";
import { createFunctions } from "../../../functions/createFunctions";
import { createTestClient, createTestContext, createTestUser } from "../../support";

const buildText = (length) => "x".repeat(length);
const buildUserIds = (count) => range(count).map((index) => `user-${index}`);
const buildTitleIds = (count) => range(count).map((index) => `tvm:${index}`);

const LONG_ID = buildText(401);
const LONG_TITLE_ID = `tvm:${"1".repeat(13)}`;
const JOB = { jobId: "import-job" };
const LIST = { listId: "owner_list" };
const POLL = { pollId: "poll" };
const NEW_POLL = { ...POLL, mode: "vote", question: "Tonight?", inviteeIds: ["friend"] };
const POOL = { filter: EMPTY_DECK_FILTER, genreWeights: {}, seeds: [] };

/** Each row holds a callable, an oversized field, its value, and the valid fields that precede it. */
const OVERSIZED_INPUTS = [
  ["answerImport", "answer", buildText(101), { ...JOB, questionId: "profile" }],
  ["askAi", "prompt", buildText(301), {}],
  ["cancelListInvite", "toId", LONG_ID, LIST],
  ["closePoll", "pollId", LONG_ID, {}],
  ["completeOnboarding", "username", buildText(21), {}],
  ["completeOnboarding", "displayName", buildText(41), { username: "ana" }],
  ["confirmImport", "corrections", Array(5001).fill({ groupId: "1", titleId: null }), JOB],
  ["createPoll", "question", buildText(101), NEW_POLL],
  ["createPoll", "inviteeIds", buildUserIds(20), NEW_POLL],
  ["createPoll", "candidateTitleIds", buildTitleIds(7), NEW_POLL],
  ["deleteComment", "activityId", LONG_ID, {}],
  ["discardImport", "jobId", LONG_ID, {}],
  ["exportData", "kind", LONG_ID, {}],
  ["getDeckPool", "seeds", Array(601).fill({ titleId: "tvm:1", kind: "saved" }), POOL],
  ["getDeckPool", "excludedTitleIds", buildTitleIds(50_001), POOL],
  ["getPollGroup", "pollId", LONG_ID, {}],
  ["getSimilarTitles", "titleId", LONG_TITLE_ID, {}],
  ["getTasteMatch", "userId", LONG_ID, {}],
  ["inviteToList", "toIds", buildUserIds(50), LIST],
  ["loadShowCast", "titleId", LONG_TITLE_ID, {}],
  ["pickGameTitle", "titleId", LONG_TITLE_ID, POLL],
  ["redeemReceipt", "receipt", buildText(100_001), {}],
  ["registerPushToken", "token", buildText(4097), {}],
  ["respondToInvite", "inviteId", LONG_ID, {}],
  ["resumeImport", "jobId", LONG_ID, {}],
  ["searchTitles", "query", buildText(101), {}],
  ["startGame", "attemptId", LONG_ID, POLL],
  ["startImport", "fileName", buildText(256), JOB],
  ["submitScore", "score", 501, POLL],
  ["suggestPollTitles", "inviteeIds", buildUserIds(20), {}],
  ["suggestPollTitles", "excludedTitleIds", buildTitleIds(61), { inviteeIds: ["friend"] }],
  ["syncMutations", "mutations", Array(51).fill({ sequence: 1, createdAt: 0 }), { clientId: "1" }],
  ["undoImport", "jobId", LONG_ID, {}],
  ["unregisterPushToken", "token", buildText(4097), {}],
  ["updateTimeZone", "timeZone", buildText(65), {}],
];

const NAMES_WITHOUT_FIELDS = ["deleteAccountData", "getStreamableTitleIds"];

const CALLABLE_NAMES = Object.entries(createFunctions(createTestContext()))
  .filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger)
  .map(([name]) => name);

let signedOutClient;
let user;

beforeAll(async () => {
  signedOutClient = createTestClient();
  user = await createTestUser();
});

test("the table covers every callable", () => {
  const coveredNames = [...OVERSIZED_INPUTS.map(([name]) => name), ...NAMES_WITHOUT_FIELDS];

  expect(new Set(coveredNames)).toEqual(new Set(CALLABLE_NAMES));
});

test.each(CALLABLE_NAMES)("%s refuses a signed-out caller", async (name) => {
  await expect(signedOutClient.call(name, {})).rejects.toMatchObject({ code: "unauthenticated" });
});

test.each(CALLABLE_NAMES)("%s refuses input that is not an object", async (name) => {
  await expect(user.call(name, "text")).rejects.toMatchObject({ code: "invalid-input" });
});

test.each(OVERSIZED_INPUTS)("%s refuses oversized %s", async (name, field, value, validFields) => {
  const call = user.call(name, { ...validFields, [field]: value });

  await expect(call).rejects.toMatchObject({ code: "invalid-input", details: { field } });
});
