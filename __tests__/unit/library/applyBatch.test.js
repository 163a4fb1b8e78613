import { buildList } from "@backrow/domain/lists";
import { range } from "es-toolkit";
import { applyBatch } from "../../../functions/library/applyBatch";
import { RETAINED_CLIENT_COUNT, recordAppliedSequence } from "../../../functions/library/sequences";
import { createMovie } from "../../support/titles";

const JAWS = createMovie("Jaws", 1975);
const LIST_ID = "ana_picks";
const ITEM_PATH = `lists/${LIST_ID}/items/${JAWS.id}`;
const ADDITION = { type: "addListItem", titleId: JAWS.id };

function applyToPublicList(mutations) {
  const list = buildList({ ownerId: "ana", name: "Picks", kind: "custom", visibility: "public" });
  const initialState = {
    userId: "ana",
    clientId: "phone",
    user: { genres: [] },
    actor: { id: "ana" },
    usage: { appliedSequences: {} },
    taste: { appliedSequences: {} },
    client: { lastSequence: 0, lastBatchId: null, syncedUntil: 0, refusals: [] },
    documents: new Map([
      [`lists/${LIST_ID}`, list],
      [ITEM_PATH, null],
    ]),
  };
  return applyBatch(initialState, {
    mutations: mutations.map((mutation, index) => ({
      ...mutation,
      listId: LIST_ID,
      sequence: index + 1,
      createdAt: 0,
    })),
    titles: new Map([[JAWS.id, JAWS]]),
    now: 0,
  });
}

test.each([
  [1, { type: "updateList", name: "Sharks" }],
  [0, { type: "updateList", visibility: "private" }],
  [0, { type: "deleteList" }],
])("writes %d events for an addition followed by %j", (expectedCount, mutation) => {
  const { activityChanges } = applyToPublicList([ADDITION, mutation]);

  expect(activityChanges).toHaveLength(expectedCount);
});

test("writes no item to a list that the same batch deletes", () => {
  const { documents } = applyToPublicList([ADDITION, { type: "deleteList" }]);

  expect(documents.get(ITEM_PATH)).toBeNull();
});

test("a full appliedSequences drops the client that synced first", () => {
  const entries = range(RETAINED_CLIENT_COUNT - 1).map((index) => [
    `client-${index}`,
    { sequence: 1, at: 2 },
  ]);
  const appliedSequences = { ...Object.fromEntries(entries), oldest: { sequence: 9, at: 1 } };

  const result = recordAppliedSequence(appliedSequences, { clientId: "new", sequence: 1, at: 3 });

  expect(result).toEqual({ ...Object.fromEntries(entries), new: { sequence: 1, at: 3 } });
});
