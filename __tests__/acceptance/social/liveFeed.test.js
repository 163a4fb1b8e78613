import { fireEvent, waitFor } from "@testing-library/react-native";
import { createTestUser, waitUntil } from "../../support";
import { renderApp } from "../../support/renderApp";
import { ALIEN, createSocialFixtures } from "../../support/social";
import { saveReview } from "../../../store/libraryActions";
import { applyMutations } from "../../support/library";

const { addFollow, readInbox } = createSocialFixtures();

const REVIEW = { stars: 4.5, text: "Still terrifying.", hasSpoiler: false };

let reviewer, follower;

beforeEach(async () => {
  reviewer = await createTestUser({ displayName: "Ada" });
  follower = await createTestUser({ displayName: "Ben" });
  await addFollow(follower, reviewer);
  await waitUntil(async () => (await readInbox(reviewer)).length === 1);
});

test("acceptance 10: a followee's review appears in the open feed within 5 seconds", async () => {
  const reviewerApp = await renderApp({ user: reviewer, path: "feed" });
  const followerApp = await renderApp({ user: follower, path: "feed" });
  await followerApp.findByText("Follow friends to see their activity");

  await reviewerApp.store.dispatch(saveReview({ title: ALIEN, ...REVIEW }));

  expect(await followerApp.findByText(REVIEW.text, {}, { timeout: 5000 })).toBeOnTheScreen();
});

test("acceptance 10: the reviewer sees a follower's comment", async () => {
  await applyMutations(reviewer, [{ type: "saveReview", titleId: ALIEN.id, ...REVIEW }]);
  const reviewerApp = await renderApp({ user: reviewer, path: "feed" });
  const followerApp = await renderApp({ user: follower, path: "feed" });
  fireEvent.press(await reviewerApp.findByRole("button", { name: "Your activity" }));
  fireEvent.press(await reviewerApp.findByRole("button", { name: "Ada reviewed Alien" }));
  fireEvent.press(await followerApp.findByRole("button", { name: "Ada reviewed Alien" }));

  fireEvent.changeText(await followerApp.findByLabelText("Add a comment"), "The cat lives!");
  const postButton = followerApp.getByRole("button", { name: "Post comment" });
  await waitFor(() => expect(postButton).toBeEnabled());
  fireEvent.press(postButton);

  expect(await reviewerApp.findByText("The cat lives!")).toBeOnTheScreen();
});
