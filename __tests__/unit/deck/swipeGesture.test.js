import { getReleaseAction } from "../../../utils/swipeGesture";

const CARD_WIDTH = 300;
const AT_REST = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };

test.each([
  ["a drag right by 32% of the width", { translationX: 96 }, "watchlist"],
  ["a drag left", { translationX: -96 }, "skip"],
  ["a drag up", { translationY: -96 }, "favorite"],
  ["a drag down", { translationY: 96 }, "watched"],
  ["a diagonal drag that is mostly up", { translationX: 100, translationY: -140 }, "favorite"],
  ["a shorter drag", { translationX: 95 }, null],
  ["a flick at 900 points a second", { translationX: 20, velocityX: 900 }, "watchlist"],
  ["a slower flick", { translationX: 20, velocityX: 899 }, null],
  ["a flick back from past the threshold", { translationX: 150, velocityX: -900 }, null],
])("resolves %s", (_, event, expected) => {
  expect(getReleaseAction({ ...AT_REST, ...event }, CARD_WIDTH)).toBe(expected);
});
