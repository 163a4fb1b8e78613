import { fireEvent, waitFor } from "@testing-library/react-native";
import { escapeRegExp } from "es-toolkit";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { selectDeck } from "../../store/deckSlice";
import { renderApp } from "./renderApp";

const SWIPE_EVENTS = {
  left: { translationX: -300, translationY: 0 },
  right: { translationX: 300, translationY: 0 },
  up: { translationX: 0, translationY: -300 },
  down: { translationX: 0, translationY: 300 },
};

export function getTopCard(app) {
  return selectDeck(app.store.getState()).queue[0];
}

/** Resolves with card's element once it is the top card, the only one that screen readers reach. */
export function findCardElement(app, card) {
  return app.findByRole("button", {
    name: new RegExp(`^${escapeRegExp(card.name)}, ${card.year}`),
  });
}

/** Renders the app as user and waits for the first card. */
export async function renderDiscover(user) {
  const app = await renderApp({ user });
  await app.findByHintText("Opens the details");
  return app;
}

/** Drags the top card and releases it with the translation and velocity of event. */
export function dragTopCard(app, event, finalState = State.END) {
  const { swipeCount } = selectDeck(app.store.getState());
  const panEvent = { velocityX: 0, velocityY: 0, ...event };
  fireGestureHandler(getByGestureTestId(`card-pan-${swipeCount}`), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, ...panEvent },
    { state: finalState, ...panEvent },
  ]);
}

export function attemptSwipe(app, direction) {
  dragTopCard(app, SWIPE_EVENTS[direction]);
}

/** Swipes the top card, waits for the next one and returns the swiped card. */
export async function swipeTopCard(app, direction) {
  const card = getTopCard(app);
  attemptSwipe(app, direction);
  await waitFor(() => expect(getTopCard(app).id).not.toBe(card.id));
  await findCardElement(app, getTopCard(app));
  return card;
}

export async function pressControl(app, name, role = "button") {
  fireEvent.press(await app.findByRole(role, { name, disabled: false }));
}

/** Presses one control of the filter sheet, applies the filter and waits for its pool. */
export async function applyFilterControl(app, name, role) {
  const { poolInfo } = selectDeck(app.store.getState());
  await pressControl(app, "Filters");
  await pressControl(app, name, role);
  await pressControl(app, "Show titles");
  await waitFor(() => expect(selectDeck(app.store.getState()).poolInfo).not.toBe(poolInfo));
  await findCardElement(app, getTopCard(app));
}
