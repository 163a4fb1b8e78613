import { getInviteId } from "@backrow/domain/social";
import { difference } from "es-toolkit";
import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from "firebase/firestore";
import { assertFails, assertSucceeds, createTestClient, createTestUsers } from "../../support";
import { createSocialFixtures } from "../../support/social.js";

const { addBlock, addComment, addEvent, addFollow, addList, writeDocument } =
  createSocialFixtures();

const SIGNED_IN_ROLES = ["stranger", "follower", "member", "formerMember", "owner"];
const ROLES = ["signedOut", ...SIGNED_IN_ROLES];

const READERS = {
  follow: SIGNED_IN_ROLES,
  event: SIGNED_IN_ROLES,
  comment: SIGNED_IN_ROLES,
  block: ["owner"],
  feedCopy: ["owner"],
  notification: ["owner"],
  recentFollowees: ["owner"],
  invite: ["owner", "member"],
  report: [],
  pushToken: [],
  rateLimit: [],
};

const QUERY_READERS = {
  followers: SIGNED_IN_ROLES,
  events: SIGNED_IN_ROLES,
  comments: SIGNED_IN_ROLES,
  ownBlocks: ["owner"],
  feed: ["owner"],
  inbox: ["owner"],
  sentInvites: ["owner"],
  receivedInvites: ["member"],
  blocksOfStranger: [],
  invitesOfList: [],
  everyFeed: [],
  everyInbox: [],
  reports: [],
  pushTokens: [],
};

function getAllowedCases(readers) {
  return Object.entries(readers).flatMap(([name, roles]) => roles.map((role) => [role, name]));
}

function getDeniedCases(readers) {
  return Object.entries(readers).flatMap(([name, roles]) =>
    difference(ROLES, roles).map((role) => [role, name]),
  );
}

let clients, documents, queries;

beforeAll(async () => {
  const [stranger, follower, member, formerMember, owner] = await createTestUsers(5);
  clients = { signedOut: createTestClient(), stranger, follower, member, formerMember, owner };

  const list = await addList(owner, { memberIds: [owner.uid, member.uid] });
  const event = await addEvent(owner);
  const addInvite = ({ uid }) =>
    writeDocument(`invites/${getInviteId(list.id, uid)}`, {
      listId: list.id,
      fromId: owner.uid,
      toId: uid,
      status: "accepted",
    });
  await addInvite(formerMember);

  documents = {
    event,
    follow: await addFollow(follower, owner),
    comment: await addComment(event, follower),
    block: await addBlock(owner, stranger),
    invite: await addInvite(member),
    feedCopy: await writeDocument(`users/${owner.uid}/feed/first`, { at: 1 }),
    notification: await writeDocument(`users/${owner.uid}/inbox/first`, { at: 1 }),
    recentFollowees: await writeDocument(`recentFollowees/${owner.uid}`, { userIds: [] }),
    report: await writeDocument(`reports/${owner.uid}`, { reporterId: owner.uid }),
    pushToken: await writeDocument(`pushTokens/${owner.uid}`, { userId: owner.uid }),
    rateLimit: await writeDocument(`users/${owner.uid}/rateLimits/invites`, { count: 1 }),
  };

  const filterBy = (path, field, value) => (firestore) =>
    query(collection(firestore, path), where(field, "==", value));
  queries = {
    followers: filterBy("follows", "followeeId", owner.uid),
    events: filterBy("activity", "actorId", owner.uid),
    ownBlocks: filterBy("blocks", "blockerId", owner.uid),
    blocksOfStranger: filterBy("blocks", "blockedId", stranger.uid),
    sentInvites: filterBy("invites", "fromId", owner.uid),
    receivedInvites: filterBy("invites", "toId", member.uid),
    invitesOfList: filterBy("invites", "listId", list.id),
    reports: filterBy("reports", "reporterId", owner.uid),
    pushTokens: filterBy("pushTokens", "userId", owner.uid),
    comments: (firestore) => collection(firestore, `${event.path}/comments`),
    feed: (firestore) => collection(firestore, `users/${owner.uid}/feed`),
    inbox: (firestore) => collection(firestore, `users/${owner.uid}/inbox`),
    everyFeed: (firestore) => collectionGroup(firestore, "feed"),
    everyInbox: (firestore) => collectionGroup(firestore, "inbox"),
  };
});

test.each(getAllowedCases(READERS))("allows %s to get the %s", async (role, name) => {
  await assertSucceeds(getDoc(doc(clients[role].firestore, documents[name].path)));
});

test.each(getDeniedCases(READERS))("denies %s a get of the %s", async (role, name) => {
  await assertFails(getDoc(doc(clients[role].firestore, documents[name].path)));
});

test.each(getAllowedCases(QUERY_READERS))("allows %s to query %s", async (role, name) => {
  await assertSucceeds(getDocs(queries[name](clients[role].firestore)));
});

test.each(getDeniedCases(QUERY_READERS))("denies %s a query of %s", async (role, name) => {
  await assertFails(getDocs(queries[name](clients[role].firestore)));
});
