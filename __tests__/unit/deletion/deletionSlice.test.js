import { sessionStarted } from "../../../store/actions";
import { deletionSlice } from "../../../store/deletionSlice";

test("the next session does not inherit a deletion error", () => {
  const state = { isRunning: false, error: { code: "unauthenticated" } };

  expect(deletionSlice.reducer(state, sessionStarted({ userId: "next" })).error).toBeNull();
});
