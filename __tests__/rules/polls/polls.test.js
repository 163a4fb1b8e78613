import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import {
  adminFirestore,
  assertFails,
  assertSucceeds,
  createTestClient,
  createTestUser,
  createTestUsers,
} from "../../support";
import { ALIEN_ID, HEAT_ID } from "../../support/library";
import { castVote, createGamePoll, createVotePoll } from "../../support/polls";

let host, member, invitee, outsider, group, pollId, gamePollId;

beforeAll(async () => {
  [host, member, invitee, outsider] = await createTestUsers(4, { isPro: true });
  group = { host, invitees: [member, invitee], responses: [{ user: member }] };
  pollId = await createVotePoll(group);
  gamePollId = await createGamePoll({ ...group, responses: [{ user: member, titleId: ALIEN_ID }] });
});

describe("polls", () => {
  test("allows a pending invitee to read the poll", async () => {
    await assertSucceeds(getDoc(doc(invitee.firestore, "polls", pollId)));
  });

  test("denies a read by an outsider", async () => {
    await assertFails(getDoc(doc(outsider.firestore, "polls", pollId)));
  });

  test("denies a read when signed out", async () => {
    await assertFails(getDoc(doc(createTestClient().firestore, "polls", pollId)));
  });

  test("allows a query for the user's own polls", async () => {
    const filter = where("participantIds", "array-contains", member.uid);

    await assertSucceeds(getDocs(query(collection(member.firestore, "polls"), filter)));
  });

  test("denies a query for another user's polls", async () => {
    const filter = where("participantIds", "array-contains", member.uid);

    await assertFails(getDocs(query(collection(outsider.firestore, "polls"), filter)));
  });

  test("denies creating a poll", async () => {
    const poll = { hostId: host.uid, participantIds: [host.uid] };

    await assertFails(setDoc(doc(collection(host.firestore, "polls")), poll));
  });

  test.each([
    ["memberIds", []],
    ["state", "closed"],
    ["winnerTitleId", HEAT_ID],
    ["closesAt", 0],
  ])("denies the host's update to %s", async (field, value) => {
    await assertFails(updateDoc(doc(host.firestore, "polls", pollId), { [field]: value }));
  });

  test("denies deletion by the host", async () => {
    await assertFails(deleteDoc(doc(host.firestore, "polls", pollId)));
  });
});

describe("votes", () => {
  test("allows a member's vote for a candidate", async () => {
    await assertSucceeds(castVote(member, pollId, ALIEN_ID));
  });

  test("allows a changed vote", async () => {
    await castVote(host, pollId, ALIEN_ID);

    await assertSucceeds(castVote(host, pollId, HEAT_ID));
  });

  test("denies a vote by a non-member", async () => {
    await assertFails(castVote(outsider, pollId, ALIEN_ID));
  });

  test("denies a vote by an invitee who has not joined", async () => {
    await assertFails(castVote(invitee, pollId, ALIEN_ID));
  });

  test("denies a vote for a non-candidate", async () => {
    await assertFails(castVote(member, pollId, "tvm:169"));
  });

  test("denies a late vote before the scheduled close has run", async () => {
    const duePollId = await createVotePoll(group);
    await adminFirestore.doc(`polls/${duePollId}`).update({ closesAt: Date.now() - 1000 });

    await assertFails(castVote(member, duePollId, ALIEN_ID));
  });

  test("denies a vote in a closed poll", async () => {
    const closedPollId = await createVotePoll(group);
    await adminFirestore.doc(`polls/${closedPollId}`).update({ state: "closed" });

    await assertFails(castVote(member, closedPollId, ALIEN_ID));
  });

  test("denies a vote in a game poll", async () => {
    await assertFails(castVote(member, gamePollId, ALIEN_ID));
  });

  test("denies a vote on behalf of another member", async () => {
    await assertFails(castVote({ ...host, uid: member.uid }, pollId, ALIEN_ID));
  });

  test("denies a vote with an extra field", async () => {
    const vote = { pollId, userId: member.uid, titleId: ALIEN_ID, weight: 2 };

    await assertFails(setDoc(doc(member.firestore, "polls", pollId, "votes", member.uid), vote));
  });

  test("denies a vote once account deletion has started", async () => {
    const user = await createTestUser();
    const ownPollId = await createVotePoll({ host: user, invitees: [member] });
    await adminFirestore.doc(`users/${user.uid}`).delete();

    await assertFails(castVote(user, ownPollId, ALIEN_ID));
  });

  test("allows a participant to list the votes", async () => {
    await assertSucceeds(getDocs(collection(invitee.firestore, "polls", pollId, "votes")));
  });

  test("denies listing the votes to an outsider", async () => {
    await assertFails(getDocs(collection(outsider.firestore, "polls", pollId, "votes")));
  });
});

describe("gameEntries", () => {
  function getEntries(user) {
    return collection(user.firestore, "polls", gamePollId, "gameEntries");
  }

  test("allows a participant to list the entries", async () => {
    await assertSucceeds(getDocs(getEntries(invitee)));
  });

  test("denies listing the entries to an outsider", async () => {
    await assertFails(getDocs(getEntries(outsider)));
  });

  test("denies creating the user's own entry", async () => {
    const entry = { pollId: gamePollId, userId: host.uid, titleId: ALIEN_ID, score: 100 };

    await assertFails(setDoc(doc(getEntries(host), host.uid), entry));
  });

  test("denies an update to the user's own score", async () => {
    await assertFails(updateDoc(doc(getEntries(member), member.uid), { score: 100 }));
  });

  test("denies deleting the user's own entry", async () => {
    await assertFails(deleteDoc(doc(getEntries(member), member.uid)));
  });
});
