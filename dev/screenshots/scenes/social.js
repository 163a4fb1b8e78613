import { getListId } from "@backrow/domain/paths";
import { applyMutations } from "../../seed/applyMutations.js";
import { createUniqueAccount } from "../../seed/createAccount.js";
import { followUser, postComment, sendListInvite } from "../../seed/socialActions.js";
import { scrollBy } from "../scrollBy.js";

const NEW_USER = { displayName: "Noor Haddad", avatarColor: "teal" };
const ALIEN_ID = "omdb:tt0078748";

async function followDemoUsers({ context, user, users }) {
  for (const followee of [users.theo, users.priya, users.jonas, users.amara, users.luis]) {
    await followUser(context, user, followee);
  }
}

/** Gives user a friend whose name, review, comment and list name are as long as the limits allow. */
async function addVerboseFriend({ context, user }) {
  const friend = await createUniqueAccount(context, {
    displayName: "Maximiliana Featherstonehaugh-Cholmondel",
    avatarColor: "red",
    isLibraryPublic: false,
  });
  const text = "In space, no one can hear you finish a sentence. ".repeat(10);
  const review = { type: "saveReview", titleId: ALIEN_ID, stars: 4.5, text, hasSpoiler: false };
  const listId = getListId(friend.uid, "long");
  const name = "Every film we promised to watch together since the summer";
  await applyMutations(context, user.uid, [review]);
  await applyMutations(context, friend.uid, [
    review,
    { type: "createList", listId, name, visibility: "collaborative" },
  ]);
  await followUser(context, user, friend);
  await followUser(context, friend, user);
  await postComment(context, friend, { activityId: `reviewed_${user.uid}_${ALIEN_ID}`, text });
  await sendListInvite(context, friend, { listId, invitee: user });
  return friend;
}

export const scenes = {
  feed: {
    path: "/feed",
    async run({ page, capture, waitForText, setOnline }) {
      await waitForText("4 comments");
      await waitForText(/^Saved$/);
      await capture("feed");
      await scrollBy(page, 1400);
      await capture("feed-older");
      await scrollBy(page, 1300);
      await setOnline(false);
      await waitForText("Offline");
      await capture("feed-offline");
    },
  },
  thread: {
    path: "/feed",
    async run({ page, capture, press, waitForText }) {
      await press("Theo Marsh reviewed Heat");
      await waitForText("street shootout");
      await capture("thread");
      await page.getByLabel("Add a comment").fill("Friday works for me.");
      await press("Options for Jonas Weber's comment");
      await waitForText("Block Jonas");
      await capture("comment-options");
      await press("Report comment");
      await press("Unmarked spoilers", "radio");
      await capture("report");
    },
  },
  "thread-gone": {
    path: "/activity/deleted",
    async run({ capture, waitForText }) {
      await waitForText("isn't available");
      await capture("thread-gone");
    },
  },
  "own-activity": {
    path: "/users/demo-maya/activity",
    async run({ capture, waitForText }) {
      await waitForText("sandworm");
      await capture("own-activity");
    },
  },
  inbox: {
    path: "/inbox",
    async run({ page, capture, waitForText }) {
      await waitForText("Documentary night");
      await capture("inbox");
      await scrollBy(page, 700);
      await capture("inbox-older");
    },
  },
  "find-friends": {
    path: "/friends",
    async run({ page, capture, waitForText }) {
      await waitForText("Follows you");
      await capture("find-friends");
      await page.getByRole("searchbox").fill("th");
      await waitForText("Following");
      await capture("find-friends-results");
      await page.getByRole("searchbox").fill("zelda");
      await waitForText("No one found");
      await capture("find-friends-no-match");
    },
  },
  "friend-profile": {
    path: "/users/demo-theo",
    async run({ page, capture, waitForText }) {
      await waitForText("All-time favorites");
      await waitForText(/taste match/i);
      await capture("friend-profile");
      await scrollBy(page, 2000);
      await capture("friend-profile-lists");
      await page.getByRole("button", { name: /followers/ }).click();
      await waitForText("Priya Nair");
      await capture("connections");
    },
  },
  block: {
    user: NEW_USER,
    path: "/users/demo-luis",
    async run({ page, capture, press, waitForText }) {
      await press("Options for Luis Ortega");
      await press("Block Luis Ortega");
      await waitForText("Block Luis Ortega?");
      await capture("block-confirm");
      await press("Block");
      await waitForText(/^Blocked Luis/);
      await capture("friend-profile-blocked");
      await page.goto("/blocked");
      await waitForText("@luis");
      await capture("blocked-users");
    },
  },
  invite: {
    user: NEW_USER,
    path: (listId) => `/lists/${listId}`,
    async setup({ context, user, users }) {
      const listId = getListId(user.uid, "cabin");
      await followDemoUsers({ context, user, users });
      await applyMutations(context, user.uid, [
        { type: "createList", listId, name: "Cabin weekend", visibility: "collaborative" },
      ]);
      await sendListInvite(context, user, { listId, invitee: users.luis });
      return listId;
    },
    async run({ page, capture, press, waitForText }) {
      await page.getByRole("button", { name: /^Invite/ }).click();
      await waitForText("Luis Ortega");
      await press("Priya Nair", "checkbox");
      await press("Jonas Weber", "checkbox");
      await capture("invite");
    },
  },
  "social-empty": {
    user: NEW_USER,
    path: "/feed",
    async run({ capture, press, waitForText }) {
      await waitForText("Follow friends to see their activity");
      await capture("feed-empty");
      await press("Inbox");
      await waitForText("Nothing here yet");
      await capture("inbox-empty");
      await press("Find friends");
      await waitForText("Better with friends");
      await capture("find-friends-empty");
    },
  },
  "social-long-text": {
    user: NEW_USER,
    path: "/feed",
    setup: addVerboseFriend,
    async run({ data: friend, page, capture, press, waitForText }) {
      await waitForText("In space");
      await capture("feed-long-text");
      await press("Inbox");
      await page.getByRole("button", { name: /^Accept/ }).click();
      await waitForText("Joined");
      await capture("inbox-long-text");
      await press(`${friend.displayName} followed you`);
      await waitForText("favorites are private");
      await capture("friend-profile-private");
    },
  },
};
