import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { STAR_CELL_WIDTH } from "../../components/reviews/StarInput";
import { readAdminCollection } from "./admin";
import { applyMutations } from "./library";
import { renderApp } from "./renderApp";
import { waitForEmptyOutbox } from "./sync";
import { createTestUser } from "./users";

export function buildEntryMutation(titleId, watchedAt, isDateExact = true) {
  return { type: "addWatchEntry", titleId, watchedAt, isDateExact };
}

export function buildReviewMutation(titleId, stars, text = "") {
  return { type: "saveReview", titleId, stars, text, hasSpoiler: false };
}

/** Renders the app at path as a new user whose library holds the result of mutations. */
export async function renderWithHistory(path, mutations = []) {
  const user = await createTestUser();
  await applyMutations(user, mutations);
  return { user, app: await renderApp({ user, path }) };
}

/** Returns user's documents of a collection on the server, once app has sent its queued edits. */
export async function readSyncedDocuments(app, user, collectionId) {
  await waitForEmptyOutbox(app);
  return readAdminCollection(collectionId, { userId: user.uid });
}

/** Returns the x coordinate of the middle of the half star that selects `stars`. */
function getStarOffset(stars) {
  return (stars - 0.25) * STAR_CELL_WIDTH;
}

export function tapStars(stars) {
  const x = getStarOffset(stars);
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x }));
  return act(async () => fireGestureHandler(getByGestureTestId("star-tap"), events));
}

export function dragStars(startStars, endStars) {
  const events = [startStars, startStars, endStars].map((stars) => ({ x: getStarOffset(stars) }));
  return act(async () => fireGestureHandler(getByGestureTestId("star-pan"), events));
}
