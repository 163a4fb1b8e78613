import { useEffect, useState } from "react";
import { useClosePollMutation } from "../store/pollsApi";

/** Returns whether an open poll has reached closesAt, and asks the server to close it then. */
export function usePollDeadline({ id: pollId, state, closesAt }) {
  const [hasPassed, setHasPassed] = useState(() => Date.now() >= closesAt);
  const [closePoll] = useClosePollMutation();
  const isDue = state === "open" && hasPassed;

  useEffect(() => {
    if (state === "closed") return undefined;
    const intervalId = setInterval(() => setHasPassed(Date.now() >= closesAt), 1000);
    return () => clearInterval(intervalId);
  }, [closesAt, state]);

  useEffect(() => {
    // A failure needs no handling, because the scheduler closes the poll within a minute.
    if (isDue) closePoll({ pollId });
  }, [closePoll, isDue, pollId]);

  return isDue;
}
