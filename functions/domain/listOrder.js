import { POSITION_STEP } from "./lists.js";

function getPositionBetween(previousItem, nextItem) {
  const lowerBound = previousItem?.position ?? nextItem.position - POSITION_STEP;
  const upperBound = nextItem?.position ?? previousItem.position + POSITION_STEP;
  return lowerBound + Math.max(1, Math.floor((upperBound - lowerBound) / 2));
}

/**
 * Returns the `{ titleId, position }` changes that move items[fromIndex] to toIndex. Only that item
 * changes, so concurrent moves do not conflict, unless no integer is free between its new neighbours.
 */
export function computeMoves(items, fromIndex, toIndex) {
  const otherItems = items.filter((item, index) => index !== fromIndex);
  let position = getPositionBetween(otherItems[toIndex - 1], otherItems[toIndex]);
  const moves = [{ titleId: items[fromIndex].titleId, position }];
  for (const item of otherItems.slice(toIndex)) {
    if (item.position > position) {
      break;
    }
    position += 1;
    moves.push({ titleId: item.titleId, position });
  }
  return moves;
}
