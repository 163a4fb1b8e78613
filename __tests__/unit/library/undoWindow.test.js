import { createDatabase } from "../../../services/database/createDatabase";
import { deleteUnsentMutation, insertMutation, takeBatch } from "../../../services/library/outbox";
import { openSqlConnection } from "../../support/sqlConnection";

const SWIPE = {
  id: "swipe",
  type: "swipe",
  titleId: "tvm:169",
  action: "skip",
  isUndoable: true,
  createdAt: Date.parse("2027-03-01T12:00Z"),
};

afterEach(() => jest.restoreAllMocks());

test.each([
  [4999, true],
  [5000, false],
])("%d ms after a swipe, Undo returns %s", async (elapsedMs, expectedResult) => {
  const database = createDatabase(openSqlConnection);
  await insertMutation(database, "ana", SWIPE);
  jest.spyOn(Date, "now").mockReturnValue(SWIPE.createdAt + elapsedMs);

  await takeBatch(database, 0);

  expect(await deleteUnsentMutation(database, SWIPE.id)).toBe(expectedResult);
});
