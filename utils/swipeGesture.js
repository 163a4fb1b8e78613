const COMMIT_WIDTH_FRACTION = 0.32;
const COMMIT_VELOCITY = 900;

export const SWIPE_DIRECTIONS = {
  skip: { x: -1, y: 0 },
  watched: { x: 0, y: 1 },
  favorite: { x: 0, y: -1 },
  watchlist: { x: 1, y: 0 },
};

/** Returns the action toward which a card at offset (x, y) is displaced most. */
export function getDragAction(x, y) {
  "worklet";
  if (Math.abs(x) >= Math.abs(y)) {
    return x > 0 ? "watchlist" : "skip";
  }
  return y > 0 ? "watched" : "favorite";
}

/** Returns 0 for a card at rest, rising to 1 at the distance where a release commits. */
export function getDragProgress(x, y, cardWidth) {
  "worklet";
  return Math.min(1, Math.max(Math.abs(x), Math.abs(y)) / (COMMIT_WIDTH_FRACTION * cardWidth));
}

/** Returns the action that releasing a pan commits, or null. A flick back to the center cancels. */
export function getReleaseAction({ translationX, translationY, velocityX, velocityY }, cardWidth) {
  "worklet";
  const action = getDragAction(translationX, translationY);
  const direction = SWIPE_DIRECTIONS[action];
  const outwardVelocity = direction.x * velocityX + direction.y * velocityY;
  const isPastThreshold = getDragProgress(translationX, translationY, cardWidth) === 1;
  const minVelocity = isPastThreshold ? -COMMIT_VELOCITY / 2 : COMMIT_VELOCITY;
  return outwardVelocity >= minVelocity ? action : null;
}
