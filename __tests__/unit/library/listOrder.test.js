import { computeMoves } from "@backrow/domain/listOrder";
import { sortBy } from "es-toolkit";

function buildItems(positions) {
  return positions.map((position, index) => ({ titleId: "abcd"[index], position }));
}

function getOrderAfterMove(items, fromIndex, toIndex) {
  const moves = computeMoves(items, fromIndex, toIndex);
  const movedItems = items.map(
    (item) => moves.find(({ titleId }) => titleId === item.titleId) ?? item,
  );
  return sortBy(movedItems, ["position", "titleId"])
    .map((item) => item.titleId)
    .join("");
}

test.each([
  [3, 0, "dabc"],
  [0, 3, "bcda"],
  [0, 1, "bacd"],
  [3, 1, "adbc"],
])("moving index %d to %d gives %s", (fromIndex, toIndex, expectedOrder) => {
  expect(getOrderAfterMove(buildItems([0, 100, 200, 300]), fromIndex, toIndex)).toBe(expectedOrder);
});

test("changes only the moved item when a position is free", () => {
  expect(computeMoves(buildItems([0, 100, 200]), 2, 1)).toEqual([{ titleId: "c", position: 50 }]);
});

test.each([
  ["adjacent", [1, 2, 3, 4]],
  ["equal", [7, 7, 7, 7]],
])("makes room between %s positions", (_, positions) => {
  expect(getOrderAfterMove(buildItems(positions), 3, 1)).toBe("adbc");
});
