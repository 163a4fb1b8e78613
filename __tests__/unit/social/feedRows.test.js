import { range } from "es-toolkit";
import { groupEvents, insertAdRows } from "../../../utils/feedRows.js";

function getRunLengths(events) {
  return groupEvents(events).map((row) => row.events.length);
}

describe("groupEvents", () => {
  const theoSaved = { actorId: "theo", verb: "saved" };

  test("groups consecutive events with the same actor and verb", () => {
    expect(getRunLengths([theoSaved, theoSaved, theoSaved])).toEqual([3]);
  });

  test.each([
    ["actor", { actorId: "maya", verb: "saved" }],
    ["verb", { actorId: "theo", verb: "watched" }],
  ])("ends a run at another %s", (_, otherEvent) => {
    expect(getRunLengths([theoSaved, otherEvent, theoSaved])).toEqual([1, 1, 1]);
  });
});

test.each([
  [0, []],
  [1, [1]],
  [12, [3]],
  [14, [3, 14]],
])("insertAdRows puts the ads of %i rows at the indexes %j", (rowCount, expectedIndexes) => {
  const rows = insertAdRows(range(rowCount).map((id) => ({ type: "event", id })));

  expect(rows.flatMap((row, index) => (row.type === "ad" ? [index] : []))).toEqual(expectedIndexes);
});
