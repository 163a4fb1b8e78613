import { getListId } from "@backrow/domain/paths";
import { getReviewActivityId } from "@backrow/domain/social";
import { millisecondsInHour } from "date-fns/constants";
import { writeInBatches } from "../../../functions/common/documents.js";
import { applyMutations } from "../applyMutations.js";
import { DEMO_FOLLOWS, DEMO_LIST_INVITE, DEMO_THREADS } from "../demoFriendships.js";
import { followUser, postComment, sendListInvite } from "../socialActions.js";

const INVITED_LIST_TITLE_COUNT = 4;
const UNREAD_AGE_MS = millisecondsInHour;

async function seedFollows(context, users) {
  for (const { follower, followees, ageHours } of DEMO_FOLLOWS) {
    const at = context.getNow() - ageHours * millisecondsInHour;
    for (const followee of followees) {
      await followUser({ ...context, getNow: () => at }, users[follower], users[followee]);
    }
  }
}

/** Spreads the comments evenly between the review and now. */
async function seedThread(context, users, { reviewer, titleName, comments }) {
  const reviews = await context.firestore
    .collection("reviews")
    .where("userId", "==", users[reviewer].uid)
    .get();
  const review = reviews.docs.find((snapshot) => snapshot.get("title.name") === titleName);
  // A catalog from CATALOG_DIRECTORY need not hold every sample title.
  if (!review) {
    return;
  }
  const intervalMs = Math.floor(
    (context.getNow() - review.get("createdAt")) / (comments.length + 1),
  );
  for (const [index, [username, text]] of comments.entries()) {
    const at = review.get("createdAt") + (index + 1) * intervalMs;
    await postComment({ ...context, getNow: () => at }, users[username], {
      activityId: getReviewActivityId(review.id),
      text,
    });
  }
}

async function seedListInvite(context, users) {
  const { key, name, owner, invitee, genre } = DEMO_LIST_INVITE;
  const listId = getListId(users[owner].uid, key);
  const { titles } = await context.catalog.getIndex();
  await applyMutations(context, users[owner].uid, [
    { type: "createList", listId, name, visibility: "collaborative" },
    ...titles
      .filter((title) => title.genres.includes(genre))
      .slice(0, INVITED_LIST_TITLE_COUNT)
      .map((title) => ({ type: "addListItem", listId, titleId: title.id })),
  ]);
  await sendListInvite(context, users[owner], { listId, invitee: users[invitee] });
}

async function markOldNotificationsRead({ firestore, getNow }) {
  const { docs } = await firestore
    .collectionGroup("inbox")
    .where("at", "<", getNow() - UNREAD_AGE_MS)
    .get();
  await writeInBatches(firestore, docs, (batch, { ref }) => batch.update(ref, { isRead: true }));
}

export async function seedSocial(context, { users }) {
  await seedFollows(context, users);
  for (const thread of DEMO_THREADS) {
    await seedThread(context, users, thread);
  }
  await seedListInvite(context, users);
  await markOldNotificationsRead(context);
}
