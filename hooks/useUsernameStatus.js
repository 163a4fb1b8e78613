import { usernameSchema } from "@backrow/domain/users";
import { skipToken } from "@reduxjs/toolkit/query";
import { useGetUsernameAvailabilityQuery } from "../store/accountApi";
import { useDebouncedValue } from "./useDebouncedValue";

const DEBOUNCE_MS = 300;

/** Returns "checking", "available", "taken", or "unknown" for invalid text or a failed check. */
export function useUsernameStatus(text) {
  const username = usernameSchema.safeParse(text).data;
  const debouncedUsername = useDebouncedValue(username, DEBOUNCE_MS);
  const { currentData: isAvailable, isError } = useGetUsernameAvailabilityQuery(
    debouncedUsername ?? skipToken,
  );

  if (username === undefined || isError) return "unknown";
  if (username !== debouncedUsername || isAvailable === undefined) return "checking";
  return isAvailable ? "available" : "taken";
}
