import { range } from "es-toolkit";
import { followUser } from "../../../dev/seed/socialActions.js";
import { fetchFriendReviews } from "../../../services/friendReviews.js";
import { createTestContext, createTestUser } from "../../support";
import { ALIEN_ID, applyMutations, createServerUser } from "../../support/library.js";
import { createSocialFixtures } from "../../support/social.js";

const { writeDocument } = createSocialFixtures();

let reader, author;

beforeEach(async () => {
  [reader, author] = await Promise.all([createTestUser(), createServerUser()]);
  await applyMutations(author, [
    { type: "saveReview", titleId: ALIEN_ID, stars: 5, text: "Perfect", hasSpoiler: false },
  ]);
});

function fetchAlienReviews() {
  return fetchFriendReviews(reader, { userId: reader.uid, titleId: ALIEN_ID });
}

test("omits a stranger's review", async () => {
  expect(await fetchAlienReviews()).toEqual([]);
});

test("returns a followee's review once", async () => {
  await followUser(createTestContext(), reader, author);

  expect(await fetchAlienReviews()).toMatchObject([{ userId: author.uid, text: "Perfect" }]);
});

test("finds a review that is not in the feed among 150 recent followees", async () => {
  await writeDocument(`recentFollowees/${reader.uid}`, {
    userIds: [...range(149).map(String), author.uid],
  });

  expect(await fetchAlienReviews()).toMatchObject([{ userId: author.uid }]);
});

test("finds an older followee's review in the feed", async () => {
  await writeDocument(`users/${reader.uid}/feed/review`, {
    actorId: author.uid,
    verb: "reviewed",
    titleId: ALIEN_ID,
    review: { stars: 5 },
  });

  expect(await fetchAlienReviews()).toMatchObject([{ userId: author.uid, stars: 5 }]);
});
