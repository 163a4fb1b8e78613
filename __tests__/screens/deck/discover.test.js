import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { State } from "react-native-gesture-handler";
import * as cardMotion from "../../../hooks/useCardMotion";
import { selectDeckFilter } from "../../../store/deckSlice";
import { selectPendingMutations } from "../../../store/outboxSlice";
import {
  applyFilterControl,
  attemptSwipe,
  dragTopCard,
  findCardElement,
  getTopCard,
  pressControl,
  renderDiscover,
  swipeTopCard,
} from "../../support/discover";
import { createServerUser, setSwipeCount } from "../../support/library";
import { renderApp } from "../../support/renderApp";

const AD = { name: "Ad: Backrow Pro" };

async function renderNewUser({ swipeCount = 0, ...userFields } = {}) {
  const user = await createServerUser(userFields);
  await setSwipeCount(user, swipeCount);
  return renderDiscover(user);
}

function getQueuedActions(app) {
  return selectPendingMutations(app.store.getState()).map(({ action }) => action);
}

describe("swiping", () => {
  test("each direction queues its action", async () => {
    const app = await renderNewUser();
    await app.setOnline(false);

    await swipeTopCard(app, "right");
    await swipeTopCard(app, "up");
    await swipeTopCard(app, "down");
    await swipeTopCard(app, "left");

    expect(getQueuedActions(app)).toEqual(["watchlist", "favorite", "watched", "skip"]);
  });

  test("each button queues its action", async () => {
    const app = await renderNewUser();
    await app.setOnline(false);

    await pressControl(app, "Save");
    await pressControl(app, "Favorite");
    await pressControl(app, "Watched");
    await pressControl(app, "Skip");

    expect(getQueuedActions(app)).toEqual(["watchlist", "favorite", "watched", "skip"]);
  });

  test("a swipe announces its result and the next card", async () => {
    const app = await renderNewUser();

    const card = await swipeTopCard(app, "left");

    const expected = `${card.name} skipped. Next: ${getTopCard(app).name},`;
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringContaining(expected),
      ),
    );
  });

  test("a tap on the card opens Title Detail", async () => {
    const app = await renderNewUser();
    const card = getTopCard(app);

    fireEvent.press(await findCardElement(app, card));

    expect(await app.findByRole("header", { name: card.name })).toBeOnTheScreen();
  });

  test("a screen reader action swipes the card", async () => {
    const app = await renderNewUser();
    const cardElement = await findCardElement(app, getTopCard(app));

    fireEvent(cardElement, "accessibilityAction", { nativeEvent: { actionName: "favorite" } });

    expect(getQueuedActions(app)).toEqual(["favorite"]);
  });

  test.each([
    ["short", { translationX: 60, translationY: 0 }, State.END],
    ["cancelled", { translationX: 300, translationY: 0 }, State.CANCELLED],
  ])("a %s drag queues nothing", async (_, event, finalState) => {
    const app = await renderNewUser();

    dragTopCard(app, event, finalState);
    await swipeTopCard(app, "left");

    expect(getQueuedActions(app)).toEqual(["skip"]);
  });

  test("a drag renders no card", async () => {
    const app = await renderNewUser();
    const useCardMotion = jest.spyOn(cardMotion, "useCardMotion");

    await act(async () =>
      dragTopCard(app, { translationX: 300, translationY: 0 }, State.CANCELLED),
    );

    expect(useCardMotion).not.toHaveBeenCalled();
  });

  test("a swipe lowers the counter", async () => {
    const app = await renderNewUser({ swipeCount: 40 });

    await swipeTopCard(app, "left");

    expect(app.getByText("59 swipes left")).toBeOnTheScreen();
  });
});

describe("Undo", () => {
  test("is disabled when its window ends", async () => {
    const app = await renderNewUser();

    await swipeTopCard(app, "left");

    await waitFor(() => expect(app.getByRole("button", { name: "Undo" })).toBeDisabled());
  });

  test("returns the 100th card from behind the upgrade prompt", async () => {
    const app = await renderNewUser({ swipeCount: 99 });
    const card = await swipeTopCard(app, "left");
    attemptSwipe(app, "left");
    await app.findByRole("button", { name: "Upgrade to Pro" });

    await pressControl(app, "Undo");

    expect(await findCardElement(app, card)).toBeOnTheScreen();
  });
});

describe("the ad", () => {
  test("appears after a free user's tenth swipe", async () => {
    const app = await renderNewUser({ swipeCount: 9 });

    await swipeTopCard(app, "left");

    expect(app.getByRole("button", AD)).toBeOnTheScreen();
  });

  test.each([
    ["a free user's fifth swipe", { swipeCount: 4 }],
    ["a free user's eleventh swipe", { swipeCount: 10 }],
    ["a Pro user's tenth swipe", { swipeCount: 9, isPro: true }],
  ])("is absent after %s", async (_, fields) => {
    const app = await renderNewUser(fields);

    await swipeTopCard(app, "left");

    expect(app.queryByRole("button", AD)).toBeNull();
  });
});

describe("the filter sheet", () => {
  test("applies the platform filter for a Pro user", async () => {
    const app = await renderNewUser({ isPro: true });

    await applyFilterControl(app, "Hulu", "checkbox");

    expect(getTopCard(app).serviceIds).toContain("hulu");
  });

  test("offers Pro in place of the platform filter to a free user", async () => {
    const app = await renderNewUser();

    await pressControl(app, "Filters");
    await pressControl(app, "Streaming service");

    expect(
      await app.findByRole("header", { name: "Filter by service with Pro" }),
    ).toBeOnTheScreen();
  });

  test("sets the year range without gestures", async () => {
    const app = await renderNewUser();
    await pressControl(app, "Filters");
    const thumb = await app.findByRole("adjustable", { name: "Earliest year" });

    fireEvent(thumb, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
    await pressControl(app, "Show titles");

    await waitFor(() =>
      expect(selectDeckFilter(app.store.getState())).toMatchObject({
        minYear: 1941,
        maxYear: null,
      }),
    );
  });

  test("discards the choices when it is closed", async () => {
    const app = await renderNewUser();
    await pressControl(app, "Filters");
    await pressControl(app, "Horror", "checkbox");

    await pressControl(app, "Close");
    await waitFor(() => expect(app.queryByRole("button", { name: "Show titles" })).toBeNull());
    await pressControl(app, "Filters");

    expect(await app.findByRole("checkbox", { name: "Horror" })).not.toBeChecked();
  });
});

test("the hint closes with its button", async () => {
  const app = await renderNewUser();

  await pressControl(app, "Got it");

  expect(app.queryByRole("button", { name: "Got it" })).toBeNull();
});

test("a failed first pool can be retried", async () => {
  const app = await renderApp({ user: await createServerUser() });
  app.setFaults("getDeckPool", ["serverError"]);

  await pressControl(app, "Try again");

  expect(await app.findByHintText("Opens the details")).toBeOnTheScreen();
});
