import { randomUUID } from "node:crypto";
import { addDoc, collection, doc, serverTimestamp, setDoc } from "firebase/firestore";
import { PROJECT_ID } from "../../dev/emulators/project.js";
import { createFakeEntitlement } from "../../dev/fakes/billing.js";
import { readAdminCollection } from "./admin.js";
import { grantAiConsent } from "./ai.js";
import { ALIEN_ID, HEAT_ID, JAWS_ID, applyMutations, createCustomList } from "./library.js";
import { createSocialFixtures } from "./social.js";
import { waitUntil } from "./waitUntil.js";

const { addBlock, addComment, addFollow } = createSocialFixtures();

/** Returns the path of every document in the database whose path or fields contain one of texts. */
export async function findDocumentPaths(texts) {
  // The Admin SDK has no public query over all collections, and the emulator's REST API does.
  const documentsUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`${documentsUrl}:runQuery`, {
    method: "POST",
    headers: { authorization: "Bearer owner", "content-type": "application/json" },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json())
    .map((result) => result.document)
    .filter((document) => texts.some((text) => JSON.stringify(document).includes(text)))
    .map((document) => document.name.split("/documents/")[1]);
}

async function fillLibrary(user, text) {
  const localDate = "2026-06-07";
  await applyMutations(user, [
    { type: "swipe", titleId: ALIEN_ID, action: "favorite", localDate },
    { type: "swipe", titleId: HEAT_ID, action: "watchlist", localDate },
    { type: "addWatchEntry", titleId: HEAT_ID, watchedAt: localDate },
    { type: "saveReview", titleId: HEAT_ID, stars: 5, text, hasSpoiler: false },
  ]);
  const csv = "Date,Name,Year,Letterboxd URI,Rating\n2024-03-01,Jaws,1975,,4\n";
  const file = { fileName: `${text}.csv`, base64: Buffer.from(csv).toString("base64") };
  // A chunk's payload is binary, so the job id puts text in its path for the scan to find.
  const jobId = `${text}-confirmed`;
  await user.call("startImport", { jobId, ...file });
  await user.call("confirmImport", {
    jobId,
    corrections: [],
    includesRatings: true,
    makesWatchedPrivate: false,
  });
  await user.call("startImport", { jobId: `${text}-previewed`, ...file });
}

async function callAccountServices(user, text) {
  await grantAiConsent(user);
  await user.call("askAi", { prompt: text, requestId: randomUUID() });
  await user.call("redeemReceipt", { receipt: createFakeEntitlement().receipt });
  await user.call("registerPushToken", { token: `token-${text}` });
}

async function shareList(owner, member, name) {
  const listId = await createCustomList(owner, { name, visibility: "collaborative" });
  await owner.call("inviteToList", { listId, toIds: [member.uid] });
  await member.call("respondToInvite", { inviteId: `${listId}_${member.uid}`, isAccepted: true });
  await applyMutations(member, [{ type: "addListItem", listId, titleId: JAWS_ID }]);
  return listId;
}

async function startPoll(host, invitee, { mode, question }) {
  const pollId = randomUUID();
  await host.call("createPoll", {
    pollId,
    mode,
    question,
    inviteeIds: [invitee.uid],
    candidateTitleIds: mode === "vote" ? [ALIEN_ID, HEAT_ID] : [],
    closesAt: Date.now() + 3_600_000,
  });
  return pollId;
}

/** Creates an unanswered poll, an open poll with two votes, and a game that the member wins. */
async function hostPolls(host, member, question) {
  await startPoll(host, member, { mode: "vote", question });
  const votePollId = await startPoll(host, member, { mode: "vote", question });
  const gamePollId = await startPoll(host, member, { mode: "game", question });
  for (const pollId of [votePollId, gamePollId]) {
    await member.call("respondToInvite", { inviteId: `${pollId}_${member.uid}`, isAccepted: true });
  }
  for (const [index, { uid, firestore, call }] of [host, member].entries()) {
    await setDoc(doc(firestore, `polls/${votePollId}/votes/${uid}`), {
      pollId: votePollId,
      userId: uid,
      titleId: HEAT_ID,
    });
    await call("pickGameTitle", { pollId: gamePollId, titleId: JAWS_ID });
    await call("startGame", { pollId: gamePollId, attemptId: randomUUID() });
    await call("submitScore", { pollId: gamePollId, score: 100 + index });
  }
  return votePollId;
}

function addReport(reporter, target) {
  return addDoc(collection(reporter.firestore, "reports"), {
    reporterId: reporter.uid,
    ...target,
    reason: "spam",
    createdAt: serverTimestamp(),
  });
}

async function discussReview(reviewer, { commenters, reporter }) {
  const id = `reviewed_${reviewer.uid}_${HEAT_ID}`;
  for (const commenter of commenters) {
    const comment = await addComment(
      { id, path: `activity/${id}` },
      commenter,
      commenter.displayName,
    );
    await addReport(reporter, {
      targetType: "comment",
      targetId: comment.path.replace("activity/", ""),
      targetUserId: commenter.uid,
    });
    const filter = { commentPath: comment.path };
    await waitUntil(
      async () => (await readAdminCollection(`users/${reviewer.uid}/inbox`, filter)).length > 0,
    );
  }
}

async function blockAndReport(reporter, target) {
  await addBlock(reporter, target);
  await addReport(reporter, { targetType: "user", targetId: target.uid, targetUserId: target.uid });
}

/**
 * Makes user use every feature, with friend as the other party. bystander joins a comment thread,
 * and blockedUser exchanges blocks and reports. Each user's text is their displayName.
 */
export async function exerciseEveryFeature(user, { friend, bystander, blockedUser }) {
  const text = user.displayName;
  await addFollow(friend, user);
  await fillLibrary(user, text);
  await callAccountServices(user, text);
  const listId = await shareList(user, friend, text);
  const votePollId = await hostPolls(user, friend, text);
  await discussReview(user, { commenters: [bystander, friend], reporter: blockedUser });
  await blockAndReport(user, blockedUser);
  await blockAndReport(blockedUser, user);
  return { listId, votePollId };
}
